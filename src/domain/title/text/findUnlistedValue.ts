import { capitalizeWords } from './abbreviations';
import type { FieldMatch, Term } from './terms';
import { LABEL_DISTANCE, measureLabelDistance, type TitlePage } from './titlePage';
import { findLowestCost } from '../collections';
import { findBodies } from '../vocabulary/bodies';
import { COLORS_BY_CODE } from '../vocabulary/colors';
import { FORM_WORDS } from '../vocabulary/nameWords';

const PLATE_PATTERN = /^(?=.*\d.*\d.*\d)\w{6,8}$/;

function canBeName({ text, key, tokens, isIsolated }: Term): boolean {
  return (
    isIsolated &&
    /^(?=.*[A-Z])[A-Z\d][A-Z\d -]{2,19}$/.test(text) &&
    !/\d{5}|^UNK/.test(key) &&
    !PLATE_PATTERN.test(text) &&
    !tokens.some((token) => FORM_WORDS.has(token.key)) &&
    !findBodies(key) &&
    !COLORS_BY_CODE.has(key)
  );
}

/** Returns a make or model that no vocabulary lists, when it is printed directly at its label. */
export function findUnlistedValue(
  page: TitlePage,
  labelType: 'make' | 'model',
): FieldMatch<string> | undefined {
  const term = findLowestCost(
    page.terms.filter(canBeName),
    ({ tokens }) => measureLabelDistance(page, labelType, tokens[0]),
    // The model's cell is often blank, so its column can hold the next cell's value.
    labelType === 'model' ? LABEL_DISTANCE.sameBlock : LABEL_DISTANCE.sameColumn,
  );
  return term && { value: capitalizeWords(term.text), term };
}
