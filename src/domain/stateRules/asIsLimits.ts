import type { StateCode } from '../usStates';
import type { AsIsLimit } from './types';

export const AS_IS_LIMITS: readonly { states: readonly StateCode[]; limit: AsIsLimit }[] = [
  {
    states: ['CT', 'DC', 'KS', 'ME', 'MD', 'MA', 'MN', 'MS', 'NH', 'VT', 'WA', 'WV'],
    limit: {
      rule: 'disclaimerRestricted',
      source: { url: 'https://www.upcounsel.com/warranty-laws-by-state', isOfficial: false },
    },
  },
  {
    states: ['CT', 'MA', 'MN', 'NJ', 'NY', 'RI'],
    limit: {
      rule: 'usedCarLemonLaw',
      source: { url: 'https://lawcounty.com/lemon-law/used-car-lemon-laws', isOfficial: false },
    },
  },
  { states: ['AZ', 'HI', 'IL', 'NV', 'NM'], limit: { rule: 'unconfirmed' } },
  { states: ['CA'], limit: { rule: 'unconfirmedBuyHerePayHere' } },
];
