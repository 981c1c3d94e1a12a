import type { NumberAssignment } from './assignNumbers';

/** Requires a label: by shape alone a title number cannot be told from a control number. */
export function extractTitleNumber({ assigned }: NumberAssignment): string | undefined {
  const match =
    assigned.find(({ labelType }) => labelType === 'titleNumber') ??
    assigned.find(({ labelType }) => labelType === 'documentNumber');
  return match?.term.text.toUpperCase().replace(/^\W+|\W+$/g, '');
}
