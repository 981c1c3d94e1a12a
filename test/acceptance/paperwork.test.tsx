import { fireEvent, screen } from '@testing-library/react-native';

import { BUYERS_GUIDE_CLAUSE } from '../../src/domain/billOfSale/clauses';
import { saveSellerProfile } from '../../src/services/sellerProfile';
import { buildCompletedDeal, buildDeal, buildParty, buildSignedDeal, DEAL_ID } from '../builders';
import {
  extractPdfText,
  getPreviewedHtml,
  scanTitlePhoto,
  signOnPad,
  submitSaleDetails,
} from '../dealFlow';
import { HONDA_TITLE_BLOCKS } from '../fakeReader';
import { fillField, pressButton, selectOption } from '../interactions';
import { renderApp } from '../renderApp';

const REVIEW_URL = `/edit/${DEAL_ID}/review`;
const SALE_URL = `/edit/${DEAL_ID}/sale`;

function buildTitleOwnedBy(ownerLines: string) {
  return HONDA_TITLE_BLOCKS.map((block) => block.replace('DANA WHITLOCK', ownerLines));
}

describe('a second seller or buyer', () => {
  it('is offered when the title names a co-owner', async () => {
    const { titleReader } = await renderApp();
    titleReader.textBlocks = buildTitleOwnedBy('DANA WHITLOCK AND\nNADIA STOLTZ');
    await scanTitlePhoto();

    await pressButton('Add as seller');

    expect(screen.getByLabelText('Second seller name')).toHaveDisplayValue('NADIA STOLTZ');
    expect(screen.getByLabelText('Second seller city')).toHaveDisplayValue('AUSTIN');
  });

  it('is printed with a signature of their own', async () => {
    const dependencies = await renderApp({ deals: [buildDeal()], initialUrl: REVIEW_URL });
    await pressButton('Add second seller');
    await fillField('Second seller name', 'Nadia Stoltz');
    await pressButton('Next');
    await pressButton('Add second buyer');
    await fillField('Second buyer name', 'Ana Peña');
    await pressButton('Next');
    for (let signatureIndex = 0; signatureIndex < 4; signatureIndex++) await signOnPad();

    await pressButton('Create PDF');

    const html = getPreviewedHtml(dependencies);
    expect(html).toContain('Nadia Stoltz');
    expect(html).toContain('Ana Peña');
    expect(html.match(/data:image\/png/g)).toHaveLength(4);
  });

  it('must sign before the PDF is created', async () => {
    await renderApp({ deals: [buildSignedDeal()], initialUrl: SALE_URL });
    await pressButton('Add second buyer');
    await fillField('Second buyer name', 'Ana Peña');
    await pressButton('Next');

    await pressButton('Create PDF');

    expect(screen.getByText(/The second buyer must sign/)).toBeOnTheScreen();
  });

  it('needs a name', async () => {
    await renderApp({ deals: [buildDeal()], initialUrl: SALE_URL });
    await pressButton('Add second buyer');

    await pressButton('Next');

    expect(screen.getByText("Enter the second buyer's name")).toBeOnTheScreen();
  });

  it('is removed together with their signature file', async () => {
    const deal = buildSignedDeal({ coBuyer: { name: 'Ana Peña' } });
    const { fileStore } = await renderApp({ deals: [deal], initialUrl: SALE_URL });
    await pressButton('Remove second buyer');

    await pressButton('Remove');

    expect(screen.queryByLabelText('Second buyer name')).toBeNull();
    expect(
      await fileStore.hasFile(fileStore.getDocumentUri(deal.signatures.coBuyer.imagePath)),
    ).toBe(false);
  });
});

