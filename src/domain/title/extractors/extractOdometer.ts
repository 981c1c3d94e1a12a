import { parseReading, type NumberAssignment } from './assignNumbers';
import type { OdometerUnit } from '../../deal/types';
import { matchTerms, type FieldMatch, type Term } from '../text/terms';
import type { TitlePage } from '../text/titlePage';
import { getStatus, type Token } from '../text/tokenizeLines';

function parseUnit(token: Token | undefined): OdometerUnit | undefined {
  if (/^(?:KMS?|KILOMET(?:ER|RE)S)$/.test(token?.key ?? '')) return 'km';
  return /^(?:MI|[MH]ILES)$/.test(token?.key ?? '') ? 'miles' : undefined;
}

export function getNextToken(page: TitlePage, term: Term): Token | undefined {
  return page.tokens[page.tokens.indexOf(term.tokens[0]) + term.tokens.length];
}

/** True for `37,304 MILES`, and for `37304 ACTUAL` where no other number precedes on the line. */
function hasMileageSuffix(page: TitlePage, term: Term): boolean {
  const [token] = term.tokens;
  const nextToken = getNextToken(page, term);
  if (nextToken?.lineIndex !== token.lineIndex) return false;
  const status = getStatus(nextToken);
  return !!parseUnit(nextToken) || (!!status && status !== 'exempt' && term.key.length > 4);
}

export function extractOdometer(
  page: TitlePage,
  { assigned }: NumberAssignment,
): FieldMatch<number> | undefined {
  const suffixedReading = matchTerms(page.terms, parseReading).find(({ term }) =>
    hasMileageSuffix(page, term),
  );
  const labeledTerms = assigned
    .filter(({ labelType }) => labelType === 'odometer')
    .map(({ term }) => term);
  return suffixedReading ?? matchTerms(labeledTerms, parseReading)[0];
}

/** Returns the unit that follows `reading`, or else the one that the odometer's label names. */
export function extractOdometerUnit(page: TitlePage, reading: Term): OdometerUnit | undefined {
  const isLabeledInMiles = page.phrases.some(({ key }) => key.endsWith('MILES'));
  return parseUnit(getNextToken(page, reading)) ?? (isLabeledInMiles ? 'miles' : undefined);
}
