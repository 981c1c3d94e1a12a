import { isStandardVin, normalizeVin } from './vinFormat';
import { BASE_YEAR, findRule, getDescriptor } from './vinRules';
import {
  findManufacturer,
  MAKE_MODEL_SEPARATOR,
  type Manufacturer,
  MODELS_WITH_SERIES,
  readMakeName,
  VEHICLE_TYPE_CODES,
} from './vinTable';

/** `model` and `body` are empty when unknown. */
export interface DecodedVin {
  year: number;
  make: string;
  model: string;
  body: string;
}

/** The codes of position 10, from `BASE_YEAR`. They repeat every 30 years (49 CFR 565.15). */
const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
const YEAR_CODE_INDEX = 9;
const YEAR_CYCLE_INDEX = 6;

const DEFAULT_BODIES: Record<string, string> = {
  [VEHICLE_TYPE_CODES.motorcycle]: 'Motorcycle',
  [VEHICLE_TYPE_CODES.trailer]: 'Trailer',
};

/** A 9 in position 3 marks a low-volume manufacturer, whose WMI continues in positions 12–14. */
function getWmi(vin: string): string {
  return vin.charAt(2) === '9' ? vin.slice(0, 3) + vin.slice(11, 14) : vin.slice(0, 3);
}

/** Returns `firstCycleYear` or the year with the same code 30 years later. */
function selectCycleYear(vin: string, firstCycleYear: number, manufacturer: Manufacturer): number {
  const secondCycleYear = firstCycleYear + YEAR_CODES.length;
  if (secondCycleYear > new Date().getFullYear() + 1) {
    return firstCycleYear;
  }
  // Up to 10,000 lb, position 7 is a digit in the first cycle and a letter in the second.
  const lightVehicleYear = /\d/.test(vin.charAt(YEAR_CYCLE_INDEX))
    ? firstCycleYear
    : secondCycleYear;
  if (manufacturer.vehicleTypeCode === VEHICLE_TYPE_CODES.car) {
    return lightVehicleYear;
  }
  const yearWithModel = [secondCycleYear, firstCycleYear].find((year) =>
    findRule(manufacturer.modelRules, getDescriptor(vin), year),
  );
  const isTruck = manufacturer.vehicleTypeCode === VEHICLE_TYPE_CODES.truck;
  return yearWithModel ?? (isTruck ? lightVehicleYear : secondCycleYear);
}

function decodeDescriptor(
  descriptor: string,
  year: number,
  manufacturer: Manufacturer,
): DecodedVin {
  const modelRule = findRule(manufacturer.modelRules, descriptor, year);
  const [makeIndex, model = ''] = modelRule?.value.split(MAKE_MODEL_SEPARATOR) ?? [];
  const seriesRule = MODELS_WITH_SERIES.includes(model)
    ? findRule(manufacturer.seriesRules, descriptor, year)
    : undefined;
  const bodyRule = findRule(manufacturer.bodyRules, descriptor, year);
  return {
    year,
    make: makeIndex ? readMakeName(Number(makeIndex)) : manufacturer.defaultMake,
    model: seriesRule ? `${model} ${seriesRule.value}` : model,
    body: bodyRule?.value ?? DEFAULT_BODIES[manufacturer.vehicleTypeCode] ?? '',
  };
}

/**
 * Decodes a 17-character VIN, which may be lowercase or contain spaces and hyphens. Returns null
 * when the year or make is unknown. Does not verify the check digit.
 */
export function decodeVin(vin: string): DecodedVin | null {
  const normalizedVin = normalizeVin(vin);
  if (!isStandardVin(normalizedVin)) {
    return null;
  }
  const manufacturer = findManufacturer(getWmi(normalizedVin));
  const yearOffset = YEAR_CODES.indexOf(normalizedVin.charAt(YEAR_CODE_INDEX));
  if (!manufacturer || yearOffset === -1) {
    return null;
  }
  const year = selectCycleYear(normalizedVin, BASE_YEAR + yearOffset, manufacturer);
  const decodedVin = decodeDescriptor(getDescriptor(normalizedVin), year, manufacturer);
  return decodedVin.make === '' ? null : decodedVin;
}
