import type { Stroke } from '../../src/domain/signature/strokes';

const BASELINE_Y = 110;
const LETTER_WIDTH = 18;
const POINTS_PER_LETTER = 12;
const SLANT_RATIO = 0.35;
const TALL_LETTER_PATTERN = /[A-Zbdfhklt]/;

function createLetterLoop(letter: string, letterIndex: number): Stroke {
  const height = (TALL_LETTER_PATTERN.test(letter) ? 44 : 12) + (letter.charCodeAt(0) % 5) * 3;
  return Array.from({ length: POINTS_PER_LETTER }, (_, pointIndex) => {
    const progress = pointIndex / POINTS_PER_LETTER;
    const angle = 2 * Math.PI * progress;
    const offsetY = (height * (1 - Math.cos(angle))) / 2;
    const offsetX = (height / 5) * Math.sin(angle) + offsetY * SLANT_RATIO;
    return { x: (letterIndex + progress) * LETTER_WIDTH + offsetX, y: BASELINE_Y - offsetY };
  });
}

/** Returns a cursive scrawl with one loop for each letter and one stroke for each word. */
export function createSignatureStrokes(name: string): Stroke[] {
  return [...name.matchAll(/\S+/g)].map((word) =>
    [...word[0]].flatMap((letter, index) => createLetterLoop(letter, word.index + index)),
  );
}
