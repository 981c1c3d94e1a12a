import { parsePattern, WILDCARD } from '../../src/domain/vin/vinRules';

const VIN_CHARACTERS = [...'0123456789ABCDEFGHJKLMNPRSTUVWXYZ'];
/** Positions 4–8 precede the `|` that stands for the check digit. */
const SEPARATOR_INDEX = 5;

/** Expands the ranges of a character class and drops characters that no VIN contains. */
function expandPosition(position: string): string {
  if (position === WILDCARD) {
    return position;
  }
  const characters = position.replace(/(\w)-(\w)/g, (_range, first: string, last: string) =>
    VIN_CHARACTERS.filter((character) => character >= first && character <= last).join(''),
  );
  return VIN_CHARACTERS.filter((character) => characters.includes(character)).join('');
}

/**
 * Converts the `Keys` column of a vPIC pattern, such as `CM[5-8]**|*A`, to a rule's pattern.
 * Returns null when no VIN can match `keys`.
 */
export function parseVpicKeys(keys: string): string[] | null {
  const positions = parsePattern(keys.toUpperCase());
  const [separator = '|'] = positions.splice(SEPARATOR_INDEX, 1);
  const pattern = positions.map(expandPosition);
  if (!['|', WILDCARD].includes(separator) || pattern.includes('')) {
    return null;
  }
  while (pattern.at(-1) === WILDCARD) {
    pattern.pop();
  }
  return pattern;
}
