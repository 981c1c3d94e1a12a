import { setFieldValues } from './formEdits';
import { confirmWarning, isWarningPending } from './reviewWarnings';
import { applyTitleScan } from './scanEdits';
import { buildEmptyForm, buildForm } from '../../../test/builders';

const scannedForm = applyTitleScan(buildEmptyForm(), {
  fields: { vin: '1HGCM82633A004352', odometer: 104_065 },
  isVinRepaired: true,
});

it('warns again when a confirmed VIN changes to another wrong one', () => {
  const confirmedForm = confirmWarning(buildForm({ vin: '1HGCM82633A004353' }), 'vinCheckDigit');

  const form = setFieldValues(confirmedForm, { vin: '1HGCM82633A004354' });

  expect(isWarningPending(form, 'vinCheckDigit')).toBe(true);
});

it('expects no check digit before 1981', () => {
  expect(
    isWarningPending(buildForm({ vin: '1HGCM82633A004353', year: '1979' }), 'vinCheckDigit'),
  ).toBe(false);
});

it('asks the user to check a repaired VIN', () => {
  expect(isWarningPending(scannedForm, 'vinRepaired')).toBe(true);
});

it("does not ask for today's reading when the odometer is exempt", () => {
  expect(
    isWarningPending(
      setFieldValues(scannedForm, { odometerStatus: 'exempt' }),
      'odometerFromTitle',
    ),
  ).toBe(false);
});

it.each([
  ['104064', 'actual', true],
  ['104065', 'actual', false],
  ['4000', 'exceeds_limits', false],
  ['4000', 'not_actual', false],
] as const)(
  "for a reading of %s, %s, below the title's is %s",
  (odometer, odometerStatus, expected) => {
    expect(
      isWarningPending(
        setFieldValues(scannedForm, { odometer, odometerStatus }),
        'odometerBelowTitle',
      ),
    ).toBe(expected);
  },
);

it.each([
  ['2030-12-31', true],
  ['2031-01-01', false],
])('judges the exemption of a 2011 model by the sale date %s', (saleDate, expected) => {
  expect(
    isWarningPending(
      buildForm({ year: '2011', odometerStatus: 'exempt', saleDate }),
      'exemptionNotByAge',
    ),
  ).toBe(expected);
});
