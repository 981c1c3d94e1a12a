import { isSameMake, listMakeNames, listModelNames } from './vehicleNames';

describe('listMakeNames', () => {
  it('spells makes as people write them', () => {
    expect(listMakeNames()).toEqual(
      expect.arrayContaining(['Honda', 'BMW', 'GMC', 'Mercedes-Benz', 'Ram', 'Harley-Davidson']),
    );
  });

  it('lists only makes that have models in the VIN table', () => {
    expect(listMakeNames().filter((make) => !listModelNames(make)[0])).toEqual([]);
  });
});

describe('listModelNames', () => {
  it.each([
    ['Honda', 'Accord'],
    ['FORD', 'F-150'],
    ['chevy', 'Silverado'],
    ['mercedes benz', 'C-Class'],
    ['Scion', 'xB'],
  ])('lists for %s the model %s', (make, expectedModel) => {
    expect(listModelNames(make)).toContain(expectedModel);
  });

  it.each(['', 'Zorblatt', 'constructor'])('lists nothing for %j', (make) => {
    expect(listModelNames(make)).toEqual([]);
  });
});

describe('isSameMake', () => {
  it.each([
    ['HONDA ', 'Honda'],
    ['mercedes benz', 'Mercedes-Benz'],
    ['G.M.C.', 'GMC'],
    ['Chevy', 'Chevrolet'],
    ['VW', 'Volkswagen'],
    ['Mercedes', 'Mercedes-Benz'],
    ['Range Rover', 'Land Rover'],
    ['Olds', 'Oldsmobile'],
    ['TOYT', 'Toyota'],
    ['Mini Cooper', 'Mini'],
    ['Kia Motors', 'Kia'],
    ['Dodge', 'Ram'],
    ['Dodge Ram', 'Ram'],
    ['Scion', 'Toyota'],
    ['Geo', 'Chevy'],
  ])('matches %s and %s in either order', (first, second) => {
    expect([isSameMake(first, second), isSameMake(second, first)]).toEqual([true, true]);
  });

  it.each([
    ['Honda', 'Hyundai'],
    ['Honda', 'Acura'],
    ['Chevrolet', 'GMC'],
    ['Mercury', 'Mercedes-Benz'],
    ['Ram', 'Rambler'],
    ['Dodge', 'Mercedes-Benz'],
    ['AMC', 'AM General'],
    ['', 'Honda'],
  ])('distinguishes %j from %j', (first, second) => {
    expect(isSameMake(first, second)).toBe(false);
  });
});
