export interface Font {
  sizePx: number;
  isBold: boolean;
}

/** The widest advance of each group in Roboto, Liberation Sans and the wide DejaVu Sans. */
const CHARACTER_GROUPS = [
  { characters: " ',.:;|Iijl’", regularEm: 0.34, boldEm: 0.4 },
  { characters: '!"()-/[\\]frt', regularEm: 0.46, boldEm: 0.53 },
  { characters: '0123456789$*?_`{}abcdeghknopqsuvxyz“”', regularEm: 0.64, boldEm: 0.72 },
  { characters: 'ABEFJKLPSTVXYZ', regularEm: 0.69, boldEm: 0.78 },
  { characters: 'CDGHNOQRU', regularEm: 0.79, boldEm: 0.86 },
  { characters: '#%&+<=>@^~MWmw', regularEm: 1.02, boldEm: 1.11 },
];
/** Covers other scripts and emoji. */
const FALLBACK_GROUP = { regularEm: 1.35, boldEm: 1.35 };

const GROUPS_BY_CHARACTER = new Map(
  CHARACTER_GROUPS.flatMap((group) =>
    Array.from(group.characters, (character) => [character, group] as const),
  ),
);

const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const HYPHEN_BREAK_PATTERN = /(?<=[A-Za-z]-)(?=[A-Za-z])/;
const INNER_PUNCTUATION_PATTERN = /.[!-/:-@[-`{-~\u00ad\u2000-\u206f].*[A-Za-z0-9]/;

function estimateWidth(text: string, font: Font): number {
  let widthEm = 0;
  for (const character of text) {
    const group = GROUPS_BY_CHARACTER.get(character) ?? FALLBACK_GROUP;
    widthEm += font.isBold ? group.boldEm : group.regularEm;
  }
  return widthEm * font.sizePx;
}

/**
 * Wraps `text` as `overflow-wrap: break-word` does, with glyphs at least as wide as a phone's, so
 * the result can exceed the printed line count but should not fall below it.
 */
export function estimateLineCount(text: string, font: Font, lineWidthPx: number): number {
  const words = text.normalize('NFD').replace(COMBINING_MARK_PATTERN, '').split(' ');
  const spaceWidthPx = estimateWidth(' ', font);
  let lineCount = 1;
  let offsetPx = 0;

  function startLine(): void {
    lineCount += 1;
    offsetPx = 0;
  }

  function appendUnbreakable(widthPx: number): void {
    if (offsetPx > 0 && offsetPx + widthPx > lineWidthPx) startLine();
    offsetPx += widthPx;
  }

  function appendOverlongSegment(segment: string): void {
    if (offsetPx > 0) startLine();
    // The engine may break at punctuation instead, which can leave each line half empty.
    const widthFactor = INNER_PUNCTUATION_PATTERN.test(segment) ? 2 : 1;
    for (const character of segment) {
      appendUnbreakable(estimateWidth(character, font) * widthFactor);
    }
  }

  for (const word of words) {
    for (const segment of word.split(HYPHEN_BREAK_PATTERN)) {
      const segmentWidthPx = estimateWidth(segment, font);
      if (segmentWidthPx <= lineWidthPx) appendUnbreakable(segmentWidthPx);
      else appendOverlongSegment(segment);
    }
    offsetPx += spaceWidthPx;
  }
  return lineCount;
}
