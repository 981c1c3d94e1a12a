import { findLowestCost } from '../collections';
import { measureCodeDistance } from '../text/measureCodeDistance';
import { keepLongestMatches, matchTerms, type FieldMatch, type Term } from '../text/terms';
import { LABEL_DISTANCE, type TitlePage } from '../text/titlePage';
import { COLORS_BY_CODE } from '../vocabulary/colors';

const NCIC_CODE_LENGTH = 3;

/** Parses one color, or two that are printed as `WHI/BLU`, `WHI BLU` or `WHIBLU`. */
function parseColor({ key, text }: Term): string | undefined {
  const color = COLORS_BY_CODE.get(key);
  if (color) return color;

  const match = /^([A-Z]+)[ /,-]+([A-Z]+)$/i.exec(text) ?? /^([A-Z]{3})I?([A-Z]{3})$/.exec(text);
  const [first, second] =
    match?.slice(1).map((code) => COLORS_BY_CODE.get(code.toUpperCase())) ?? [];
  if (!first || !second) return undefined;
  return first === second ? first : `${first}/${second}`;
}

/** Many titles print no color, so a two-letter code or another label's word needs a color label. */
function requiresLabel({ key, tokens }: Term): boolean {
  return key.length < NCIC_CODE_LENGTH || tokens[0].followsLabel;
}

export function extractColor(
  page: TitlePage,
  neighbors: (Term | undefined)[],
): FieldMatch<string> | undefined {
  return findLowestCost(
    keepLongestMatches(matchTerms(page.terms, parseColor)),
    ({ term }) => measureCodeDistance(page, 'color', term, requiresLabel(term) ? [] : neighbors),
    LABEL_DISTANCE.sameRow,
  );
}
