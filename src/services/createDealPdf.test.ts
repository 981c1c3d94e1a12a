import { createDealPdf, ensureCurrentPdf } from './createDealPdf';
import { buildCompletedDeal, buildDeal, buildSignedDeal, DEAL_ID } from '../../test/builders';
import { createTestDependencies } from '../../test/testDependencies';

describe('createDealPdf', () => {
  it('rejects an unsigned deal', async () => {
    const dependencies = await createTestDependencies([buildDeal()]);

    await expect(createDealPdf(dependencies, DEAL_ID)).rejects.toThrow(
      'no signature for the role seller',
    );
  });

  it('rejects a deal with a missing field', async () => {
    const dependencies = await createTestDependencies([buildSignedDeal({ salePrice: null })]);

    await expect(createDealPdf(dependencies, DEAL_ID)).rejects.toThrow('invalid field salePrice');
  });
});

describe('ensureCurrentPdf', () => {
  it('reuses a current PDF', async () => {
    const dependencies = await createTestDependencies([buildCompletedDeal()]);

    expect((await ensureCurrentPdf(dependencies, DEAL_ID)).deal).toEqual(buildCompletedDeal());
  });

  it('rebuilds a PDF whose file is missing', async () => {
    const deal = buildCompletedDeal();
    const dependencies = await createTestDependencies([deal]);
    const { fileStore } = dependencies;
    await fileStore.deleteFile(fileStore.getDocumentUri(deal.pdfPath));

    const { pdfUri } = await ensureCurrentPdf(dependencies, DEAL_ID);

    expect(await fileStore.hasFile(pdfUri)).toBe(true);
  });

  it('does not count a rebuild as a change of the deal', async () => {
    const outdatedDeal = buildCompletedDeal({ pdfOutdated: true });

    const { deal } = await ensureCurrentPdf(await createTestDependencies([outdatedDeal]), DEAL_ID);

    expect(deal).toMatchObject({ pdfOutdated: false, updatedAt: outdatedDeal.updatedAt });
  });

  it('does not create a first PDF, which would bypass the free tier', async () => {
    const dependencies = await createTestDependencies([buildSignedDeal()]);

    await expect(ensureCurrentPdf(dependencies, DEAL_ID)).rejects.toThrow('received signed');
  });
});
