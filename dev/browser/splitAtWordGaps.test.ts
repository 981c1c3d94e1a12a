import { splitAtWordGaps, type RecognizedWord } from './splitAtWordGaps';

function buildWord(text: string, x0: number, x1: number): RecognizedWord {
  return { text, bbox: { x0, x1, y0: 0, y1: 20 } };
}

it('joins words that a space separates', () => {
  const words = [buildWord('Body', 0, 50), buildWord('Style', 60, 110)];

  expect(splitAtWordGaps(words)).toEqual(['Body Style']);
});

it('starts a new line at the gap between two columns', () => {
  const words = [buildWord('2003', 0, 50), buildWord('HOND', 120, 180)];

  expect(splitAtWordGaps(words)).toEqual(['2003', 'HOND']);
});
