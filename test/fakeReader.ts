import type { TitleReader } from '../src/adapters/titleReader';

/** A clear title, as a phone returns it: a row of labels, then a row of values. */
export const HONDA_TITLE_BLOCKS = [
  'TEXAS CERTIFICATE OF TITLE',
  'VEHICLE IDENTIFICATION NUMBER',
  'YEAR MODEL',
  'MAKE OF VEHICLE',
  'BODY STYLE',
  '1HGCM82633A004352',
  '2003',
  'HOND',
  'CP',
  'TITLE NUMBER',
  '22710440123',
  'COLOR',
  'ODOMETER READING',
  'SIL',
  '104065',
  'OWNER',
  'DANA WHITLOCK\n1420 ALDER ST\nAUSTIN TX 78745',
];

export interface FakeReader extends TitleReader {
  /** What the next scan returns. An empty list is a photo without text. */
  textBlocks: string[];
}

export function createFakeReader(textBlocks = HONDA_TITLE_BLOCKS): FakeReader {
  const reader: FakeReader = { textBlocks, recognizeText: async () => reader.textBlocks };
  return reader;
}
