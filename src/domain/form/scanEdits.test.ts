import { buildEmptyForm, buildForm } from '../../../test/builders';
import type { TitleFields } from '../title/titleFields';
import { applyLicenseScan, applyTitleScan } from './scanEdits';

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
