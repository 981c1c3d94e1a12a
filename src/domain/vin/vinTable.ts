import { parseRules, type VinRule } from './vinRules';

/** Separates the index in `makeNames` from the model name in the value of a model rule. */
export const MAKE_MODEL_SEPARATOR = '|';

/** Models that are sold under their series number, such as Silverado 1500. */
export const MODELS_WITH_SERIES = ['Ram', 'Sierra', 'Silverado'];

/** The vPIC vehicle types in the table. `car` includes multipurpose passenger vehicles. */
export const VEHICLE_TYPE_CODES = { car: 'C', truck: 'T', motorcycle: 'M', trailer: 'R' } as const;

/**
 * The output of `npm run generate:vin-table`. Records are strings because Hermes stores a string
 * in far less bytecode than the equivalent arrays, and only the strings in use get parsed.
 */
export interface VinTable {
  /** Maps a WMI to its tab-separated vehicle type code, default make and rule set indexes. */
  manufacturers: Record<string, string>;
  /** This and the next two arrays hold the output of `serializeRules`, by rule set index. */
  modelRules: string[];
  seriesRules: string[];
  bodyRules: string[];
  makeNames: string[];
  /** Maps each of `COMMON_MAKES` to its tab-separated model names. */
  modelNames: Record<string, string>;
}

export interface Manufacturer {
  vehicleTypeCode: string;
  /** The make when no model rule matches. Empty when the WMI is shared between makes. */
  defaultMake: string;
  modelRules: VinRule[];
  seriesRules: VinRule[];
  bodyRules: VinRule[];
}

const manufacturerCache = new Map<string, Manufacturer>();

/** The inline `require` keeps the table out of app startup. */
function loadVinTable(): VinTable {
  return require('./vinTable.generated.json');
}

function parseManufacturer(record: string, table: VinTable): Manufacturer {
  const [vehicleTypeCode = '', defaultMake = '', ...ruleSetIndexes] = record.split('\t');
  const parseRuleSets = (ruleSets: string[]) =>
    ruleSetIndexes.flatMap((index) => parseRules(ruleSets[Number(index)] ?? ''));
  return {
    vehicleTypeCode,
    defaultMake,
    modelRules: parseRuleSets(table.modelRules),
    seriesRules: parseRuleSets(table.seriesRules),
    bodyRules: parseRuleSets(table.bodyRules),
  };
}

/** `wmi` is a world manufacturer identifier of 3 or 6 uppercase characters. */
export function findManufacturer(wmi: string): Manufacturer | null {
  const cachedManufacturer = manufacturerCache.get(wmi);
  if (cachedManufacturer) {
    return cachedManufacturer;
  }
  const table = loadVinTable();
  const record = table.manufacturers[wmi];
  if (record === undefined) {
    return null;
  }
  const manufacturer = parseManufacturer(record, table);
  manufacturerCache.set(wmi, manufacturer);
  return manufacturer;
}

export function readMakeName(makeIndex: number): string {
  return loadVinTable().makeNames[makeIndex] ?? '';
}

/** `commonMake` is an element of `COMMON_MAKES`. */
export function readModelNames(commonMake: string): string[] {
  return loadVinTable().modelNames[commonMake]?.split('\t') ?? [];
}
