import type { OdometerStatus, TitleBrand, Vehicle } from '../deal/types';
import { formatInteger } from '../text';
import { ODOMETER_UNIT_LABELS, TITLE_BRAND_LABELS } from './printedValues';

export const TRANSFER_CLAUSE =
  'For the price above, the seller transfers the vehicle to the buyer. The seller states that ' +
  'the seller has the right to sell it and that it is free of liens, except as written in the ' +
  'notes.';

/** UCC 2-316 requires a disclaimer that is conspicuous and names merchantability. */
export const AS_IS_CLAUSE =
  'THE VEHICLE IS SOLD "AS IS", WITH ALL FAULTS. TO THE EXTENT THE LAW ALLOWS, THE SELLER ' +
  'DISCLAIMS ALL WARRANTIES OF ITS CONDITION, INCLUDING MERCHANTABILITY AND FITNESS FOR A ' +
  'PARTICULAR PURPOSE.';

/** Verbatim from 16 CFR 455.3. */
export const BUYERS_GUIDE_CLAUSE =
  'The information you see on the window form for this vehicle is part of this contract. ' +
  'Information on the window form overrides any contrary provisions in the contract of sale.';

/** Verbatim from 49 CFR Part 580, Appendix C. */
export const ODOMETER_WARNING =
  'Federal law (and State law, if applicable) requires that you state the mileage upon transfer ' +
  'of ownership. Failure to complete or providing a false statement may result in fines and/or ' +
  'imprisonment.';

/** Each certification completes the last sentence of `getOdometerStatement`. */
export const ODOMETER_CERTIFICATIONS: Record<Exclude<OdometerStatus, 'exempt'>, string> = {
  actual: 'is the actual mileage of the vehicle.',
  exceeds_limits: "reflects the amount of mileage in excess of the odometer's mechanical limits.",
  not_actual:
    'is NOT the actual mileage and should not be relied upon. WARNING—ODOMETER DISCREPANCY.',
};

/** Split around `reading` so that the page can print it in bold. */
interface OdometerStatement {
  prefix: string;
  reading: string;
  suffix: string;
}

export function getOdometerStatement(vehicle: Vehicle): OdometerStatement {
  if (vehicle.odometerStatus === 'exempt') {
    return {
      prefix: 'Odometer reading: ',
      reading: 'Exempt',
      suffix:
        '. The seller states that this vehicle is exempt from odometer disclosure under 49 CFR 580.17.',
    };
  }
  const distance = vehicle.odometer === null ? '________' : formatInteger(vehicle.odometer);
  return {
    prefix: 'The odometer now reads ',
    reading: `${distance} ${ODOMETER_UNIT_LABELS[vehicle.odometerUnit]}`,
    suffix:
      " (no tenths). The seller certifies, to the best of the seller's knowledge, that this reading",
  };
}

/** Returns the federal warning, the reading and the certification that applies, as plain text. */
export function formatOdometerDisclosure(vehicle: Vehicle): string {
  const { prefix, reading, suffix } = getOdometerStatement(vehicle);
  const disclosure = `${ODOMETER_WARNING} ${prefix}${reading}${suffix}`;
  return vehicle.odometerStatus === 'exempt'
    ? disclosure
    : `${disclosure} ${ODOMETER_CERTIFICATIONS[vehicle.odometerStatus]}`;
}

export function formatBrandDisclosure(brand: TitleBrand): string {
  const statement = "The seller discloses that this vehicle's title carries";
  return brand === 'other'
    ? `BRANDED TITLE. ${statement} a brand. See the title for its wording.`
    : `BRANDED TITLE: ${TITLE_BRAND_LABELS[brand].toUpperCase()}. ${statement} this brand.`;
}