describe('a business', () => {
  it('on the title needs a named person to sign for it', async () => {
    const { titleReader } = await renderApp();
    titleReader.textBlocks = buildTitleOwnedBy('TWO HERONS PLUMBING INC');
    await scanTitlePhoto();
    await pressButton('It still reads this');

    await pressButton('Next');

    expect(screen.getByLabelText('Seller business name')).toHaveDisplayValue(
      'TWO HERONS PLUMBING INC',
    );
    expect(screen.getByText('Enter the name of the person who signs')).toBeOnTheScreen();
  });

  it('with a dealer number prints it and the Buyers Guide sentence', async () => {
    const dependencies = await renderApp();
    const dealer = buildParty({ name: 'Ray Cole', businessName: 'Cole Motors', state: 'TX' });
    await saveSellerProfile(dependencies, { ...dealer, dealerNo: 'P148220' });
    await scanTitlePhoto();
    await pressButton('It still reads this');
    await pressButton('Replace with my profile');
    await pressButton('Next');
    await submitSaleDetails();
    await pressButton('Sign on screen instead');
    await signOnPad();
    await signOnPad();

    await pressButton('Create PDF');

    for (const expectedText of ['Cole Motors', 'Ray Cole', 'P148220', BUYERS_GUIDE_CLAUSE]) {
      expect(extractPdfText(getPreviewedHtml(dependencies))).toContain(expectedText);
    }
  });
});

describe('title facts', () => {
  it('come from the scan', async () => {
    await renderApp();

    await scanTitlePhoto();

    expect(screen.getByLabelText('Title number')).toHaveDisplayValue('22710440123');
  });

  it('include a brand, which the buyer sees above the pad', async () => {
    await renderApp({ deals: [buildDeal()], initialUrl: REVIEW_URL });
    await selectOption('Title brand', 'flood');
    await pressButton('Next');
    await pressButton('Next');

    await signOnPad();

    expect(screen.getByTestId('signature.buyer')).toHaveTextContent(/Branded title: Flood/);
  });
});

describe('state guidance', () => {
  it('warns of notarization before signing', async () => {
    await renderApp({ deals: [buildDeal()], initialUrl: SALE_URL });

    await selectOption('Sale state', 'AZ');

    expect(screen.getByText('The title may need a notary')).toBeOnTheScreen();
  });

  it('tells a dealer where as-is sales are limited', async () => {
    await renderApp({
      deals: [buildDeal({ dealerNo: 'P148220', saleState: 'MA' })],
      initialUrl: SALE_URL,
    });

    expect(screen.getByText('As-is sales are limited')).toBeOnTheScreen();
  });

  it('adds a notary page on request', async () => {
    const dependencies = await renderApp({ deals: [buildSignedDeal()], initialUrl: SALE_URL });
    fireEvent.press(screen.getByText('Add a notary page'));
    await pressButton('Next');

    await pressButton('Create PDF');

    expect(extractPdfText(getPreviewedHtml(dependencies))).toMatch(/notary public.*Page 2 of 2/i);
  });

  it('lists the next steps after the PDF', async () => {
    await renderApp({ deals: [buildCompletedDeal()], initialUrl: `/deals/${DEAL_ID}/pdf` });

    expect(screen.getByText('Next steps')).toBeOnTheScreen();
    expect(screen.getByText(/Confirm with your DMV/)).toBeOnTheScreen();
  });
});

it('shows every added field in Deal Detail', async () => {
  const deal = buildCompletedDeal({
    vehicle: { titleNumber: '0071844', titleState: 'OH', titleBrand: 'rebuilt' },
    seller: { businessName: 'Whitlock Motors' },
    coSeller: { name: 'Nadia Stoltz' },
    coBuyer: { name: 'Ana Peña' },
    dealerNo: 'P148220',
    hasNotaryPage: true,
  });

  await renderApp({ deals: [deal], initialUrl: `/deals/${DEAL_ID}` });

  for (const expectedText of [
    '0071844',
    'Ohio',
    'Rebuilt',
    'Whitlock Motors',
    'Nadia Stoltz',
    'Ana Peña',
    'P148220',
    'Notary page',
  ]) {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
});
