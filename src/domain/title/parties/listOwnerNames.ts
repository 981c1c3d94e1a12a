import { hasConnector, isBusinessName, sharesWord, splitCoOwners } from './partyNames';

/** A title prints every owner alike: with spaces, and with or without a comma after the surname. */
const NAME_FORMATS = [/ /, /^\S+(?: \S+){0,2}, (?!JR|SR|II|TRUSTEE|TTEE)/];

/** True when a connector or a shared word links `line` to another of `lines`. */
function isLinked(line: string, index: number, lines: string[]): boolean {
  const adjacentWords = [lines[index - 1]?.split(' ').at(-1), lines[index + 1]?.split(' ')[0]];
  return (
    hasConnector([line, ...adjacentWords].join(' ')) ||
    lines.some((other) => other !== line && other.includes(' ') && sharesWord(other, line))
  );
}

/** A connector that ends the last line links no names. */
function hasConnectedNames(lines: string[]): boolean {
  const personalLines = lines.filter((line) => !isBusinessName(line));
  return splitCoOwners(personalLines.join(' ')).length > 1;
}

/** True for a misread label or another column's text, when other lines are more like names. */
function isStrayText(line: string, index: number, lines: string[]): boolean {
  if (isLinked(line, index, lines)) return false;
  const lacksNameFormat = NAME_FORMATS.some(
    (pattern) =>
      !pattern.test(line) && lines.some((other) => pattern.test(other) && !isBusinessName(other)),
  );
  return hasConnectedNames(lines) || (lacksNameFormat && !isBusinessName(line));
}

export function listOwnerNames(lines: string[]): string[] {
  const nameLines = lines.filter((line, index) => !isStrayText(line, index, lines));
  return [...new Set(nameLines.flatMap(splitCoOwners))];
}
