export type NumberInputError = 'empty' | 'malformed' | 'ambiguous' | 'outOfRange';

export type NumberInput = { value: number; error: null } | { value: null; error: NumberInputError };

export function acceptNumber(value: number, min: number, max: number): NumberInput {
  return value >= min && value <= max ? { value, error: null } : rejectNumber('outOfRange');
}

export function rejectNumber(error: NumberInputError): NumberInput {
  return { value: null, error };
}

/** Matches `148220`, `148,220` and `148 220`. */
export const INTEGER_PATTERN = /\d+|[1-9]\d{0,2}(?:[, ]\d{3})+/;

/** Converts text that matches `INTEGER_PATTERN` to a number. */
export function parseGroupedInteger(text: string): number {
  return Number(text.replace(/[, ]/g, ''));
}

/** Rejects `text` as ambiguous when only its separators are wrong, as in `3.850` or `38,50`. */
export function rejectUnmatchedText(text: string): NumberInput {
  return rejectNumber(/^\d[\d., ]*$/.test(text) ? 'ambiguous' : 'malformed');
}
