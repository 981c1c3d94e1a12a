import { groupBy } from './groupBy';
import { serializePattern, type VinRule, WILDCARD } from '../../src/domain/vin/vinRules';

/** Merges the overlapping and consecutive year ranges of rules that are otherwise equal. */
function mergeYearRanges(rules: VinRule[]): VinRule[] {
  const groups = groupBy(rules, (rule) => `${rule.value}\t${serializePattern(rule.pattern)}`);
  return [...groups.values()].flatMap((group) => {
    const mergedRules: VinRule[] = [];
    for (const rule of group.sort((first, second) => first.firstYear - second.firstYear)) {
      const previousRule = mergedRules.at(-1);
      if (previousRule && rule.firstYear <= previousRule.lastYear + 1) {
        previousRule.lastYear = Math.max(previousRule.lastYear, rule.lastYear);
      } else {
        mergedRules.push({ ...rule });
      }
    }
    return mergedRules;
  });
}

function replacePosition(rule: VinRule, positionIndex: number, characters: string): VinRule {
  const pattern = rule.pattern.map((position, index) =>
    index === positionIndex && position !== WILDCARD ? characters : position,
  );
  return { ...rule, pattern };
}

/** Merges rules that differ only in the characters allowed at `positionIndex`. */
function mergeCharacters(rules: VinRule[], positionIndex: number): VinRule[] {
  const mergedRules = new Map<string, VinRule>();
  for (const rule of rules) {
    const key = JSON.stringify(replacePosition(rule, positionIndex, ''));
    const previousCharacters = mergedRules.get(key)?.pattern[positionIndex] ?? '';
    const characters = new Set(previousCharacters + (rule.pattern[positionIndex] ?? ''));
    mergedRules.set(key, replacePosition(rule, positionIndex, [...characters].sort().join('')));
  }
  return [...mergedRules.values()];
}

/** Returns fewer rules that match the same VINs with the same values and specificity. */
export function mergeRules(rules: VinRule[]): VinRule[] {
  let mergedRules = mergeYearRanges(rules);
  const maxPatternLength = Math.max(...mergedRules.map((rule) => rule.pattern.length));
  for (let positionIndex = maxPatternLength - 1; positionIndex >= 0; positionIndex--) {
    mergedRules = mergeCharacters(mergedRules, positionIndex);
  }
  return mergedRules;
}
