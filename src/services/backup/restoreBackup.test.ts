import { loadBackupStatus } from './lastBackup';
import {
  buildBackup,
  createBackupBytes,
  createCancelingMonitor,
  editJsonEntry,
  readStoredData,
  restoreBytes,
} from '../../../test/backupArchives';
import { buildCompletedDeal, buildParty } from '../../../test/builders';
import { collectFaultOutcomes, FAULT_MODES, readAllDeals } from '../../../test/faultInjection';
import { createTestDependencies } from '../../../test/testDependencies';
import { listDealFilePaths } from '../../domain/deal/dealFiles';
import { loadDeal, updateDeal } from '../dealStorage';
import { TaskCanceledError } from '../export/taskMonitor';
import { removeAllUnreferencedFiles } from '../fileCleanup';
import { loadSellerProfile, saveSellerProfile } from '../sellerProfile';

const OLD_VERSION = buildCompletedDeal({ id: 'a', updatedAt: '2026-03-01T00:00:00.000Z' });
/** Shares its signature files with `OLD_VERSION`, and replaces its PDF. */
const NEW_VERSION = {
  ...OLD_VERSION,
  updatedAt: '2026-04-01T00:00:00.000Z',
  salePrice: 400_000,
  pdfPath: 'deals/a/bill-of-sale-2.pdf',
};
const OTHER_DEAL = buildCompletedDeal({ id: 'b' });
const LOCAL_DEAL = buildCompletedDeal({ id: 'c' });

async function readExpectedData(deals) {
  return readStoredData(await createTestDependencies(deals));
}

describe('merging a backup', () => {
  it('adds a missing deal, replaces an older one with its files, and keeps the rest', async () => {
    const dependencies = await createTestDependencies([OLD_VERSION, LOCAL_DEAL]);

    const summary = await restoreBytes(dependencies, await buildBackup([NEW_VERSION, OTHER_DEAL]));

    expect(summary).toMatchObject({ addedCount: 1, updatedCount: 1, keptCount: 0 });
    expect(await readStoredData(dependencies)).toEqual(
      await readExpectedData([NEW_VERSION, OTHER_DEAL, LOCAL_DEAL]),
    );
  });

  it('keeps a stored deal that is newer', async () => {
    const dependencies = await createTestDependencies([NEW_VERSION]);

    await restoreBytes(dependencies, await buildBackup([OLD_VERSION]));

    expect(await readStoredData(dependencies)).toEqual(await readExpectedData([NEW_VERSION]));
  });

  it('writes nothing the second time', async () => {
    const dependencies = await createTestDependencies();
    const archive = await buildBackup([NEW_VERSION, OTHER_DEAL]);
    await restoreBytes(dependencies, archive);
    const runStatement = jest.spyOn(dependencies.database, 'runStatement');
    const openForWriting = jest.spyOn(dependencies.fileStore, 'openForWriting');

    await restoreBytes(dependencies, archive);

    expect(runStatement).not.toHaveBeenCalled();
    expect(openForWriting).not.toHaveBeenCalled();
  });

  it('keeps a stored seller profile', async () => {
    const sourceDependencies = await createTestDependencies();
    await saveSellerProfile(sourceDependencies, {
      ...buildParty({ name: 'Old Name' }),
      dealerNo: '',
    });
    const dependencies = await createTestDependencies();
    await saveSellerProfile(dependencies, { ...buildParty({ name: 'New Name' }), dealerNo: '' });

    await restoreBytes(dependencies, await createBackupBytes(sourceDependencies));

    expect(await loadSellerProfile(dependencies)).toMatchObject({ name: 'New Name' });
  });

  it('restores a file under a new name when its path holds other bytes', async () => {
    const dependencies = await createTestDependencies([OLD_VERSION]);
    const { files, getDocumentUri } = dependencies.fileStore;
    for (const uri of files.keys()) files.set(uri, Buffer.from('corrupt'));
    const archive = await buildBackup([{ ...OLD_VERSION, updatedAt: NEW_VERSION.updatedAt }]);

    await restoreBytes(dependencies, archive);

    const contents = listDealFilePaths(await loadDeal(dependencies, 'a')).map((path) =>
      Buffer.from(files.get(getDocumentUri(path))).toString(),
    );
    expect(contents.sort()).toEqual(listDealFilePaths(OLD_VERSION).sort());
  });

  it('counts the deals of a new phone as backed up', async () => {
    const dependencies = await createTestDependencies();
    const createdAt = '2026-05-01T00:00:00.000Z';
    const archive = editJsonEntry(await buildBackup([NEW_VERSION]), 'manifest.json', { createdAt });

    await restoreBytes(dependencies, archive);

    expect(await loadBackupStatus(dependencies)).toEqual({
      lastBackupAt: createdAt,
      dealCount: 1,
      changedCount: 0,
    });
  });
});

