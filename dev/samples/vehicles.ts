type SampleVehicle = [
  /** Positions 1–11 of a VIN, with `?` for the check digit. */
  vinPrefix: string,
  year: number,
  make: string,
  model: string,
  body: string,
  color: string,
  priceDollars: number,
];

export const SAMPLE_VEHICLES: SampleVehicle[] = [
  ['1FTEW1EP?JF', 2018, 'Ford', 'F-150', 'Pickup', 'White', 21_900],
  ['4T1BF1FK?FU', 2015, 'Toyota', 'Camry', 'Sedan', 'Silver', 9_400],
  ['1C4AJWAG?CL', 2012, 'Jeep', 'Wrangler', 'SUV', 'Green', 12_750],
  ['1N4AL3AP?GC', 2016, 'Nissan', 'Altima', 'Sedan', 'Gray', 6_200],
  ['KNDJN2A2?E7', 2014, 'Kia', 'Soul', 'Hatchback', 'Red', 4_900],
  ['2HGFC2F5?HH', 2017, 'Honda', 'Civic', 'Sedan', 'Blue', 11_800],
  ['3GCUKREC?FG', 2015, 'Chevrolet', 'Silverado', 'Pickup', 'Black', 17_400],
  ['5J6RM4H5?DL', 2013, 'Honda', 'CR-V', 'SUV', 'Brown', 8_300],
  ['2T1BURHE?GC', 2016, 'Toyota', 'Corolla', 'Sedan', 'White', 9_100],
  ['3FA6P0H7?ER', 2014, 'Ford', 'Fusion', 'Sedan', 'Black', 5_400],
  ['5NPD84LF?JH', 2018, 'Hyundai', 'Elantra', 'Sedan', 'Silver', 8_650],
  ['4S4BSANC?F3', 2015, 'Subaru', 'Outback', 'Wagon', 'Green', 9_900],
  ['1G1ZD5ST?KF', 2019, 'Chevrolet', 'Malibu', 'Sedan', 'Gray', 11_200],
  ['2C4RDGCG?HR', 2017, 'Dodge', 'Grand Caravan', 'Van', 'White', 7_800],
  ['3VW2K7AJ?DM', 2013, 'Volkswagen', 'Jetta', 'Sedan', 'Blue', 4_300],
  ['JM3KE4CY?G0', 2016, 'Mazda', 'CX-5', 'SUV', 'Red', 10_950],
  ['1FMCU0GD?HU', 2017, 'Ford', 'Escape', 'SUV', 'Silver', 8_200],
  ['JTDKN3DU?B0', 2011, 'Toyota', 'Prius', 'Hatchback', 'Blue', 5_150],
  ['1C6RR7LT?ES', 2014, 'Ram', '1500', 'Pickup', 'Red', 14_600],
  ['3TMCZ5AN?KM', 2019, 'Toyota', 'Tacoma', 'Pickup', 'Gray', 26_500],
];
