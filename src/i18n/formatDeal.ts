import type { Party, Vehicle } from '../domain/deal/types';
import { formatShortPrice } from '../domain/money';
import { formatInteger } from '../domain/text';
import type { Translations } from './locales/en';

/** Returns, for example, `148,220 miles, actual` or `Exempt`; empty without a reading. */
export function formatOdometer(t: Translations, vehicle: Vehicle): string {
  const status = t.deal.odometerStatuses[vehicle.odometerStatus];
  if (vehicle.odometerStatus === 'exempt') return status;
  if (vehicle.odometer === null) return '';
  const unit = t.deal.odometerUnits[vehicle.odometerUnit];
  return `${formatInteger(vehicle.odometer)} ${unit}, ${status}`.toLowerCase();
}

export function formatSalePrice(t: Translations, salePrice: number | null): string {
  if (salePrice === null) return t.deal.noPrice;
  return salePrice === 0 ? t.deal.gift : formatShortPrice(salePrice);
}

export function formatSignerName(t: Translations, party: Party): string {
  return party.businessName ? t.deal.signsFor(party.name, party.businessName) : party.name;
}
