import { isStateCode } from '../../usStates';
import { joinTokenText, type TokenRun } from '../text/terms';
import { UNIT_DESIGNATORS } from '../vocabulary/addresses';
import { isZipInState } from '../vocabulary/zipPrefixes';

function isContinuation(previousRun: TokenRun, run: TokenRun): boolean {
  if (previousRun[0].type !== 'word' || run[0].type !== 'word') return false;
  const text = joinTokenText(run);
  const lastKey = previousRun.at(-1)?.key ?? '';

  const isZip =
    /^\d{5}(?:-\d{4})?$/.test(text) && isStateCode(lastKey) && isZipInState(text, lastKey);
  const isStateAndZip = /^[A-Z]{2},? \d{5}(?:-\d{4})?$/i.test(text);
  const isUnitNumber =
    /^\d{1,4}[A-Z]?$/.test(text) && lastKey.length > 2 && UNIT_DESIGNATORS.includes(lastKey);
  const isBoxNumber = lastKey === 'BOX' && /^\d+$/.test(text);
  const isNameSuffix =
    /^(?:LLC|INC|CORP|JR|III)\.?$/.test(text) &&
    previousRun.length > 1 &&
    !/\d/.test(joinTokenText(previousRun));
  const isGivenName = /^[A-Z'-]{2,},$/.test(joinTokenText(previousRun)) && /^[A-Z]{2}/.test(text);
  return isZip || isStateAndZip || isUnitNumber || isBoxNumber || isNameSuffix || isGivenName;
}

/** Rejoins a name or address line that is printed in several cells, or that OCR split at a gap. */
export function joinSplitLines(runs: TokenRun[]): TokenRun[] {
  const joinedRuns: TokenRun[] = [];
  for (let run of runs) {
    let previousRun = joinedRuns.at(-1);
    while (previousRun && isContinuation(previousRun, run)) {
      run = [...previousRun, ...run];
      joinedRuns.pop();
      previousRun = joinedRuns.at(-1);
    }
    joinedRuns.push(run);
  }
  return joinedRuns;
}
