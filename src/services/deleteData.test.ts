import { getPdfAllowance, recordFirstPdf } from './billing/pdfAllowance';
import { cleanUpStorage, deleteAllData, deleteDeal } from './deleteData';
import { loadSellerProfile, saveSellerProfile } from './sellerProfile';
import { buildCompletedDeal, buildParty, DEAL_ID } from '../../test/builders';
import { createTestDependencies } from '../../test/testDependencies';

describe.each([
  ['deleteDeal', (dependencies) => deleteDeal(dependencies, DEAL_ID)],
  ['deleteAllData', deleteAllData],
])('%s', (_name, runDeletion) => {
  it("leaves no file, not even in the libraries' caches", async () => {
    const dependencies = await createTestDependencies([buildCompletedDeal()]);
    const { fileStore } = dependencies;
    for (const path of [
      'Print/a.pdf',
      'ImagePicker/b.jpg',
      'ImageManipulator/c.png',
      'Shared/d/e.csv',
    ]) {
      await fileStore.writeFile(fileStore.getCacheUri(path), 'personal data');
    }

    await runDeletion(dependencies);

    expect([...fileStore.files.keys()]).toEqual([]);
  });

  it('leaves no text of the deal in the database file', async () => {
    const dependencies = await createTestDependencies([buildCompletedDeal()]);

    await runDeletion(dependencies);

    expect(Buffer.from(dependencies.database.exportFile()).toString('latin1')).not.toMatch(
      /marcus|1HGCM/i,
    );
  });

  it('truncates the write-ahead log after the commit', async () => {
    const dependencies = await createTestDependencies([buildCompletedDeal()]);
    const executeScript = jest.spyOn(dependencies.database, 'executeScript');

    await runDeletion(dependencies);

    expect(executeScript).toHaveBeenLastCalledWith('PRAGMA wal_checkpoint(TRUNCATE)');
  });
});

it('deleteAllData removes the seller profile', async () => {
  const dependencies = await createTestDependencies();
  await saveSellerProfile(dependencies, { ...buildParty({ name: 'Dana' }), dealerNo: '' });

  await deleteAllData(dependencies);

  expect(await loadSellerProfile(dependencies)).toBeNull();
});

it('deleteAllData keeps the free PDF counter', async () => {
  const dependencies = await createTestDependencies();
  await recordFirstPdf(dependencies);

  await deleteAllData(dependencies);

  expect(await getPdfAllowance(dependencies)).toMatchObject({ freePdfsLeft: 2 });
});

it('cleanUpStorage removes no deal file when the database cannot be read', async () => {
  const dependencies = await createTestDependencies([buildCompletedDeal()]);
  jest.spyOn(dependencies.database, 'selectRows').mockRejectedValue(new Error('I/O error'));

  await expect(cleanUpStorage(dependencies)).rejects.toThrow('I/O error');

  expect(dependencies.fileStore.files.size).toBe(3);
});
