import { expect, test, type Page } from '@playwright/test';
import * as fc from 'fast-check';

import { readPdf, type PdfContent } from './support/readPdf';
import {
  AS_IS_CLAUSE,
  BUYERS_GUIDE_CLAUSE,
  ODOMETER_WARNING,
} from '../src/domain/billOfSale/clauses';
import {
  PAGE_MARGIN_POINTS,
  renderBillOfSaleHtml,
} from '../src/domain/billOfSale/renderBillOfSaleHtml';
import { MAX_ODOMETER, MAX_TEXT_LENGTHS } from '../src/domain/deal/limits';
import { ODOMETER_STATUSES, TITLE_BRANDS, type Deal } from '../src/domain/deal/types';
import { MAX_PRICE_CENTS } from '../src/domain/money';
import { buildSignedDeal, type DealOverrides } from '../test/builders';
import { SIGNATURE_PNG } from '../test/signatureImages';

type TextField = keyof typeof MAX_TEXT_LENGTHS;

const VEHICLE_FIELDS: TextField[] = ['make', 'model', 'body', 'color', 'titleNumber'];
const PARTY_FIELDS: TextField[] = [
  'name',
  'businessName',
  'address1',
  'address2',
  'city',
  'phone',
  'licenseNo',
];
/** Chromium substitutes its default sans-serif font for one that is not installed. */
const FONT_FAMILIES = ['Roboto', 'Liberation Sans', 'DejaVu Sans'];
const CAPITAL_WORDS = 'MAXIMILIAN WOLFGANG MONTGOMERY-WORTHINGTON ';
const IMAGE = Buffer.from(SIGNATURE_PNG).toString('base64');

async function printDeal(page: Page, deal: Deal, fontFamily?: string) {
  const images = { seller: IMAGE, coSeller: IMAGE, buyer: IMAGE, coBuyer: IMAGE };
  await page.setContent(renderBillOfSaleHtml(deal, images));
  await page.addStyleTag({ content: `@page { margin: ${PAGE_MARGIN_POINTS}pt }` });
  if (fontFamily) {
    await page.addStyleTag({ content: `body { font-family: '${fontFamily}', sans-serif }` });
  }
  const bytes = await page.pdf({ format: 'Letter' });
  return { ...(await readPdf(bytes)), byteCount: bytes.length };
}

function expectNumberedPages({ pageTexts, pageCount }: PdfContent, vin: string): void {
  const footers = pageTexts.map((text) => /VIN \S+ Page \d+ of \d+/.exec(text)?.[0]);
  expect(footers).toEqual(
    pageTexts.map((_, index) => `VIN ${vin} Page ${index + 1} of ${pageCount}`),
  );
}

function mapFields<Value>(fields: TextField[], getValue: (field: TextField) => Value) {
  return Object.fromEntries(fields.map((field) => [field, getValue(field)]));
}

/** Fills every text field of a private sale to its limit by repeating `text`. */
function buildLongestSale(text: string): DealOverrides {
  const fillField = (field: TextField) => ''.padEnd(MAX_TEXT_LENGTHS[field], text);
  const party = { ...mapFields(PARTY_FIELDS, fillField), state: 'WV', zip: '25301-1234' } as const;
  return {
    vehicle: {
      ...mapFields(VEHICLE_FIELDS, fillField),
      vin: 'ZACCJBBT7FPB00001',
      year: 2015,
      odometer: MAX_ODOMETER,
      odometerUnit: 'km',
      odometerStatus: 'not_actual',
      titleState: 'DC',
      titleBrand: 'lemon',
    },
    seller: party,
    buyer: party,
    saleDate: '2026-09-30',
    salePrice: MAX_PRICE_CENTS,
    paymentMethod: 'transfer',
    saleState: 'MA',
    notes: fillField('notes'),
  };
}

/** Builds a dealer's sale between four parties, in which every term changed after signing. */
function buildFullestDeal(): Deal {
  const sale = buildLongestSale(CAPITAL_WORDS);
  const { signatures } = buildSignedDeal({
    coSeller: { name: 'Lee Whitlock' },
    coBuyer: { name: 'Ana Bell' },
    notes: ''.padEnd(MAX_TEXT_LENGTHS.notes, 'Two keys are included. '),
  });
  const deal = buildSignedDeal({ ...sale, coSeller: sale.seller, coBuyer: sale.buyer });
  return { ...deal, dealerNo: 'P123456', hasNotaryPage: true, signatures };
}

function createTextArbitrary(field: TextField): fc.Arbitrary<string> {
  const alphabets = ['etaoinshr  ', 'WMOHAGD ', 'WM', 'Wm-./,1 \n', 'ÑÉęøЖЩ '];
  return fc.oneof(
    ...alphabets.map((alphabet) =>
      fc.string({
        unit: fc.constantFrom(...alphabet),
        maxLength: MAX_TEXT_LENGTHS[field],
        size: 'max',
      }),
    ),
  );
}

