import { assignNumbers } from './extractors/assignNumbers';
import { extractBody } from './extractors/extractBody';
import { extractColor } from './extractors/extractColor';
import { extractMake } from './extractors/extractMake';
import { extractModel } from './extractors/extractModel';
import { extractOdometer, extractOdometerUnit } from './extractors/extractOdometer';
import { extractOdometerStatus } from './extractors/extractOdometerStatus';
import { extractPreStandardVin } from './extractors/extractPreStandardVin';
import { extractSeller } from './extractors/extractSeller';
import { extractTitleNumber } from './extractors/extractTitleNumber';
import { extractTitleState } from './extractors/extractTitleState';
import { extractVin, repairVin } from './extractors/extractVin';
import { extractYear } from './extractors/extractYear';
import { groupParties } from './parties/groupParties';
import { listPartyItems } from './parties/listPartyItems';
import { splitLines } from './text/splitLines';
import { listTerms, type FieldMatch } from './text/terms';
import { createTitlePage, excludeMatches, type TitlePage } from './text/titlePage';
import { tokenizeLines } from './text/tokenizeLines';
import type { TitleAnalysis, TitleFields } from './titleFields';
import { MAX_TEXT_LENGTHS } from '../deal/limits';
import { decodeVin } from '../vin/decodeVin';

const MAX_FIELD_LENGTHS: Partial<Record<string, number>> = {
  ...MAX_TEXT_LENGTHS,
  sellerName: MAX_TEXT_LENGTHS.name,
  coSellerName: MAX_TEXT_LENGTHS.name,
  sellerAddress1: MAX_TEXT_LENGTHS.address1,
  sellerAddress2: MAX_TEXT_LENGTHS.address2,
  sellerCity: MAX_TEXT_LENGTHS.city,
};

/** Omits unmatched fields, and text too long for its field, which is a misreading. */
function omitInvalidFields(fields: TitleFields): TitleFields {
  return Object.fromEntries(
    Object.entries(fields).filter(([field, value]) => {
      const { length } = String(value ?? '');
      return length > 0 && length <= (MAX_FIELD_LENGTHS[field] ?? Infinity);
    }),
  );
}

/** Runs the extractors from the most to the least distinctive value. Each claims its words. */
function extractDescription(page: TitlePage, vin: FieldMatch<string> | undefined) {
  const decodedVin = vin ? decodeVin(vin.value) : null;
  const make = extractMake(page, { decodedVin, neighbors: [vin?.term] });
  const year = extractYear(page, { decodedVin, neighbors: [vin?.term, make?.term] });
  const clues = { decodedVin, neighbors: [vin?.term, make?.term, year?.term] };
  const model = extractModel(excludeMatches(page, [make, year]), clues, make?.value ?? '');
  const body = extractBody(excludeMatches(page, [make, model]), clues);
  const color = extractColor(excludeMatches(page, [make, model, body]), [
    ...clues.neighbors,
    body?.term,
  ]);
  return { year, make, model, body, color };
}

/** Reads a title from recognized text: one block a line on iOS, or multi-line blocks on Android. */
export function analyzeTitleText(textBlocks: string[]): TitleAnalysis {
  const lines = splitLines(textBlocks);
  const tokens = tokenizeLines(lines);
  const standardVin = extractVin(listTerms(tokens));

  // Names and addresses go first: they contain makes, colors and years that are not the vehicle's.
  const parties = groupParties(listPartyItems(tokens));
  const seller = extractSeller(parties, tokens);
  const partyTokens = parties.flatMap(({ items }) => items.flatMap((item) => item.tokens));
  const vehiclePage = excludeMatches(createTitlePage(tokens, partyTokens), [standardVin]);
  const { year, make, model, body, color } = extractDescription(vehiclePage, standardVin);

  const page = excludeMatches(vehiclePage, [year, make, model, body, color]);
  const numbers = assignNumbers(page, standardVin ? ['vin'] : []);
  const vin = standardVin ?? extractPreStandardVin(numbers, year?.value);
  const repairedVin = vin && year && make && repairVin(vin.value, year.value, make.value);
  const odometer = extractOdometer(page, numbers);

  const fields = omitInvalidFields({
    vin: repairedVin ?? vin?.value,
    year: year?.value,
    make: make?.value,
    model: model?.value,
    body: body?.value,
    color: color?.value,
    odometer: odometer?.value,
    odometerUnit: odometer && extractOdometerUnit(page, odometer.term.tokens[0]),
    odometerStatus: extractOdometerStatus(page, odometer?.term.tokens[0]),
    titleNumber: extractTitleNumber(numbers),
    titleState: extractTitleState(lines, seller.sellerState),
    ...seller,
  });
  return { fields, isVinRepaired: repairedVin !== undefined };
}

export function parseTitleText(textBlocks: string[]): TitleFields {
  return analyzeTitleText(textBlocks).fields;
}

/** Pays the cost of the first parse early: the VIN table, the label index and the patterns. */
export function warmUpTitleParser(): void {
  analyzeTitleText([
    'VIN YEAR MAKE MODEL',
    '1FAFP404X1F000001 2001 FORD MUST',
    'ODOMETER 1000',
    'OWNER\nJANE DOE\n1 MAIN ST\nRENO NV 89501',
  ]);
}
