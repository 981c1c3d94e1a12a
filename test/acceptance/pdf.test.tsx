import { fireEvent, screen } from '@testing-library/react-native';

import { buildCompletedDeal, buildDeal, buildSignedDeal, DEAL_ID } from '../builders';
import { completeDeal, extractPdfText, getPreviewedHtml, signOnPad } from '../dealFlow';
import { readAllDeals } from '../faultInjection';
import {
  advanceTime,
  delayMethod,
  expectScreenTitle,
  fillField,
  pressButton,
} from '../interactions';
import { renderApp } from '../renderApp';

const SIGNATURES_URL = `/edit/${DEAL_ID}/signatures`;
const PREVIEW_URL = `/deals/${DEAL_ID}/pdf`;

describe('Create PDF', () => {
  it('check 6: offline, the preview has the details, disclosures and both signatures', async () => {
    const dependencies = await renderApp();
    dependencies.billing.setOutcome('unreachable');

    await completeDeal();

    const html = getPreviewedHtml(dependencies);
    for (const expectedText of [
      '1HGCM82633A004352',
      'Honda',
      'Accord',
      'DANA WHITLOCK',
      'Marcus Bell',
      '$3,850.00',
      'Federal law',
      '148,220',
      'WITH ALL FAULTS',
    ]) {
      expect(extractPdfText(html)).toContain(expectedText);
    }
    expect(html.match(/data:image\/png;base64,iVBOR/g)).toHaveLength(2);
  });

  it('is blocked by a missing signature', async () => {
    await renderApp({ deals: [buildDeal()], initialUrl: SIGNATURES_URL });
    await signOnPad();

    await pressButton('Create PDF');

    expect(screen.getByText('The buyer must sign and confirm it below first')).toBeOnTheScreen();
  });

  it('asks before it prints a signature that predates a change', async () => {
    const deal = { ...buildSignedDeal(), salePrice: 370_000 };
    const dependencies = await renderApp({ deals: [deal], initialUrl: SIGNATURES_URL });

    await pressButton('Create PDF');
    expect(await readAllDeals(dependencies)).toEqual([deal]);

    await pressButton('Create PDF anyway');
    expect(getPreviewedHtml(dependencies)).toContain('Sale price was $3,850.00 when signed');
  });

  it('stops autosaving when the deal completes after the user went back', async () => {
    const dependencies = await renderApp({
      deals: [buildSignedDeal()],
      initialUrl: SIGNATURES_URL,
    });
    delayMethod(dependencies.pdfPrinter, 'renderPdf', 2000);
    await pressButton('Create PDF');
    await pressButton('Back');
    await advanceTime(2000);

    await fillField('Price', '2');

    expect(await readAllDeals(dependencies)).toMatchObject([
      { status: 'completed', salePrice: 385_000 },
    ]);
  });

  it('opens the screen of the first missing field', async () => {
    const deal = buildSignedDeal({ vehicle: { model: '' }, salePrice: null });
    await renderApp({ deals: [deal], initialUrl: SIGNATURES_URL });

    await pressButton('Create PDF');

    expect(screen.getByText('Enter the model')).toBeOnTheScreen();
  });

  it('shows a toast and keeps the signed deal when rendering fails', async () => {
    const dependencies = await renderApp({
      deals: [buildSignedDeal()],
      initialUrl: SIGNATURES_URL,
    });
    jest.spyOn(dependencies.pdfPrinter, 'renderPdf').mockRejectedValue(new Error('Disk full'));

    await pressButton('Create PDF');

    expect(screen.getByText(/Couldn't create the PDF/)).toBeOnTheScreen();
    expect(await readAllDeals(dependencies)).toEqual([buildSignedDeal()]);
  });
});

describe('PDF Preview', () => {
  it('check 7: Share opens the share sheet with the PDF under a readable name', async () => {
    const dependencies = await renderApp();
    await completeDeal();

    await pressButton('Share');

    expect(dependencies.sharedFiles).toMatchObject([
      {
        fileName: 'Bill-of-Sale-2003-Honda-Accord-004352.pdf',
        fileType: 'pdf',
        text: getPreviewedHtml(dependencies),
      },
    ]);
  });

  it('prints once for a double tap', async () => {
    const { printedUris } = await renderApp({
      deals: [buildCompletedDeal()],
      initialUrl: PREVIEW_URL,
    });

    fireEvent.press(screen.getByRole('button', { name: 'Print' }));
    await pressButton('Print');

    expect(printedUris).toHaveLength(1);
  });

  it('reopens the form and marks the PDF outdated on Edit', async () => {
    const dependencies = await renderApp({
      deals: [buildCompletedDeal()],
      initialUrl: PREVIEW_URL,
    });

    await pressButton('Edit');

    expectScreenTitle('Review fields');
    expect(await readAllDeals(dependencies)).toMatchObject([
      { status: 'completed', pdfOutdated: true },
    ]);
  });

  it('states no change when Edit changed no value', async () => {
    const dependencies = await renderApp({
      deals: [buildCompletedDeal()],
      initialUrl: PREVIEW_URL,
    });
    await pressButton('Edit');
    await pressButton('Next');
    await pressButton('Next');

    await pressButton('Create PDF');

    expect(getPreviewedHtml(dependencies)).toContain('Marcus Bell');
    expect(getPreviewedHtml(dependencies)).not.toContain('when signed');
  });

  it('goes Home on Done, where the deal is listed as completed', async () => {
    await renderApp();
    await completeDeal();

    await pressButton('Done');

    const name = /^2003 Honda Accord, Marcus Bell, \$3,850, .*, Completed$/;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });
});
