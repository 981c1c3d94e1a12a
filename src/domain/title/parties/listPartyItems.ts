import { isBusinessName, isNameLine, removeAnnotations, splitNameColumns } from './partyNames';
import { splitAddressLine, type LinePart } from './splitAddressLine';
import { isStateCode } from '../../usStates';
import { groupAdjacent, type NonEmptyArray } from '../collections';
import { groupWordRuns } from '../text/terms';
import { isLabel, type Token } from '../text/tokenizeLines';
import type { PartyLabelType } from '../vocabulary/phrases';
import { toLookupKey } from '../vocabulary/wordList';
import { isZipInState } from '../vocabulary/zipPrefixes';

/** A party's label, or one line of its name and address. */
export interface PartyItem extends Omit<LinePart, 'type'> {
  type: PartyLabelType | 'name' | 'none' | 'street' | 'possibleStreet' | 'unit' | 'locality';
  tokens: Token[];
  lineIndex: number;
  blockIndex: number;
}

type Run = NonEmptyArray<Token>;

const PARTY_LABEL_TYPES: PartyLabelType[] = ['owner', 'lienholder', 'otherParty'];
const MAX_LINES_FROM_STREET_TO_LOCALITY = 5;

export function getPartyLabelType(item: Token | PartyItem | undefined): PartyLabelType | undefined {
  return PARTY_LABEL_TYPES.find((type) => type === item?.type);
}

function joinText(tokens: Token[]): string {
  return tokens.map(({ text }) => text).join(' ');
}

/** Joins a city, state and ZIP code that are printed in separate cells. */
function joinLocalityCells(runs: Run[]): Run[] {
  const joinedRuns: Run[] = [];
  for (const run of runs) {
    let joinedRun = run;
    const previousKey = joinedRuns.at(-1)?.at(-1)?.key ?? '';
    const isZip = /^\d{5}(?:-\d{4})?$/.test(joinText(run));
    if (isZip && isStateCode(previousKey) && isZipInState(run[0].key, previousKey)) {
      joinedRun = prependRun(joinedRuns.pop(), joinedRun);
    }
    const lacksCity = /^[A-Z]{2},? \d{5}(?:-\d{4})?$/.test(joinText(joinedRun));
    if (lacksCity && joinedRuns.at(-1)?.[0].type === 'word') {
      joinedRun = prependRun(joinedRuns.pop(), joinedRun);
    }
    joinedRuns.push(joinedRun);
  }
  return joinedRuns;
}

function prependRun(previousRun: Run | undefined, run: Run): Run {
  return previousRun ? [...previousRun, ...run] : run;
}

/** Removes the mixed-case specks and label remnants around a name that is printed in capitals. */
function removeMixedCaseWords(text: string): string {
  return text.replace(/\S*[a-z]{2}\S*|\b[A-Z]?[a-z]\b/g, '');
}

function classifyText(text: string, hasColumns: boolean): Pick<PartyItem, 'type' | 'text'>[] {
  const [, before = '', none, after = ''] = /^(.*?)(?:\b(NONE|N\/A)\b(.*))?$/.exec(text) ?? [];
  const listNames = (line: string) => {
    const name = removeAnnotations(line);
    const names = hasColumns ? splitNameColumns(name) : [name];
    return names.filter(isNameLine).map((column) => ({ type: 'name' as const, text: column }));
  };
  if (!none) return listNames(before);
  return [...listNames(before), { type: 'none', text: none }, ...listNames(after)];
}

/** True when `run` follows, on its line, the label of a field that is not a party's. */
function isOtherFieldValue(run: Run, tokens: Token[]): boolean {
  const label = tokens[tokens.indexOf(run[0]) - 1];
  const isPartyLabel = label?.type === 'partyDetail' || getPartyLabelType(label) !== undefined;
  return label?.lineIndex === run[0].lineIndex && isLabel(label) && !isPartyLabel;
}

/** Keeps a `possibleStreet` only before a locality, in a section that otherwise lacks a street. */
function confirmStreets(section: PartyItem[]): PartyItem[] {
  const localities = section.filter(({ type }) => type === 'locality');
  const lacksStreet = localities.length > section.filter(({ type }) => type === 'street').length;
  return section.flatMap((item) => {
    if (item.type !== 'possibleStreet') return [item];
    const precedesLocality = localities
      .map(({ lineIndex }) => lineIndex - item.lineIndex)
      .some((lineGap) => lineGap >= 0 && lineGap <= MAX_LINES_FROM_STREET_TO_LOCALITY);
    return lacksStreet && precedesLocality ? [{ ...item, type: 'street' }] : [];
  });
}

/** Lists the party labels, names and address parts of a title in reading order. */
export function listPartyItems(tokens: Token[]): PartyItem[] {
  const runs = joinLocalityCells(
    groupWordRuns(tokens).filter(([{ type }]) => type !== 'partyDetail'),
  );
  const partsByRun = runs.map((run) =>
    run[0].type === 'word' ? splitAddressLine(joinText(run)) : [],
  );
  const cities = partsByRun.flat().filter(({ type }) => type === 'locality');
  const isUppercase = cities.some(({ text }) => !/[a-z]{2}/.test(text));

  const items: PartyItem[] = [];
  let labelLineIndex = -1;
  let hasColumns = false;
  for (const [runIndex, run] of runs.entries()) {
    const { lineIndex, blockIndex } = run[0];
    const addItem = (part: Pick<PartyItem, 'type' | 'text' | 'state' | 'zip'>) => {
      const partKey = toLookupKey([part.text, part.state, part.zip].join(''));
      const partTokens = run.filter(({ key }) => partKey.includes(key));
      items.push({ ...part, tokens: partTokens, lineIndex, blockIndex });
    };
    const labelType = getPartyLabelType(run[0]);
    if (run[0].type === 'noLien') addItem({ type: 'none', text: run[0].text });
    if (labelType) {
      hasColumns = lineIndex === labelLineIndex;
      labelLineIndex = lineIndex;
      addItem({ type: labelType, text: run[0].text });
    }
    for (const { type, ...part } of partsByRun[runIndex] ?? []) {
      if (type !== 'text' && !(type === 'possibleStreet' && isBusinessName(part.text))) {
        addItem({ type, ...part });
      } else if (!isOtherFieldValue(run, tokens)) {
        const text = isUppercase ? removeMixedCaseWords(part.text) : part.text;
        classifyText(text, hasColumns).forEach(addItem);
      }
    }
  }
  return groupAdjacent(items, (_, item) => !getPartyLabelType(item)).flatMap(confirmStreets);
}
