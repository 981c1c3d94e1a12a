import { screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { randomBytes } from 'node:crypto';

import { saveSellerProfile } from '../../src/services/sellerProfile';
import { offerArchive, readStoredData } from '../backupArchives';
import { buildCompletedDeal, buildDeal, buildParty, buildSignedDeal, DEAL_ID } from '../builders';
import { getLastSharedPdfText } from '../dealFlow';
import {
  advanceTime,
  expectScreenTitle,
  fillField,
  pressButton,
  pressControl,
} from '../interactions';
import { launchApp, renderApp } from '../renderApp';
import { createTestDependencies } from '../testDependencies';

/** The worked example of docs/records.md: sale date, then price, cost and repairs in cents. */
const EXAMPLE_SALES = [
  ['2026-01-15', 385_000, 240_000, 31_050],
  ['2026-04-02', 1_290_000, 950_000, null],
  ['2026-04-20', 620_000, 600_000, 75_000],
  ['2026-12-31', 500_000, null, 20_000],
  ['2025-06-10', 300_000, 345_000, null],
] as const;
const EXAMPLE_DEALS = [
  ...EXAMPLE_SALES.map(([saleDate, salePrice, purchaseCost, repairsAndFees]) =>
    buildCompletedDeal({ id: saleDate, saleDate, salePrice, purchaseCost, repairsAndFees }),
  ),
  buildSignedDeal({ saleDate: '2026-04-25', salePrice: 900_000, purchaseCost: 700_000 }),
];

/** Asserts that a screen reader reads `label` and `value` together. */
function expectFigure(label: string, value: string) {
  let row = screen.getByText(label).parent;
  while (!row.props.accessible) row = row.parent;
  expect(row).toHaveTextContent(label + value);
}

describe('tax report', () => {
  async function renderReport() {
    const dependencies = await renderApp({ deals: EXAMPLE_DEALS, initialUrl: '/report' });
    await pressControl('radio', '2026');
    return dependencies;
  }

  it('matches the worked example', async () => {
    await renderReport();

    expectFigure('Sales from 4 completed deals', '$27,950');
    expectFigure('Sales with a recorded cost', '$22,950');
    expectFigure('Purchase cost', '$17,900');
    expectFigure('Repairs and fees', '$1,060.50');
    expectFigure('Profit', '$3,989.50');
  });

  it('names the figures of each bar for a screen reader', async () => {
    await renderReport();

    expect(screen.getAllByRole('img')).toHaveLength(12);
    expect(screen.getByRole('img', { name: 'April, 2 deals, $19,100' })).toBeOnTheScreen();
  });

  it('steps from the best month to the next', async () => {
    await renderReport();

    await pressButton('Next month');

    expectFigure('May · 0 deals', '$0');
  });

  it('labels a loss', async () => {
    await renderReport();

    await pressControl('radio', '2025');

    expectFigure('Loss', '-$450');
  });

  it('is empty until a deal is completed', async () => {
    await renderApp({ deals: [buildSignedDeal()], initialUrl: '/report' });

    expectScreenTitle('No completed deals yet');
  });

  it('leads to a deal without a cost, and counts it once it has one', async () => {
    await renderReport();

    await pressButton('1 deal has no purchase cost yet');
    await pressButton(/^2003 Honda Accord/);
    await fillField('Purchase cost', '4,000');
    await pressButton('Save');
    await pressButton('Back to the report');

    expectFigure('Profit', '$4,789.50');
  });

  it("shares the year's four PDFs and its CSV as one ZIP", async () => {
    const { sharedFiles } = await renderReport();

    await pressButton('Export 2026 records');

    expect(sharedFiles[0].fileName).toBe('Signover-records-2026.zip');
    expect(Object.keys(unzipSync(sharedFiles[0].bytes))).toHaveLength(5);
  });

  it('shows the progress of a slow export, and shares nothing after Cancel', async () => {
    const { fileStore, sharedFiles } = await renderReport();
    fileStore.hasFile = () => new Promise((resolve) => setTimeout(() => resolve(true), 400));
    await pressButton('Export 2026 records');
    expect(screen.getByText('Copying deal 1 of 4')).toBeOnTheScreen();

    await pressButton('Cancel');
    await advanceTime(2000);

    expect(screen.getByText('Export canceled')).toBeOnTheScreen();
    expect(sharedFiles).toEqual([]);
  });
});

describe('costs', () => {
  async function enterPurchaseCost(text: string, deal = buildCompletedDeal()) {
    const dependencies = await renderApp({ deals: [deal], initialUrl: `/deals/${DEAL_ID}` });
    await pressButton('Edit costs and profit');
    await fillField('Purchase cost', text);
    return dependencies;
  }

  it('give a profit without outdating the PDF', async () => {
    await enterPurchaseCost('2417');

    await pressButton('Save');

    expectFigure('Profit', '$1,433');
    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeOnTheScreen();
  });

  it('stay off a rebuilt bill of sale', async () => {
    const dependencies = await enterPurchaseCost('2417', buildCompletedDeal({ pdfOutdated: true }));
    await pressButton('Save');

    await pressButton('Update and share PDF');

    expect(getLastSharedPdfText(dependencies)).not.toMatch(/2,417|1,433/);
  });

  it('reject an ambiguous amount', async () => {
    await enterPurchaseCost('2.417');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/commas or periods are unclear/);
  });

  it('are not discarded without a question', async () => {
    await enterPurchaseCost('2417');

    await pressButton('Back');

    expectScreenTitle('Save your changes?');
  });
});

describe('CSV export', () => {
  it('shares a header and one row a deal', async () => {
    const { sharedFiles } = await renderApp({ deals: EXAMPLE_DEALS, initialUrl: '/settings' });

    await pressButton('Export all deals as CSV');

    expect(sharedFiles[0].text.trim().split('\r\n')).toHaveLength(1 + EXAMPLE_DEALS.length);
  });

  it('says when there is no deal to export', async () => {
    await renderApp({ initialUrl: '/settings' });

    await pressButton('Export all deals as CSV');

    expect(screen.getByText('There are no deals to export yet')).toBeOnTheScreen();
  });
});

describe('backup', () => {
  it('restores identical rows and byte-identical files after Delete all data', async () => {
    const draft = buildDeal({
      id: 'a',
      coBuyer: { name: 'Wałęsa' },
      titlePhotoPath: 'deals/a/1.jpg',
    });
    const dependencies = await createTestDependencies([...EXAMPLE_DEALS, draft]);
    const { files } = dependencies.fileStore;
    for (const uri of files.keys()) files.set(uri, randomBytes(4000));
    await saveSellerProfile(dependencies, { ...buildParty({ name: 'Dana' }), dealerNo: 'P148220' });
    const originalData = await readStoredData(dependencies);
    await launchApp(dependencies, '/settings');

    await pressButton(/^Back up and restore/);
    await pressButton('Back up now');
    await pressButton('Save or send backup');
    await pressButton('Done');
    await pressButton('Back');
    await pressButton('Delete all data');
    await fillField('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete everything');
    expect(files.size).toBe(0);
    await pressButton('Settings');
    await pressButton(/^Back up and restore/);
    offerArchive(dependencies, dependencies.sharedFiles[0].bytes);
    await pressButton('Restore from a backup');
    expectFigure('New deals', '7');
    await pressButton('Restore');

    expectScreenTitle('Backup restored');
    expect(await readStoredData(dependencies)).toEqual(originalData);
  });
});
