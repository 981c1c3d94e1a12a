import { estimateLineCount } from './estimateLineCount';

const FONT = { sizePx: 10, isBold: false };
/** Holds ten lowercase letters of `FONT`. */
const LINE_WIDTH_PX = 65;

it.each([
  ['counts empty text as one line', '', 1],
  ['keeps words that fit on one line', 'aaaa aaaa', 1],
  ['moves a word that does not fit to the next line', 'aaaaaa aaaaaa aaaaaa', 3],
  ['breaks after a hyphen between letters', 'aaaaaa-aaaaaa-aaaaaa', 3],
  ['starts an overlong word on a new line and splits it', `a ${'a'.repeat(25)}`, 4],
  ['measures an accented letter as its base letter', 'é'.repeat(10), 1],
  ['assumes wide glyphs in other scripts', '車'.repeat(10), 3],
])('%s', (_, text, expected) => {
  expect(estimateLineCount(text, FONT, LINE_WIDTH_PX)).toBe(expected);
});

it('measures bold text as wider', () => {
  expect(estimateLineCount('a'.repeat(10), { ...FONT, isBold: true }, LINE_WIDTH_PX)).toBe(2);
});
