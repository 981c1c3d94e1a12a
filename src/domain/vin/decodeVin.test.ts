import * as fc from 'fast-check';

import { decodeVin } from './decodeVin';
import vinTable from './vinTable.generated.json';
import { MAX_TEXT_LENGTHS } from '../deal/limits';

const BODY_PATTERN =
  /^(Sedan|Coupe|Convertible|Hatchback|Wagon|SUV|Pickup|Van|Minivan|Truck|Motorcycle|Bus|Trailer)?$/;

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 15) }));
afterEach(() => jest.useRealTimers());

describe('decodeVin', () => {
  it.each([
    ['1HGCM82633A004352', 2003, 'Honda', 'Accord', 'Coupe'],
    ['5YJ3E1EA8KF000001', 2019, 'Tesla', 'Model 3', 'Sedan'],
    ['2C1MR2260V6000001', 1997, 'Geo', 'Metro', 'Hatchback'],
    ['1C6RR7GTXES000001', 2014, 'Ram', '1500', 'Pickup'],
    ['W1Y4ECHY2MT000001', 2021, 'Mercedes-Benz', 'Sprinter', 'Van'],
    ['7FCTGAAA8NN000001', 2022, 'Rivian', 'R1T', 'Pickup'],
    ['4V4NC9EH9GN000001', 2016, 'Volvo', 'VNL', 'Truck'],
    ['JKAEX8A16JD000001', 2018, 'Kawasaki', 'Ninja 300', 'Motorcycle'],
    ['1BAKGCPA3GF000001', 2016, 'Blue Bird', 'BB Conventional', 'Bus'],
    ['16VGX2026K6000001', 2019, 'Big Tex', '', 'Trailer'],
  ])('decodes %s as a %i %s %s %s', (vin, year, make, model, body) => {
    expect(decodeVin(vin)).toEqual({ year, make, model, body });
  });

  it('accepts lowercase letters, spaces and hyphens', () => {
    expect(decodeVin(' zac-cjbbt7 fpb00001')).toMatchObject({ make: 'Jeep', model: 'Renegade' });
  });

  it('ignores the check digit', () => {
    expect(decodeVin('1HGCM82633A004353')?.model).toBe('Accord');
  });

  it.each([
    ['1C4RJFAG8FC000001', 'Jeep'],
    ['1C4RDJAG5FC000001', 'Dodge'],
    ['5XYPG4A32GG000001', 'Kia'],
    ['5XYZU3LB8DG000001', 'Hyundai'],
  ])('takes the make of %s, whose WMI is shared, from its model', (vin, expectedMake) => {
    expect(decodeVin(vin)?.make).toBe(expectedMake);
  });

  it.each([
    ['3GCEK13M87G000001', 'Silverado 1500'],
    ['1D7HA18N53S000001', 'Ram 1500'],
  ])('appends the pickup series of %s', (vin, expectedModel) => {
    expect(decodeVin(vin)?.model).toBe(expectedModel);
  });

  it('reads a low-volume WMI from positions 12 to 14', () => {
    expect(decodeVin('YT9NN1U14KA007001')?.make).toBe('Koenigsegg');
  });

  it('returns the year and make when no model matches', () => {
    expect(decodeVin('1HGZZZZZ1FA000001')).toEqual({
      year: 2015,
      make: 'Honda',
      model: '',
      body: '',
    });
  });

  it('leaves the body of an ATV empty', () => {
    expect(decodeVin('4XAMH50A5BA000001')).toMatchObject({ make: 'Polaris', body: '' });
  });

  it.each([
    ['empty text', ''],
    ['a pre-1981 VIN', '5F08C123456'],
    ['an unknown WMI', '000CM82633A004352'],
    ['an invalid year code', '1HGCM8263UA004352'],
    ['a shared WMI with an unknown model', '1C4ZZZZZ8FC000001'],
  ])('returns null for %s', (_description, vin) => {
    expect(decodeVin(vin)).toBeNull();
  });

  it('returns only values that the vehicle form accepts', () => {
    const property = fc.property(
      fc.constantFrom(...Object.keys(vinTable.manufacturers)),
      fc.stringMatching(/^[A-HJ-NPR-Z0-9]{14}$/),
      (wmi, remainder) => {
        const decodedVin = decodeVin(wmi + remainder);
        fc.pre(decodedVin !== null);

        expect(decodedVin.year).toBeLessThanOrEqual(2028);
        expect(decodedVin.make.length).toBeLessThanOrEqual(MAX_TEXT_LENGTHS.make);
        expect(decodedVin.model.length).toBeLessThanOrEqual(MAX_TEXT_LENGTHS.model);
        expect(decodedVin.body).toMatch(BODY_PATTERN);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('the model year cycle', () => {
  it.each([
    ['a car with a digit in position 7', '1J4FJ68S6SL000001', 1995],
    ['a car with a letter in position 7', '7SAYGDEEXPF000001', 2023],
    ['a heavy truck whose later year is in the future', '1FUJGLDR49LAA0001', 2009],
    ['a heavy truck with a digit in position 7', '1XPBD49X5FD000001', 2015],
    ['a pickup that matches only the earlier year', '1FTEF15Y6SN000001', 1995],
    ['a pickup with an unknown model', '1FTZZ99Y6SN000001', 1995],
    ['a motorcycle that matches only the earlier year', '1HD1BJL43SY000001', 1995],
  ])('is resolved for %s', (_description, vin, expectedYear) => {
    expect(decodeVin(vin)?.year).toBe(expectedYear);
  });

  it("allows next year's model", () => {
    expect(decodeVin('4T1DAACK2WU000001')?.year).toBe(2028);
  });
});

describe('the VIN table', () => {
  it('is smaller than 2 MB', () => {
    expect(JSON.stringify(vinTable).length).toBeLessThan(2_000_000);
  });

  it('is loaded by the first decodeVin call, not by the import', () => {
    const loadTable = jest.fn(() => vinTable);
    jest.resetModules();
    jest.doMock('./vinTable.generated.json', loadTable);

    const decoderModule = jest.requireActual('./decodeVin');
    expect(loadTable).not.toHaveBeenCalled();

    decoderModule.decodeVin('1HGCM82633A004352');
    expect(loadTable).toHaveBeenCalledTimes(1);
  });
});
