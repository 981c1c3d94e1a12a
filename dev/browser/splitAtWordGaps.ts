export interface RecognizedWord {
  text: string;
  bbox: { x0: number; y0: number; x1: number; y1: number };
}

/** The widest gap inside a phrase, as a multiple of the height of the words beside it. */
const MAX_GAP_TO_HEIGHT_RATIO = 1.5;

function isWideGap({ bbox: left }: RecognizedWord, { bbox: right }: RecognizedWord): boolean {
  const textHeight = Math.max(left.y1 - left.y0, right.y1 - right.y0);
  return right.x0 - left.x1 > textHeight * MAX_GAP_TO_HEIGHT_RATIO;
}

/** Tesseract returns a table row as one line, where a phone returns one line for each cell. */
export function splitAtWordGaps(words: RecognizedWord[]): string[] {
  const phrases: string[][] = [];
  words.forEach((word, index) => {
    const previousWord = words[index - 1];
    if (!previousWord || isWideGap(previousWord, word)) phrases.push([]);
    phrases.at(-1)?.push(word.text);
  });
  return phrases.map((phrase) => phrase.join(' '));
}
