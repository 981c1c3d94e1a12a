import type { Vehicle } from '../deal/types';
import { joinNonEmpty } from '../text';

const VIN_SERIAL_LENGTH = 6;
const MAX_SEGMENT_LENGTH = 40;

/** Reduces `text` to ASCII letters and digits, without accents, separated by single hyphens. */
function formatSegment(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, MAX_SEGMENT_LENGTH)
    .replace(/^-|-$/g, '');
}

/** Returns, for example, `Bill-of-Sale-2003-Honda-Accord-004352.pdf`. */
export function getPdfFileName(vehicle: Vehicle): string {
  const { year, make, model, vin } = vehicle;
  const segments = ['Bill of Sale', String(year ?? ''), make, model, vin.slice(-VIN_SERIAL_LENGTH)];
  return `${joinNonEmpty(segments.map(formatSegment), '-')}.pdf`;
}
