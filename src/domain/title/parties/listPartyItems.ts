import { joinSplitLines } from './joinSplitLines';
import { isNameLine, removeAnnotations } from './partyNames';
import { splitAddressLine, type LinePart } from './splitAddressLine';
import { splitNameColumns } from './splitNameColumns';
import { isStateCode } from '../../usStates';
import { groupAdjacent } from '../collections';
import { groupWordRuns, joinTokenText, type TokenRun } from '../text/terms';
import { isLabel, type Token } from '../text/tokenizeLines';
import type { PartyLabelType } from '../vocabulary/phrases';
import { toLookupKey } from '../vocabulary/wordList';

/** A party's label, or one line of its name and address. */
export interface PartyItem extends Omit<LinePart, 'type'> {
  type: PartyLabelType | 'name' | 'none' | 'street' | 'possibleStreet' | 'unit' | 'locality';
  tokens: Token[];
  lineIndex: number;
  blockIndex: number;
}

type ItemContent = Pick<PartyItem, 'type' | 'text' | 'state' | 'zip'>;

const PARTY_LABEL_TYPES: PartyLabelType[] = ['owner', 'lienholder', 'previousOwner', 'otherParty'];
const MAX_LINES_FROM_STREET_TO_LOCALITY = 5;

export function getPartyLabelType(item: Token | PartyItem | undefined): PartyLabelType | undefined {
  return PARTY_LABEL_TYPES.find((type) => type === item?.type);
}

/** Removes the mixed-case noise and label remnants around a name that is printed in capitals. */
function removeMixedCaseWords(text: string): string {
  return text.replace(/\S*[a-z]{2}\S*|\b[A-Z]?[a-z]\b/g, '');
}

/** True for a city and state whose ZIP code lost a digit. Without it they resemble a name. */
function isMisreadLocality(text: string): boolean {
  return isStateCode(/ ([A-Z]{2}) \d{4}\b/.exec(text)?.[1] ?? '');
}

/** Lists the names in `text`, and the `NONE` that fills an empty lienholder cell. */
function listNameContents(text: string, hasColumns: boolean): ItemContent[] {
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
function isOtherFieldValue(run: TokenRun, tokens: Token[]): boolean {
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

function createItem(content: ItemContent, run: TokenRun): PartyItem {
  const [{ lineIndex, blockIndex }] = run;
  const contentKey = toLookupKey([content.text, content.state, content.zip].join(''));
  const tokens = run.filter(({ key }) => contentKey.includes(key));
  return { ...content, tokens, lineIndex, blockIndex };
}

/** True when the last party labels before `run` share a line, so that their values may too. */
function hasMergedColumns(run: TokenRun, partyLabels: Token[]): boolean {
  const labels = partyLabels.filter(({ lineIndex }) => lineIndex < run[0].lineIndex);
  return labels.length > 1 && labels.at(-1)?.lineIndex === labels.at(-2)?.lineIndex;
}

/** Lists the party labels, names and address parts of a title in reading order. */
export function listPartyItems(tokens: Token[]): PartyItem[] {
  const partyLabels = tokens.filter(getPartyLabelType);
  const runs = groupWordRuns(tokens).filter(([{ type }]) => type !== 'partyDetail');
  const lines = joinSplitLines(runs).map((run) => ({
    run,
    parts: run[0].type === 'word' ? splitAddressLine(joinTokenText(run)) : [],
  }));
  const isPrintedInCapitals = lines.some(({ parts }) =>
    parts.some(({ type, text }) => type === 'locality' && !/[a-z]{2}/.test(text)),
  );

  const listContents = (run: TokenRun, parts: LinePart[]): ItemContent[] => {
    const phraseType = run[0].type === 'noLien' ? 'none' : getPartyLabelType(run[0]);
    if (phraseType) return [{ type: phraseType, text: run[0].text }];
    return parts.flatMap(({ type, ...part }) => {
      if (type !== 'text') return [{ type, ...part }];
      if (isOtherFieldValue(run, tokens) || isMisreadLocality(part.text)) return [];
      const text = isPrintedInCapitals ? removeMixedCaseWords(part.text) : part.text;
      return listNameContents(text, hasMergedColumns(run, partyLabels));
    });
  };
  const items = lines.flatMap(({ run, parts }) =>
    listContents(run, parts).map((content) => createItem(content, run)),
  );
  return groupAdjacent(items, (_, item) => !getPartyLabelType(item)).flatMap(confirmStreets);
}
