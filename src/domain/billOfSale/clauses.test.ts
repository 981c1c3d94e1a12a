import { formatBrandDisclosure, formatOdometerDisclosure } from './clauses';
import { buildDeal } from '../../../test/builders';

const { vehicle } = buildDeal();

describe('formatOdometerDisclosure', () => {
  it('states the federal warning and then the reading', () => {
    expect(formatOdometerDisclosure(vehicle)).toMatch(
      /^Federal law .* imprisonment\. The odometer now reads 148,220 miles \(no tenths\)/,
    );
  });

  it.each([
    ['actual', 'this reading is the actual mileage'],
    ['exceeds_limits', 'this reading reflects the amount of mileage in excess'],
    ['not_actual', 'this reading is NOT the actual mileage'],
  ] as const)('certifies the status %s', (odometerStatus, expected) => {
    expect(formatOdometerDisclosure({ ...vehicle, odometerStatus })).toContain(expected);
  });

  it('names kilometers', () => {
    expect(formatOdometerDisclosure({ ...vehicle, odometerUnit: 'km' })).toContain(
      '148,220 kilometers',
    );
  });

  it('states a reading of zero', () => {
    expect(formatOdometerDisclosure({ ...vehicle, odometer: 0 })).toContain('reads 0 miles');
  });

  it('replaces the reading of an exempt vehicle with "Exempt"', () => {
    const disclosure = formatOdometerDisclosure({ ...vehicle, odometerStatus: 'exempt' });

    expect(disclosure).toContain('Odometer reading: Exempt');
    expect(disclosure).not.toContain('148,220');
  });
});

describe('formatBrandDisclosure', () => {
  it('names the brand', () => {
    expect(formatBrandDisclosure('flood')).toContain('BRANDED TITLE: FLOOD.');
  });

  it('refers to the title for an unlisted brand', () => {
    expect(formatBrandDisclosure('other')).toContain('See the title');
  });
});
