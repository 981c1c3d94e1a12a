import { MIN_MODEL_YEAR } from './deal/limits';
import { acceptNumber, rejectNumber, type NumberInput } from './numberInput';

export function getMaxModelYear(): number {
  return new Date().getFullYear() + 1;
}

export function parseYearInput(text: string): NumberInput {
  const year = text.normalize('NFKC').trim();
  if (year === '') return rejectNumber('empty');
  if (!/^\d{4}$/.test(year)) return rejectNumber('malformed');
  return acceptNumber(Number(year), MIN_MODEL_YEAR, getMaxModelYear());
}
