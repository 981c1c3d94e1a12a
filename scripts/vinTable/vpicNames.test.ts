import { formatBodyName, formatMakeName, formatModelName, formatSeriesName } from './vpicNames';

it.each([
  ['SAAB', 'Saab'],
  ['Volvo Truck', 'Volvo'],
  ['VIA MOTORS, INC.', 'VIA Motors'],
  ['Zhejiang Kinye Motor Vehicle Manufacturing Co., Ltd.', 'Zhejiang Kinye Motor Vehicle'],
])('formats the make %s as %s', (vpicName, expected) => {
  expect(formatMakeName(vpicName)).toBe(expected);
});

it.each([
  ['Prius Prime (PHEV)', 'Prius Prime'],
  ['Silverado HD', 'Silverado'],
  ['GMT-400', ''],
])('formats the model %s as %j', (vpicName, expected) => {
  expect(formatModelName(vpicName)).toBe(expected);
});

it.each([
  ['DS (1500)', '1500'],
  ['3/4 Ton', '2500'],
  ['1 ton', '3500'],
  ['HD', ''],
])('formats the series %s as %j', (vpicName, expected) => {
  expect(formatSeriesName(vpicName)).toBe(expected);
});

it.each([
  ['Sedan/Saloon', 'Sedan'],
  ['Sport Utility Truck (SUT)', 'Pickup'],
  ['Incomplete - Chassis Cab (Single Cab)', 'Truck'],
  ['Off-road Vehicle - All Terrain Vehicle (ATV) (Motorcycle-style)', ''],
])('formats the body class %s as %j', (vpicName, expected) => {
  expect(formatBodyName(vpicName)).toBe(expected);
});