describe('work that runs during a restore', () => {
  /** Starts `task` once the restore has extracted its first file. */
  function runAfterFirstFile({ fileStore }, task: () => void) {
    const { moveFile } = fileStore;
    jest.spyOn(fileStore, 'moveFile').mockImplementationOnce(async (...args) => {
      await moveFile(...args);
      task();
    });
  }

  it('keeps an edit that is newer than the backup', async () => {
    const dependencies = await createTestDependencies([OLD_VERSION]);
    const editedDeal = { ...OLD_VERSION, purchaseCost: 1, updatedAt: '2026-05-01T00:00:00.000Z' };
    runAfterFirstFile(dependencies, () => updateDeal(dependencies, 'a', () => editedDeal));

    await restoreBytes(dependencies, await buildBackup([NEW_VERSION]));

    expect(await readAllDeals(dependencies)).toEqual([editedDeal]);
  });

  it('does not sweep a file that awaits its row', async () => {
    const dependencies = await createTestDependencies();
    runAfterFirstFile(dependencies, () => removeAllUnreferencedFiles(dependencies));

    await restoreBytes(dependencies, await buildBackup([NEW_VERSION]));

    expect(await readStoredData(dependencies)).toEqual(await readExpectedData([NEW_VERSION]));
  });
});

describe('an interrupted restore', () => {
  it.each(FAULT_MODES)('applies all or nothing after each %s', async (mode) => {
    const archive = await buildBackup([NEW_VERSION, OTHER_DEAL]);
    const dataBefore = await readExpectedData([OLD_VERSION, LOCAL_DEAL]);
    const dataAfter = await readExpectedData([NEW_VERSION, OTHER_DEAL, LOCAL_DEAL]);

    const outcomes = await collectFaultOutcomes(
      mode,
      () => createTestDependencies([OLD_VERSION, LOCAL_DEAL]),
      (dependencies) => restoreBytes(dependencies, archive),
    );

    expect(outcomes.length).toBeGreaterThan(30);
    for (const { dependencies, hasSucceeded } of outcomes) {
      expect(await readStoredData(dependencies)).toEqual(hasSucceeded ? dataAfter : dataBefore);
    }
  });

  it.each(['checking', 'copying', 'saving'] as const)(
    'changes nothing when it is canceled while %s',
    async (stage) => {
      const dependencies = await createTestDependencies([OLD_VERSION]);
      const archive = await buildBackup([NEW_VERSION, OTHER_DEAL]);

      const result = restoreBytes(dependencies, archive, createCancelingMonitor(stage));

      await expect(result).rejects.toThrow(TaskCanceledError);
      expect(await readStoredData(dependencies)).toEqual(await readExpectedData([OLD_VERSION]));
    },
  );

  it('reports a disk that fills up during a write, and changes nothing', async () => {
    const dependencies = await createTestDependencies([OLD_VERSION]);
    const { fileStore } = dependencies;
    jest.spyOn(fileStore, 'openForWriting').mockImplementation(async (uri) => ({
      async appendBytes(bytes) {
        fileStore.files.set(uri, bytes.slice(0, 3));
        jest.spyOn(fileStore, 'getAvailableByteCount').mockResolvedValue(0);
        throw new Error('ENOSPC');
      },
      async closeFile() {},
    }));

    const result = restoreBytes(dependencies, await buildBackup([NEW_VERSION]));

    await expect(result).rejects.toMatchObject({ problem: 'diskFull' });
    expect(await readStoredData(dependencies)).toEqual(await readExpectedData([OLD_VERSION]));
  });
});
