import { formatIsoDate } from '../calendarDate';
import type { Deal, Party, Vehicle } from './types';

export const EMPTY_PARTY: Party = {
  name: '',
  businessName: '',
  address1: '',
  address2: '',
  city: '',
  state: '',
  zip: '',
  phone: '',
  licenseNo: '',
};

const EMPTY_VEHICLE: Vehicle = {
  vin: '',
  year: null,
  make: '',
  model: '',
  body: '',
  color: '',
  odometer: null,
  odometerUnit: 'miles',
  odometerStatus: 'actual',
  titleNumber: '',
  titleState: '',
  titleBrand: '',
};

/** Returns an empty draft whose sale date is the local date of `now`. */
export function createDeal(id: string, now: Date): Deal {
  return {
    id,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    status: 'draft',
    vehicle: EMPTY_VEHICLE,
    parties: { seller: EMPTY_PARTY, coSeller: null, buyer: EMPTY_PARTY, coBuyer: null },
    dealerNo: '',
    saleDate: formatIsoDate(now),
    salePrice: null,
    paymentMethod: 'cash',
    saleState: '',
    notes: '',
    signatures: {},
    titlePhotoPath: null,
    signaturePhotoPath: null,
    pdfPath: null,
    pdfOutdated: false,
    hasNotaryPage: false,
    purchaseCost: null,
    repairsAndFees: null,
    formMetadata: {
      fieldSources: {},
      unparsedInputs: {},
      confirmedWarnings: [],
      titleOdometer: null,
      repairedVin: '',
      suggestedCoSellerName: '',
    },
  };
}
