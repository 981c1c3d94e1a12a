import { expect, test } from '@playwright/test';

import { AppPage } from './support/AppPage';
import { readPdf } from './support/readPdf';
import { MAX_TEXT_LENGTHS } from '../src/domain/deal/limits';

function repeatToLength(text: string, length: number) {
  return `${text.repeat(length).slice(0, length - 1)}Z`;
}

async function completeTypedDeal(
  app: AppPage,
  { sellerName = 'Dana Whitlock', buyerName = 'Marcus Bell', notes = '' } = {},
) {
  await app.skipScan();
  await app.fillField('VIN', '1HGCM82633A004352');
  await app.fillField('Odometer', '148220');
  await app.fillParty('seller', {
    name: sellerName,
    address1: '1420 Alder Row',
    city: 'Austin',
    state: 'TX',
    zip: '78745',
  });
  await app.pressButton('Next');
  await app.fillParty('buyer', { name: buyerName, phone: '512-555-0142', licenseNo: '40218877' });
  await app.fillField('Price', '3850');
  await app.fillField('Notes', notes);
  await app.pressButton('Next');
  await app.signOnPad('seller');
  await app.signOnPad('buyer');
  await app.pressButton('Create PDF');
}

let app: AppPage;

test.beforeEach(async ({ page }) => {
  app = new AppPage(page);
  await page.goto('/');
});

test('a title photo becomes a signed, shared one-page PDF', async () => {
  await app.scanHondaTitle();
  await app.pressButton("Enter today's");
  await app.fillField('Odometer', '148220');
  await app.pressButton('Next');
  await app.fillParty('buyer', { name: 'Marcus Bell' });
  await app.fillField('Price', '$3,850');
  await app.pressButton('Next');
  await app.selectHondaSignature();
  await app.pressButton('Use this signature');
  await app.signOnPad('buyer');
  await app.pressButton('Create PDF');

  const { fileName, bytes } = await app.shareFile('Share');

  const pdf = await readPdf(bytes);
  expect(fileName).toBe('Bill-of-Sale-2003-Honda-Accord-004352.pdf');
  expect(pdf.pageCount).toBe(1);
  for (const expectedText of [
    'State of Washington',
    '1HGCM82633A004352',
    'WHITLOCK, THOMAS MINH',
    'Marcus Bell',
    '$3,850.00',
    '148,220',
    'AS IS',
    'Adopted from the title',
    'Signed on screen',
  ]) {
    expect(pdf.text).toContain(expectedText);
  }
});

test('the longest names and notes still print on one page', async () => {
  const sellerName = repeatToLength('WOLFESCHLEGELSTEIN ', MAX_TEXT_LENGTHS.name);
  const buyerName = repeatToLength('MONTGOMERY WORMWOOD ', MAX_TEXT_LENGTHS.name);
  const notes = repeatToLength('Two keys and winter wheels. ', MAX_TEXT_LENGTHS.notes);
  await completeTypedDeal(app, { sellerName, buyerName, notes });

  const pdf = await readPdf((await app.shareFile('Share')).bytes);

  expect(pdf.pageCount).toBe(1);
  for (const expectedText of [sellerName, buyerName, notes])
    expect(pdf.text).toContain(expectedText);
});

test('a price edited after signing is shared with a statement of the change', async () => {
  await completeTypedDeal(app);
  await app.pressButton('Done');
  await app.pressRow('2003 Honda Accord');
  await app.pressButton('Edit sale');
  await app.fillField('Price', '3700');
  await app.pressButton('Save');

  const pdf = await readPdf((await app.shareFile('Update and share PDF')).bytes);

  expect(pdf.text).toContain('$3,700.00');
  expect(pdf.text).toContain('Sale price was $3,850.00 when signed');
});

test('a sideways photo is turned upright before it is read', async () => {
  await app.pressButton('Scan a title');

  await app.chooseFile('Choose photo', 'dev/samples/titles/illinois-exif-orientation-6.jpg');

  await expect(app.getField('Make')).toHaveValue('Tesla');
});

test('Next scrolls to the first error', async () => {
  await app.skipScan();
  await app.fillField('VIN', '1HGCM82633A004352');
  await app.fillField('Odometer', '148220');

  await app.pressButton('Next');

  await expect(app.getText("Enter the seller's name")).toBeInViewport();
});

test('editing a section scrolls to it', async ({ page }) => {
  await page.goto('/?samples=1');
  await app.pressRow('Completed');

  await app.pressButton('Edit seller');

  await expect(app.getField('Seller name')).toBeInViewport();
});
