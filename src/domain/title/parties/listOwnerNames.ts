import { hasConnector, isBusinessName, sharesWord, splitCoOwners } from './partyNames';

/** True when a connector or a shared word links `line` to another of `lines`. */
function isLinked(line: string, index: number, lines: string[]): boolean {
  const adjacentWords = [lines[index - 1]?.split(' ').at(-1), lines[index + 1]?.split(' ')[0]];
  return (
    hasConnector([line, ...adjacentWords].join(' ')) ||
    lines.some((other) => other !== line && other.includes(' ') && sharesWord(other, line))
  );
}

/** True for a misread label or another column's text, when other lines are more like names. */
function isStrayText(line: string, index: number, lines: string[]): boolean {
  if (isLinked(line, index, lines)) return false;
  const hasConnectedNames = lines.some((other) => hasConnector(other) && !isBusinessName(other));
  return hasConnectedNames || (!line.includes(' ') && lines.some((other) => other.includes(' ')));
}

export function listOwnerNames(lines: string[]): string[] {
  const nameLines = lines.filter((line, index) => !isStrayText(line, index, lines));
  return [...new Set(nameLines.flatMap(splitCoOwners))];
}
