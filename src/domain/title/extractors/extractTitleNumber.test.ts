import { parseTitleText } from '../parseTitleText';

it.each([
  ['keeps leading zeros', ['TITLE NO.', '01007676097'], '01007676097'],
  ['keeps groups of digits', ['No. 03 0456 1821'], '03 0456 1821'],
  ['keeps a letter suffix', ['TITLE NUMBER', '45432998554 YW'], '45432998554 YW'],
  ['reads a label with a number sign', ['TITLE #AB123456'], 'AB123456'],
  [
    'skips the prior title in the same row',
    ['PRIOR TITLE NO', 'TITLE NO', '11112222', '33334444'],
    '33334444',
  ],
  ['reads an unlisted label that starts with TITLE', ['TITLE AND TAG NO.', '8539835'], '8539835'],
  [
    'reads a value that follows the other blocks of its row',
    ['TITLE NO', 'YEAR\n2016', 'MAKE\nNISS', 'BODY\nUT', 'FUEL\nG', 'CYL\n4', 'USE\nP', '50127733'],
    '50127733',
  ],
  ['falls back to the document number', ['Document No.', '925260P'], '925260P'],
  [
    'prefers the title number to the document number',
    ['DOCUMENT NO: 11112222', 'TITLE NO: 33334444'],
    '33334444',
  ],
])('%s', (_, textBlocks, expected) => {
  expect(parseTitleText(textBlocks).titleNumber).toBe(expected);
});

it.each([
  ['a control number', ['CONTROL NUMBER 13898745']],
  ['a previous title', ['PREVIOUS TITLE NUMBER: 13898745']],
  ['a previous title with its state in the label', ['PREV AL TITLE NO.', '13898745']],
  ['a number under a disclaimer', ['NOT THE TITLE NUMBER', 'G4892242']],
  ['the value of an unlisted label', ['TITLE NO.', 'EMBLEM NO.\nC282558']],
  ['a VIN that lost a character', ['TITLE NUMBER', '5TFRX5N6HX653288']],
  ['a number without a label', ['CERTIFICATE OF TITLE', '85806976A21']],
])('ignores %s', (_, textBlocks) => {
  expect(parseTitleText(textBlocks)).not.toHaveProperty('titleNumber');
});
