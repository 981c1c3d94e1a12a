/** Converts vPIC's names to the ones that a seller would write on a bill of sale. */
import { MAX_TEXT_LENGTHS } from '../../src/domain/deal/limits';
import { collapseWhitespace } from '../../src/domain/text';
import { COMMON_MAKES } from '../../src/domain/vin/commonMakes';

/** Keys are uppercase vPIC names. */
const MAKE_NAMES = new Map([
  ...COMMON_MAKES.map((make): [string, string] => [make.toUpperCase(), make]),
  ['INDIAN MOTORCYCLE', 'Indian'],
  ['MV AGUSTA MOTOR', 'MV Agusta'],
  ['PIAGGIO AND VESPA', 'Piaggio'],
  ['STERLING MOTOR CAR', 'Sterling'],
  ['STERLING TRUCK', 'Sterling'],
  ['VOLVO TRUCK', 'Volvo'],
]);

/** An empty name marks a platform code or a placeholder, which is not a model. */
const MODEL_NAMES = new Map([
  ['Ariya Hatchback', 'Ariya'],
  ['Ariya MPV', 'Ariya'],
  ['Astro Van', 'Astro'],
  ['Caravan/Grand Caravan', 'Caravan'],
  ['GMT-400', ''],
  ['Jimmy Utility', 'Jimmy'],
  ['Kicks MPV', 'Kicks'],
  ['Nissan Z', 'Z'],
  ['Pick-Up', 'Pickup'],
  ['Ram Chassis Cab', 'Ram'],
  ['Sierra HD', 'Sierra'],
  ['Sierra Limited', 'Sierra'],
  ['Silverado HD', 'Silverado'],
  ['Silverado LD', 'Silverado'],
  ['Silverado LTD', 'Silverado'],
  ['Town and Country', 'Town & Country'],
  ['Wrangler JK', 'Wrangler'],
]);

/** The first match wins. */
const BODY_NAMES: [RegExp, string][] = [
  [/^(Sedan|Limousine)/, 'Sedan'],
  [/^Coupe/, 'Coupe'],
  [/^(Convertible|Roadster)/, 'Convertible'],
  [/^Hatchback/, 'Hatchback'],
  [/^Wagon/, 'Wagon'],
  [/^(Sport|Crossover) Utility Vehicle/, 'SUV'],
  [/^(Pickup|Sport Utility Truck)/, 'Pickup'],
  [/^(Cargo |Step )?Van/, 'Van'],
  [/^Minivan/, 'Minivan'],
  [/^Truck|Chassis Cab|Glider/, 'Truck'],
  [/^Motorcycle|Dirt Bike|Enduro|Motocross/, 'Motorcycle'],
  [/\bBus\b/, 'Bus'],
  [/\bTrailer\b/, 'Trailer'],
];

const SERIES_BY_TONNAGE = new Map([
  ['1/2', '1500'],
  ['3/4', '2500'],
  ['1', '3500'],
]);

const LEGAL_SUFFIX_PATTERN = /([ ,]+(inc|llc|ltd|co|corp|corporation|company|gmbh)\b\.?)+$/i;
/** Shorter words and words without a vowel are usually initials. */
const UPPERCASE_WORD_PATTERN = /\b(?=[A-Z]*[AEIOU])[A-Z]{4,}\b/g;

/** Also removes non-ASCII characters, one of which doubles the size of a string in Hermes. */
function removeAnnotations(name: string): string {
  const asciiName = collapseWhitespace(name)
    .normalize('NFKD')
    .replace(/[^ -~]/g, '');
  return collapseWhitespace(asciiName.replace(/\([^)]*\)?|\|/g, ' '));
}

function truncateAtWord(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : text.slice(0, maxLength + 1).replace(/\W+\w*$/, '');
}

export function formatMakeName(vpicName: string): string {
  const name = removeAnnotations(vpicName).replace(LEGAL_SUFFIX_PATTERN, '');
  const titleCaseName = name.replace(
    UPPERCASE_WORD_PATTERN,
    (word) => word.charAt(0) + word.slice(1).toLowerCase(),
  );
  return MAKE_NAMES.get(name.toUpperCase()) ?? truncateAtWord(titleCaseName, MAX_TEXT_LENGTHS.make);
}

export function formatModelName(vpicName: string): string {
  const name = removeAnnotations(vpicName);
  return MODEL_NAMES.get(name) ?? truncateAtWord(name, MAX_TEXT_LENGTHS.model);
}

/** Returns the number of a pickup series, such as `1500` for `1/2 Ton`; otherwise empty. */
export function formatSeriesName(vpicName: string): string {
  const tonnage = /([\d/]+) ton/i.exec(vpicName)?.[1] ?? '';
  return /[1-5]500/.exec(vpicName)?.[0] ?? SERIES_BY_TONNAGE.get(tonnage) ?? '';
}

/** Returns an empty name for a class that the app has no body for, such as a snowmobile. */
export function formatBodyName(vpicName: string): string {
  return BODY_NAMES.find(([pattern]) => pattern.test(vpicName))?.[1] ?? '';
}
