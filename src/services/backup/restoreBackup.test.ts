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
import { sweepDealFiles } from '../fileCleanup';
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
    const phone = await createTestDependencies([OLD_VERSION, LOCAL_DEAL]);

    const summary = await restoreBytes(phone, await buildBackup([NEW_VERSION, OTHER_DEAL]));

    expect(summary).toMatchObject({ addedCount: 1, updatedCount: 1, keptCount: 0 });
    expect(await readStoredData(phone)).toEqual(
      await readExpectedData([NEW_VERSION, OTHER_DEAL, LOCAL_DEAL]),
    );
  });

  it('keeps a stored deal that is newer', async () => {
    const phone = await createTestDependencies([NEW_VERSION]);

    await restoreBytes(phone, await buildBackup([OLD_VERSION]));

    expect(await readStoredData(phone)).toEqual(await readExpectedData([NEW_VERSION]));
  });

  it('writes nothing the second time', async () => {
    const phone = await createTestDependencies();
    const archive = await buildBackup([NEW_VERSION, OTHER_DEAL]);
    await restoreBytes(phone, archive);
    const runStatement = jest.spyOn(phone.database, 'runStatement');
    const openForWriting = jest.spyOn(phone.fileStore, 'openForWriting');

    await restoreBytes(phone, archive);

    expect(runStatement).not.toHaveBeenCalled();
    expect(openForWriting).not.toHaveBeenCalled();
  });

  it('keeps a stored seller profile', async () => {
    const oldPhone = await createTestDependencies();
    await saveSellerProfile(oldPhone, { ...buildParty({ name: 'Old Name' }), dealerNo: '' });
    const phone = await createTestDependencies();
    await saveSellerProfile(phone, { ...buildParty({ name: 'New Name' }), dealerNo: '' });

    await restoreBytes(phone, await createBackupBytes(oldPhone));

    expect(await loadSellerProfile(phone)).toMatchObject({ name: 'New Name' });
  });

  it('restores a file under a new name when its path holds other bytes', async () => {
    const phone = await createTestDependencies([OLD_VERSION]);
    const { files, getDocumentUri } = phone.fileStore;
    for (const uri of files.keys()) files.set(uri, Buffer.from('corrupt'));
    const archive = await buildBackup([{ ...OLD_VERSION, updatedAt: NEW_VERSION.updatedAt }]);

    await restoreBytes(phone, archive);

    const contents = listDealFilePaths(await loadDeal(phone, 'a')).map((path) =>
      Buffer.from(files.get(getDocumentUri(path))).toString(),
    );
    expect(contents.sort()).toEqual(listDealFilePaths(OLD_VERSION).sort());
  });

  it('counts the deals of a new phone as backed up', async () => {
    const phone = await createTestDependencies();
    const createdAt = '2026-05-01T00:00:00.000Z';
    const archive = editJsonEntry(await buildBackup([NEW_VERSION]), 'manifest.json', { createdAt });

    await restoreBytes(phone, archive);

    expect(await loadBackupStatus(phone)).toEqual({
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
    const phone = await createTestDependencies([OLD_VERSION]);
    const editedDeal = { ...OLD_VERSION, purchaseCost: 1, updatedAt: '2026-05-01T00:00:00.000Z' };
    runAfterFirstFile(phone, () => updateDeal(phone, 'a', () => editedDeal));

    await restoreBytes(phone, await buildBackup([NEW_VERSION]));

    expect(await readAllDeals(phone)).toEqual([editedDeal]);
  });

  it('does not sweep a file that awaits its row', async () => {
    const phone = await createTestDependencies();
    runAfterFirstFile(phone, () => sweepDealFiles(phone));

    await restoreBytes(phone, await buildBackup([NEW_VERSION]));

    expect(await readStoredData(phone)).toEqual(await readExpectedData([NEW_VERSION]));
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
      (phone) => restoreBytes(phone, archive),
    );

    expect(outcomes.length).toBeGreaterThan(30);
    for (const { dependencies, hasSucceeded } of outcomes) {
      expect(await readStoredData(dependencies)).toEqual(hasSucceeded ? dataAfter : dataBefore);
    }
  });

  it.each(['checking', 'copying', 'saving'] as const)(
    'changes nothing when it is canceled while %s',
    async (stage) => {
      const phone = await createTestDependencies([OLD_VERSION]);
      const archive = await buildBackup([NEW_VERSION, OTHER_DEAL]);

      const result = restoreBytes(phone, archive, createCancelingMonitor(stage));

      await expect(result).rejects.toThrow(TaskCanceledError);
      expect(await readStoredData(phone)).toEqual(await readExpectedData([OLD_VERSION]));
    },
  );

  it('reports a disk that fills up during a write, and changes nothing', async () => {
    const phone = await createTestDependencies([OLD_VERSION]);
    const { fileStore } = phone;
    jest.spyOn(fileStore, 'openForWriting').mockImplementation(async (uri) => ({
      async appendBytes(bytes) {
        fileStore.files.set(uri, bytes.slice(0, 3));
        jest.spyOn(fileStore, 'getAvailableByteCount').mockResolvedValue(0);
        throw new Error('ENOSPC');
      },
      async closeFile() {},
    }));

    const result = restoreBytes(phone, await buildBackup([NEW_VERSION]));

    await expect(result).rejects.toMatchObject({ problem: 'diskFull' });
    expect(await readStoredData(phone)).toEqual(await readExpectedData([OLD_VERSION]));
  });
});
