import type { BarcodeKind } from '../../src/adapters/BarcodeScanner';

const LICENSE_SUBFILE = `DL${[
  'DAQWDL7K2M41B3B',
  'DCSBELL',
  'DACMARCUS',
  'DADJAMES',
  'DBB04121988',
  'DBA04122031',
  'DAG2210 ALDER ST',
  'DAHAPT 4',
  'DAITACOMA',
  'DAJWA',
  'DAK984050000  ',
].join('\n')}\r`;
const LICENSE_SUBFILE_LENGTH = String(LICENSE_SUBFILE.length).padStart(4, '0');

/** An invented person's AAMVA version 10 license, and a door-jamb VIN with an import prefix. */
export const SAMPLE_BARCODES: Record<BarcodeKind, string> = {
  license: `@\n\x1e\rANSI 636045100001DL0031${LICENSE_SUBFILE_LENGTH}${LICENSE_SUBFILE}`,
  vin: 'IJHLRD77814C000001',
};
