/** A title has a few hundred words. The limits bound the time spent on other input. */
const MAX_LINE_COUNT = 400;
const MAX_LINE_LENGTH = 400;
const MAX_WORD_COUNT = 1_000;
const MAX_WORD_LENGTH = 60;

export interface Line {
  /** A word keeps its case and its trailing punctuation. */
  words: string[];
  blockIndex: number;
}

/** Applied in order, to remove noise and to restore the spaces that OCR drops or inserts. */
const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/[‘’`]/g, "'"],
  [/[–—]/g, '-'],
  // A checkbox becomes the letter that OCR most often reads in its place.
  [/[☐□]|\[ ?\]/g, ' O '],
  [/[^A-Za-zÀ-ÖØ-öø-ž0-9.,:'&/#$%()=?@-]+/g, ' '],
  [/\b(title|document|control|vin|plate) ?#/gi, '$1 NO '],
  // The state in `PREV AL TITLE NO` would leave `TITLE NO` as the label.
  [/\b(prev\.?|previous|prior) [a-z]{1,2} (?=title)/gi, '$1 '],
  // The remark in `LIENHOLDER (OR OWNER IF NO LIEN)` would be a second label.
  [/\(or owner(?:[^()]|\(s\))*\)?/gi, ''],
  [/ ?(:|,(?!\d{3}(?!\d))) ?/g, '$1 '],
  // A label joined to its value: `MakeFORD`, `COLORRED`, `YEAR2014`.
  [/([a-z]{3}\.?|\bN[Oo]\.)(?=[A-Z]{2}|[A-Z]?\d\d)/g, '$1 '],
  [/^(OWNER(?:\(S\))?(?!SHIP)|MAKE(?=\S+$)|MODEL|COLOR(?!ADO))(?=[A-Z]{3})/, '$1 '],
  [/(NUMBER|TITLE ?NO|ODOMETER|READING|MILEAGE|YEAR|\bVIN)(?=[A-Z]?\d)/g, '$1 '],
  // Tesla's `MODEL3` would match the label `MODEL`.
  [/\bMODEL(?=[3SXY]\b)/g, 'MODEL '],
  // A reading split at its thousands: `52, 310`, `52 310 MI`.
  [/((?:^| )\d{1,3})(?:, ?|\. | (?=\d{3} ?(?:MI|KM)(?:LES)?$))(\d{3})(?=$| ?(?:MI|KM))/, '$1,$2'],
  [/^([1-9]\d\d?) (\d{3})$/, '$1,$2'],
  // A legend entry: `N-NOT ACTUAL`.
  [/(^| )(\w) ?([-=])(?=ACTUAL|NOT|EXEMPT|EXCEEDS|MILEAGE)/gi, '$1$2 $3 '],
  // Joined values: `52310MI`, `52310 KM/ACTUAL`, `2014FORD`, and any value beside a date.
  [/(\d)[/-]?(?=(?:MI|KM)\b|MILES)/g, '$1 '],
  [/(\d(?: MILES| MI| KM)?)[/I-]?(?=ACTUAL|NOT|EXEMPT|EXCEEDS)/g, '$1 '],
  [/\b((?:19|20)\d\d)(?=[A-Z]{3,}\b)/g, '$1 '],
  [/(\d\d\/\d\d\/(?:19|20)\d\d)/g, ' $1 '],
  // Split values: `O' NEIL`, `MD 20 902`.
  [/\b([OD]') (?=[A-Z])/g, '$1'],
  [/( [A-Z]{2} (?=[\d ]{6}(?:-|$))\d+) /, '$1'],
];

/** Replaces 0 with O in a word that has letters and no other digit, such as `B0X`. */
function restoreLetters(word: string): string {
  return /[1-9]|000/.test(word) || !/[A-Z]/.test(word) ? word : word.replace(/0/g, 'O');
}

function splitWords(text: string): string[] {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  )
    .split(' ')
    .map((word) => restoreLetters(word.replace(/^[.,:'-]+(?=\w)/, '')))
    .filter((word) => /[^.,:']/.test(word) && word.length <= MAX_WORD_LENGTH);
}

/** Splits recognized blocks, of one line on iOS and of several on Android, into lines of words. */
export function splitLines(textBlocks: string[]): Line[] {
  const lines: Line[] = [];
  let remainingWordCount = MAX_WORD_COUNT;
  for (const [blockIndex, block] of textBlocks.slice(0, MAX_LINE_COUNT).entries()) {
    for (const text of block.split(/[\r\n]+/, MAX_LINE_COUNT - lines.length)) {
      if (remainingWordCount === 0) break;
      const words = splitWords(text.slice(0, MAX_LINE_LENGTH)).slice(0, remainingWordCount);
      remainingWordCount -= words.length;
      lines.push({ words, blockIndex });
    }
  }
  return lines.filter(({ words }) => words.length > 0);
}
