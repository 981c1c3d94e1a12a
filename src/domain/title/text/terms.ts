import type { Token } from './tokenizeLines';
import { groupAdjacent, type NonEmptyArray } from '../collections';

export type TokenRun = NonEmptyArray<Token>;

/** Consecutive words of one line: a candidate for a field's value. */
export interface Term {
  tokens: TokenRun;
  text: string;
  key: string;
  /** True when only phrases or the line's ends border the term. */
  isIsolated: boolean;
}

export interface FieldMatch<Value> {
  value: Value;
  term: Term;
}

const MAX_TERM_WORD_COUNT = 4;

export function joinTokenText(tokens: Token[]): string {
  return tokens.map(({ text }) => text).join(' ');
}

/** Groups the consecutive words of each line. Each phrase is a group of its own. */
export function groupWordRuns(tokens: Token[]): TokenRun[] {
  return groupAdjacent(
    tokens,
    (previous, current) =>
      previous.lineIndex === current.lineIndex &&
      previous.type === 'word' &&
      current.type === 'word',
  );
}

function listRunTerms(run: Token[]): Term[] {
  return run.flatMap((firstToken, start) => {
    const terms: Term[] = [];
    for (let end = run.length; end > start; end--) {
      const isIsolated = end - start === run.length;
      if (end - start > MAX_TERM_WORD_COUNT && !isIsolated) continue;
      const tokens: TokenRun = [firstToken, ...run.slice(start + 1, end)];
      const text = joinTokenText(tokens);
      terms.push({ tokens, text, key: tokens.map(({ key }) => key).join(''), isIsolated });
    }
    return terms;
  });
}

/** Lists the terms of `tokens` in reading order, the longest first among those of one start. */
export function listTerms(tokens: Token[]): Term[] {
  return groupWordRuns(tokens.filter(({ key }) => key !== ''))
    .filter(([firstToken]) => firstToken.type === 'word')
    .flatMap(listRunTerms);
}

/** Pairs each term with the value that `parseTerm` returns for it, if any. */
export function matchTerms<Value>(
  terms: Term[],
  parseTerm: (term: Term) => Value | undefined,
): FieldMatch<Value>[] {
  return terms.flatMap((term) => {
    const value = parseTerm(term);
    return value === undefined ? [] : [{ value, term }];
  });
}

/** Drops each match that lies inside a longer one, such as `BLUE` in `DARK BLUE`. */
export function keepLongestMatches<Value>(matches: FieldMatch<Value>[]): FieldMatch<Value>[] {
  const coveredTokens = new Set<Token>();
  return matches.filter(({ term }) => {
    const isCovered = term.tokens.every((token) => coveredTokens.has(token));
    term.tokens.forEach((token) => coveredTokens.add(token));
    return !isCovered;
  });
}
