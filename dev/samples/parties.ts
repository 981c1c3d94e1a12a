import { EMPTY_PARTY } from '../../src/domain/deal/createDeal';
import type { Party } from '../../src/domain/deal/types';

export const SAMPLE_SELLER: Party = {
  ...EMPTY_PARTY,
  name: 'Dana Reyes',
  address1: '4410 Pacific Ave',
  city: 'Tacoma',
  state: 'WA',
  zip: '98418',
  phone: '(253) 555-0142',
};

export const SAMPLE_FIRST_NAMES = [
  'Luis',
  'Priya',
  'Owen',
  'Tess',
  'Ray',
  'Marcus',
  'Elena',
  'Jamal',
  'Mei',
  'Hank',
  'Sofía',
];
export const SAMPLE_LAST_NAMES = [
  'Ortega',
  'Nair',
  'Park',
  'Moran',
  'Cole',
  'Bell',
  'Peña',
  'Wright',
  'Chen',
  'Lindqvist',
  'Alvarez',
  "O'Brien",
  'Tran',
];
export const SAMPLE_STREETS = ['Alder St', 'Meridian Ave', 'Canyon Rd', 'Harbor Dr', 'Cedar Ln'];
export const SAMPLE_CITIES: Pick<Party, 'city' | 'state' | 'zip'>[] = [
  { city: 'Tacoma', state: 'WA', zip: '98405' },
  { city: 'Puyallup', state: 'WA', zip: '98371' },
  { city: 'Olympia', state: 'WA', zip: '98501' },
  { city: 'Portland', state: 'OR', zip: '97217' },
];
