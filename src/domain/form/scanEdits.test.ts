import { applyLicenseScan, applyTitleScan } from './scanEdits';
import { buildEmptyForm, buildForm } from '../../../test/builders';
import type { TitleFields } from '../title/titleFields';

function applyFields(fields: TitleFields, form = buildEmptyForm()) {
  return applyTitleScan(form, { fields, isVinRepaired: false });
}

describe('applyTitleScan', () => {
  it('fills from the VIN only what the title does not print', () => {
    const form = applyFields({ vin: '1HGCM82633A004352', make: 'Honda' });

    expect(form.fieldSources).toMatchObject({ make: 'scan', model: 'vin' });
  });

  it('keeps a typed value', () => {
    expect(applyFields({ color: 'Silver' }, buildEmptyForm({ color: 'Teal' })).values.color).toBe(
      'Teal',
    );
  });

  it('clears what an earlier scan filled', () => {
    expect(applyFields({ make: 'Ford' }, applyFields({ color: 'Silver' })).values.color).toBe('');
  });

  it("keeps nothing typed for another vehicle's title", () => {
    const typedForm = buildForm({
      vin: '1HGCM82633A004352',
      odometer: '248220',
      titleBrand: 'salvage',
    });

    const form = applyFields({ vin: '2T2BK1BA3CC197637', odometer: 104_710 }, typedForm);

    expect(form.values).toMatchObject({
      vin: '2T2BK1BA3CC197637',
      make: 'Lexus',
      odometer: '104,710',
      titleBrand: '',
    });
  });

  it('keeps a typed VIN that the scan misreads', () => {
    const form = applyFields({ vin: '1HGCM82633A004852' }, buildForm({ vin: '1HGCM82633A004352' }));

    expect(form.values.vin).toBe('1HGCM82633A004352');
  });

  it('does not mark a default as scanned', () => {
    expect(applyFields({ odometer: 104_065 }).fieldSources.odometerStatus).toBeUndefined();
  });
});

describe('applyLicenseScan', () => {
  it("leaves nothing of the previous buyer's address", () => {
    const license = {
      name: 'ANA PENA',
      address1: '9 MILL RD',
      address2: '',
      city: 'RENO',
      state: 'NV',
      zip: '89501',
      licenseNo: '1',
    } as const;

    const form = applyLicenseScan(buildForm({ 'buyer.address2': 'Apt 4' }), 'buyer', license);

    expect(form.values).toMatchObject({ 'buyer.name': 'ANA PENA', 'buyer.address2': '' });
  });
});
