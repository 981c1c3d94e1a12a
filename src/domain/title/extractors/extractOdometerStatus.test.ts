import { parseTitleText } from '../parseTitleText';

const READING = 'ODOMETER: 52310';
const LEGEND = ['A - Actual Mileage', 'E - Exceeds Mechanical Limits', 'N - Not Actual Mileage'];
const LEGEND_LINE =
  'A-ACTUAL MILEAGE N-NOT THE ACTUAL MILEAGE M-MILEAGE EXCEEDS THE MECHANICAL LIMITS';

it.each([
  ['reads ACTUAL after the reading', [`${READING} ACTUAL MILEAGE`], 'actual'],
  ['reads NOT ACTUAL in its own cell', [READING, 'REMARKS', 'N0T ACTUAL MILEAGE'], 'not_actual'],
  ['reads TRUE MILEAGE UNKNOWN', [READING, 'TRUE MILEAGE UNKNOWN'], 'not_actual'],
  ['reads a status in mixed case', [READING, 'Exceeds Mechanical Limits'], 'exceeds_limits'],
  ['reads EXEMPT in place of a reading', ['ODOMETER', 'EXEMPT'], 'exempt'],
  ['prefers the value to a legend', [READING, ...LEGEND, 'NOT ACTUAL MILEAGE'], 'not_actual'],
  ['reads a single coded value', [READING, 'ODOMETER STATUS', 'A - ACTUAL'], 'actual'],
  [
    'reads a code in its own cell above a one-line legend',
    [READING, 'STATUS', 'A', LEGEND_LINE],
    'actual',
  ],
  ['reads a status that is joined to the unit', [`${READING} KM/NOT ACTUAL`], 'not_actual'],
  ['resolves a code by the legend', [`${READING} E`, ...LEGEND], 'exceeds_limits'],
])('%s', (_, textBlocks, expected) => {
  expect(parseTitleText(textBlocks).odometerStatus).toBe(expected);
});

it.each([
  ['a legend', [READING, ...LEGEND]],
  [
    'a numbered legend',
    [READING, '0 = ACTUAL MILEAGE', 'OWNER', '4 = EXEMPT FROM ODOMETER DISCLOSURE'],
  ],
  ['a legend on one line', [READING, LEGEND_LINE]],
  ['a legend on the line of the reading', [`${READING} N-NOT ACTUAL A-ACTUAL`]],
  [
    'the only legible entry of a legend',
    [READING, 'ODOMETER LEGEND', LEGEND[0], 'E - Cxceeda moc'],
  ],
  ['a legend entry for another code than the printed one', [`${READING} B`, 'Actual Mileage']],
  ['a sentence about an exempt title', [READING, 'IF PREVIOUS STATE WAS TITLE EXEMPT,']],
  ['a sentence that starts with a status', [READING, 'Exempt - Model year over 20 years old.']],
  ['the start of a truncated sentence', [READING, 'Exempt - Model year over 20']],
  ['ACTUAL that OCR split from its NOT', [READING, 'NOT', 'ACTUAL MILEAGE']],
  ['a checkbox sentence', [READING, 'Odometer reading is not the actual mileage.']],
  ['a checkbox sentence in capitals', [READING, 'ODOMETER READING IS NOT THE ACTUAL MILEAGE']],
  ['the federal warning', [READING, 'WARNING - ODOMETER DISCREPANCY']],
  [
    'the certification',
    [READING, 'to the best of my knowledge reflects the actual mileage unless'],
  ],
  ['an option with a checkbox', [READING, '☐ NOT ACTUAL MILEAGE']],
  [
    'options without their checkboxes',
    [READING, 'EXCEEDS MECHANICAL LIMITS', 'NOT ACTUAL MILEAGE'],
  ],
  ['an option beside one with a checkbox', [READING, '☐ ACTUAL MILEAGE', 'NOT ACTUAL MILEAGE']],
  ['an unlabeled option in mixed case without a reading', ['Exempt']],
  ['the assignment form', [READING, 'ASSIGNMENT OF TITLE', 'NOT ACTUAL MILEAGE']],
  ['a tax exemption', [READING, 'SALES TAX: EXEMPT']],
  ['the code E without a legend', [`${READING} E`]],
])('ignores %s', (_, textBlocks) => {
  expect(parseTitleText(textBlocks)).not.toHaveProperty('odometerStatus');
});
