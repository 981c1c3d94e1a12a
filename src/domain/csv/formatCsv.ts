import { unparse } from 'papaparse';

import { DEAL_COLUMNS } from './dealColumns';
import type { Deal } from '../deal/types';

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';

/** Text that a spreadsheet would evaluate or alter. papaparse prefixes it with an apostrophe. */
const ALTERED_TEXT_PATTERNS = [
  /^[=+\-@\t\r]/, // A formula. papaparse's default pattern misses one that has a second line.
  /^0\d+$/, // Loses its leading zeros.
  /^\d{12,}$/, // Shown as 1.23E+11, and rounded after 15 digits.
  /^\d+[Ee][+-]?\d+$/, // Read as an exponent.
  /^\d{1,2}(?:[-/]\d{1,4}){1,2}$/, // Read as a date, like the Saab 9-3.
];
const ESCAPE_PATTERN = new RegExp(ALTERED_TEXT_PATTERNS.map(({ source }) => source).join('|'));

function formatRows(rows: unknown[][]): string {
  if (rows.length === 0) return '';
  return unparse(rows, { newline: NEWLINE, escapeFormulae: ESCAPE_PATTERN }) + NEWLINE;
}

export function formatCsvHeader(): string {
  return BYTE_ORDER_MARK + formatRows([DEAL_COLUMNS.map(([header]) => header)]);
}

/** Ends each row with a newline, so that the results of several calls can be concatenated. */
export function formatCsvRows(deals: Deal[]): string {
  return formatRows(deals.map((deal) => DEAL_COLUMNS.map(([, getValue]) => getValue(deal))));
}
