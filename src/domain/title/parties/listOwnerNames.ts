import { hasConnector, isBusinessName, sharesWord, splitCoOwners } from './partyNames';
import { resemblesPhrase } from '../text/findPhrase';

type LineTest = (line: string) => boolean;

/** Signs that a line is a name. Each rules out the lines without it, if another line has it. */
const NAME_TESTS: LineTest[] = [
  (line) => line.includes(' '),
  (line) => !resemblesPhrase(line),
  (line) => splitCoOwners(line).length > 1,
  (line) => /^\S+(?: \S+){0,2}, (?!JR|SR|II)/.test(line) || isBusinessName(line),
];

/** True when a connector or a shared word ties `line` to another of `lines`. */
function isLinked(line: string, index: number, lines: string[]): boolean {
  const boundaryWords = [lines[index - 1]?.split(' ').at(-1), lines[index + 1]?.split(' ')[0]];
  return (
    hasConnector([line, ...boundaryWords].join(' ')) ||
    lines.some((other) => other !== line && other.includes(' ') && sharesWord(other, line))
  );
}

function removeStrayLines(lines: string[], isName: LineTest): string[] {
  if (lines.length === 1 || !lines.some(isName)) return lines;
  return lines.filter((line, index) => isLinked(line, index, lines) || isName(line));
}

/** Lists the names in `lines`, among which OCR can put misread labels and other columns' text. */
export function listOwnerNames(lines: string[]): string[] {
  return [...new Set(NAME_TESTS.reduce(removeStrayLines, lines).flatMap(splitCoOwners))];
}
