import { loadDeal } from './dealStorage';
import { saveDealForm } from './saveDealForm';
import { saveSignature } from './saveSignature';
import { buildCompletedDeal, buildDeal, buildForm, DEAL_ID } from '../../test/builders';
import { DRAWN_SIGNATURE } from '../../test/signatureImages';
import { createTestDependencies } from '../../test/testDependencies';

it('rejects an invalid form for a completed deal', async () => {
  const dependencies = await createTestDependencies([buildCompletedDeal()]);

  const saving = saveDealForm(dependencies, DEAL_ID, buildForm({ 'buyer.name': '' }));

  await expect(saving).rejects.toThrow('invalid field buyer.name');
});

it('keeps a signature that is saved at the same time', async () => {
  const dependencies = await createTestDependencies([buildDeal()]);
  const { fileStore } = dependencies;

  await Promise.all([
    saveSignature(dependencies, DEAL_ID, 'seller', DRAWN_SIGNATURE),
    saveDealForm(dependencies, DEAL_ID, buildForm({ notes: 'Two keys' })),
  ]);

  const { notes, signatures } = await loadDeal(dependencies, DEAL_ID);
  expect(notes).toBe('Two keys');
  expect(await fileStore.hasFile(fileStore.getDocumentUri(signatures.seller.imagePath))).toBe(true);
});
