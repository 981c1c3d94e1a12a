import { isIdentifier, type NumberAssignment } from './assignNumbers';
import type { Term } from '../text/terms';

const MIN_UNLABELED_LENGTH = 8;
const MAX_CELLS_AFTER_VIN = 12;

/** Where the label is illegible, accepts the only unexplained identifier in the title's head. */
function findUnlabeledNumber(unassigned: Term[], vin: Term): Term | undefined {
  const candidates = unassigned.filter(
    (term) =>
      isIdentifier(term) &&
      term.key.length >= MIN_UNLABELED_LENGTH &&
      term.key.replace(/\d/g, '').length <= 2 &&
      term.key !== vin.key &&
      term.tokens[0].cellIndex - vin.tokens[0].cellIndex <= MAX_CELLS_AFTER_VIN,
  );
  return new Set(candidates.map(({ key }) => key)).size === 1 ? candidates[0] : undefined;
}

export function extractTitleNumber(
  { assigned, unassigned }: NumberAssignment,
  vin: Term | undefined,
): string | undefined {
  const labeledNumber =
    assigned.find(({ labelType }) => labelType === 'titleNumber') ??
    assigned.find(({ labelType }) => labelType === 'documentNumber');
  const term = labeledNumber?.term ?? (vin && findUnlabeledNumber(unassigned, vin));
  return term?.text.toUpperCase().replace(/^\W+|\W+$/g, '');
}