function sampleDeals(seed: number, dealCount: number): Deal[] {
  const party = fc.record(mapFields(PARTY_FIELDS, createTextArbitrary), { requiredKeys: ['name'] });
  const optionalParty = fc.option(party, { nil: undefined, freq: 2 });
  const signedDeal = fc
    .record({
      vehicle: fc.record({
        ...mapFields(VEHICLE_FIELDS, createTextArbitrary),
        odometerStatus: fc.constantFrom(...ODOMETER_STATUSES),
        titleBrand: fc.constantFrom('', ...TITLE_BRANDS),
      }),
      seller: party,
      coSeller: optionalParty,
      buyer: party,
      coBuyer: optionalParty,
      dealerNo: fc.constantFrom('', 'P123456'),
      notes: createTextArbitrary('notes'),
      hasNotaryPage: fc.boolean(),
    })
    .map(buildSignedDeal);
  const editedDeal = fc
    .tuple(signedDeal, signedDeal)
    .map(([deal, { signatures }]) => ({ ...deal, signatures }));
  return fc.sample(fc.oneof(signedDeal, editedDeal), { seed, numRuns: dealCount });
}

test.describe('an ordinary sale', () => {
  test('prints its terms as text on one page', async ({ page }) => {
    const { text, pageCount } = await printDeal(page, buildSignedDeal());

    expect(pageCount).toBe(1);
    expect(text).toContain('Motor Vehicle Bill of Sale State of Texas');
    expect(text).toContain('Marcus Bell 88 Larkspur Ct Round Rock, TX 78664');
    expect(text).toContain('Sale price $3,850.00');
    expect(text).toContain(`${ODOMETER_WARNING} The odometer now reads 148,220 miles`);
    expect(text).toContain(AS_IS_CLAUSE);
  });

  test('makes a file under 200 KB', async ({ page }) => {
    const { byteCount } = await printDeal(page, buildSignedDeal());

    expect(byteCount).toBeLessThan(200_000);
  });
});

test.describe('a private sale with every field at its limit', () => {
  const sale = buildLongestSale(CAPITAL_WORDS);
  const variants: Record<string, DealOverrides> = {
    'words in capitals': sale,
    'only the widest letter': buildLongestSale('W'),
    'hyphens in place of spaces': buildLongestSale('MONTGOMERY-'),
    '250 lines of notes': { ...sale, notes: 'W\n'.repeat(250) },
    'six long lines of notes': { ...sale, notes: `${'W'.repeat(82)}\n`.repeat(6) },
    'notes without spaces': { ...sale, notes: 'W'.repeat(500) },
  };

  for (const [name, overrides] of Object.entries(variants)) {
    test(`is one page with ${name}`, async ({ page }) => {
      for (const fontFamily of FONT_FAMILIES) {
        const { pageCount } = await printDeal(page, buildSignedDeal(overrides), fontFamily);

        expect(pageCount, fontFamily).toBe(1);
      }
    });
  }
});

for (const [fontIndex, fontFamily] of FONT_FAMILIES.entries()) {
  test.describe(`in ${fontFamily}`, () => {
    test('the fullest deal numbers each page and prints the VIN on it', async ({ page }) => {
      const deal = buildFullestDeal();
      const pdf = await printDeal(page, deal, fontFamily);

      expect(pdf.pageCount).toBeGreaterThan(2);
      expectNumberedPages(pdf, deal.vehicle.vin);
    });

    test('the fullest deal prints every paragraph whole', async ({ page }) => {
      const { text } = await printDeal(page, buildFullestDeal(), fontFamily);
      const printedText = text.replace(/\s/g, '');
      const paragraphs = await page.locator('p').allTextContents();

      expect(paragraphs).toContain(BUYERS_GUIDE_CLAUSE);
      expect(
        paragraphs.filter((paragraph) => !printedText.includes(paragraph.replace(/\s/g, ''))),
      ).toEqual([]);
    });

    test('the fullest deal keeps its text inside its cells', async ({ page }) => {
      await printDeal(page, buildFullestDeal(), fontFamily);

      const overflowingTexts = await page
        .locator('p, .row')
        .evaluateAll((elements) =>
          elements
            .filter((element) => element.scrollWidth > element.clientWidth)
            .map((element) => element.textContent),
        );

      expect(overflowingTexts).toEqual([]);
    });

    test('the fullest deal prints its signatures and first change on one page', async ({
      page,
    }) => {
      const { pageTexts } = await printDeal(page, buildFullestDeal(), fontFamily);

      const signaturePage = pageTexts.find((text) => text.includes('Dana Whitlock, seller'));
      expect(signaturePage?.match(/Signed on screen/g)).toHaveLength(4);
      expect(signaturePage).toContain('Sale price was $3,850.00 when signed');
    });

    test('random deals print their real page numbers', async ({ page }) => {
      for (const deal of sampleDeals(fontIndex, 20)) {
        expectNumberedPages(await printDeal(page, deal, fontFamily), deal.vehicle.vin);
      }
    });
  });
}
