import { hasTermChanges, listTermChanges } from './termChanges';
import { buildDeal, type DealOverrides } from '../../../test/builders';
import { getDealTerms } from '../deal/dealTerms';
import { PARTY_ROLES, type Party, type Vehicle } from '../deal/types';

const OTHER_VEHICLE: Vehicle = {
  vin: 'ZACCJBBT7FPB00001',
  year: 2015,
  make: 'Jeep',
  model: 'Renegade',
  body: 'SUV',
  color: 'Red',
  odometer: 90_000,
  odometerUnit: 'km',
  odometerStatus: 'not_actual',
  titleNumber: '0042',
  titleState: 'OK',
  titleBrand: 'flood',
};
const OTHER_PARTY: Party = {
  name: 'Ana Peña',
  businessName: 'Peña Motors',
  address1: '5 Elm St',
  address2: 'Suite 2',
  city: 'Tulsa',
  state: 'OK',
  zip: '74103',
  phone: '918-555-0100',
  licenseNo: 'K0012345',
};
const OTHER_SALE: DealOverrides = {
  dealerNo: 'P123456',
  saleDate: '2026-12-20',
  salePrice: 370_000,
  paymentMethod: 'check',
  saleState: 'OK',
  notes: 'One key.',
};

describe('field coverage', () => {
  const fourParties = { coSeller: {}, coBuyer: {} };
  const signedTerms = getDealTerms(buildDeal(fourParties));

  function countChanges(overrides: DealOverrides): number {
    return listTermChanges(signedTerms, buildDeal({ ...fourParties, ...overrides })).length;
  }

  it('has a test value for every field of DealTerms', () => {
    const listKeys = (...objects: object[]) => objects.flatMap(Object.keys).sort();
    const { vehicle, parties, ...sale } = signedTerms;

    expect(listKeys(OTHER_SALE, OTHER_VEHICLE, OTHER_PARTY)).toEqual(
      listKeys(sale, vehicle, parties.seller),
    );
  });

  it.each(Object.entries(OTHER_SALE))('detects a change of %s', (field, value) => {
    expect(countChanges({ [field]: value })).toBe(1);
  });

  it.each(Object.entries(OTHER_VEHICLE))('detects a change of vehicle.%s', (field, value) => {
    expect(countChanges({ vehicle: { [field]: value } })).toBe(1);
  });

  describe.each(PARTY_ROLES)('of the %s', (role) => {
    it.each(Object.entries(OTHER_PARTY))('detects a change of %s', (field, value) => {
      expect(countChanges({ [role]: { [field]: value } })).toBe(1);
    });
  });
});

describe('listTermChanges', () => {
  it('returns the signed value as it was printed', () => {
    expect(listTermChanges(buildDeal(), buildDeal({ salePrice: 370_000 }))).toEqual([
      { label: 'Sale price', signedValue: '$3,850.00' },
    ]);
  });

  it('reports an added party as one change', () => {
    expect(listTermChanges(buildDeal(), buildDeal({ coBuyer: OTHER_PARTY }))).toEqual([
      { label: 'Second buyer', signedValue: 'not listed' },
    ]);
  });

  it('reports a removed party by name', () => {
    expect(listTermChanges(buildDeal({ coSeller: OTHER_PARTY }), buildDeal())).toEqual([
      { label: 'Second seller', signedValue: 'Ana Peña for Peña Motors' },
    ]);
  });
});

describe('hasTermChanges', () => {
  it('is true when a printed value differs', () => {
    expect(hasTermChanges(buildDeal(), buildDeal({ notes: 'One key.' }))).toBe(true);
  });

  it('ignores private costs and the notary page', () => {
    const deal = buildDeal({ purchaseCost: 100, repairsAndFees: 200, hasNotaryPage: true });

    expect(hasTermChanges(buildDeal(), deal)).toBe(false);
  });

  it('ignores a difference in whitespace', () => {
    expect(
      hasTermChanges(buildDeal({ notes: 'One key.' }), buildDeal({ notes: ' One  key.\n' })),
    ).toBe(false);
  });

  it('ignores the unprinted reading of an exempt vehicle', () => {
    const signedTerms = buildDeal({ vehicle: { odometerStatus: 'exempt' } });
    const currentTerms = buildDeal({ vehicle: { odometerStatus: 'exempt', odometer: null } });

    expect(hasTermChanges(signedTerms, currentTerms)).toBe(false);
  });
});
