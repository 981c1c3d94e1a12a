import { strFromU8, unzipSync } from 'fflate';

import { createBackup } from './createBackup';
import { loadBackupStatus, shareBackup } from './lastBackup';
import { createBackupBytes, createCancelingMonitor } from '../../../test/backupArchives';
import { buildCompletedDeal, buildDeal } from '../../../test/builders';
import { CACHE_URI } from '../../../test/memoryFileStore';
import { createTestDependencies, type TestDependencies } from '../../../test/testDependencies';
import { MAX_ENTRY_BYTES } from '../../domain/backup/backupFormat';
import { deleteAllData } from '../deleteData';
import { createTaskMonitor, TaskCanceledError } from '../export/taskMonitor';

function listCacheFiles({ fileStore }: TestDependencies): string[] {
  return [...fileStore.files.keys()].filter((uri) => uri.startsWith(CACHE_URI));
}

describe('createBackup', () => {
  it('writes a manifest, and a directory for each deal', async () => {
    const dependencies = await createTestDependencies([buildCompletedDeal({ id: 'a' })]);

    const entries = unzipSync(await createBackupBytes(dependencies));

    expect(Object.keys(entries).sort()).toEqual([
      'deals/a/bill-of-sale.pdf',
      'deals/a/deal.json',
      'deals/a/signature-buyer.png',
      'deals/a/signature-seller.png',
      'manifest.json',
    ]);
  });

  it('puts no entitlement or usage counter in the manifest', async () => {
    const dependencies = await createTestDependencies([buildCompletedDeal({ id: 'a' })]);

    const entries = unzipSync(await createBackupBytes(dependencies));

    expect(JSON.parse(strFromU8(entries['manifest.json']))).toEqual({
      format: 'signover-backup',
      formatVersion: 1,
      createdAt: expect.any(String),
      profile: null,
      dealIds: ['a'],
      missingPaths: [],
    });
  });

  it('deletes the partial file when it is canceled', async () => {
    const dependencies = await createTestDependencies([
      buildDeal({ id: 'a' }),
      buildDeal({ id: 'b' }),
    ]);

    const result = createBackup(dependencies, createCancelingMonitor('copying'));

    await expect(result).rejects.toThrow(TaskCanceledError);
    expect(listCacheFiles(dependencies)).toEqual([]);
  });

  it('fails instead of returning a file that a restore would refuse', async () => {
    const dependencies = await createTestDependencies([buildDeal({ updatedAt: 'yesterday' })]);

    await expect(createBackupBytes(dependencies)).rejects.toMatchObject({ problem: 'damaged' });
    expect(listCacheFiles(dependencies)).toEqual([]);
  });

  it('refuses a file past the size limit before writing', async () => {
    const deal = buildCompletedDeal();
    const dependencies = await createTestDependencies([deal]);
    const { fileStore } = dependencies;
    fileStore.files.set(
      fileStore.getDocumentUri(deal.pdfPath),
      new Uint8Array(MAX_ENTRY_BYTES + 1),
    );
    const openForWriting = jest.spyOn(fileStore, 'openForWriting');

    await expect(createBackupBytes(dependencies)).rejects.toMatchObject({ problem: 'tooLarge' });
    expect(openForWriting).not.toHaveBeenCalled();
  });

  it('refuses a full disk before writing', async () => {
    const dependencies = await createTestDependencies([buildCompletedDeal()]);
    jest.spyOn(dependencies.fileStore, 'getAvailableByteCount').mockResolvedValue(1_000_000);
    const openForWriting = jest.spyOn(dependencies.fileStore, 'openForWriting');

    await expect(createBackupBytes(dependencies)).rejects.toMatchObject({ problem: 'diskFull' });
    expect(openForWriting).not.toHaveBeenCalled();
  });
});

describe('the date of the last backup', () => {
  it('is not recorded when the share sheet fails', async () => {
    const dependencies = await createTestDependencies([buildDeal()]);
    const file = await createBackup(dependencies, createTaskMonitor());
    jest.spyOn(dependencies.shareSheet, 'shareFile').mockRejectedValue(new Error('Share failed'));

    await expect(shareBackup(dependencies, file)).rejects.toThrow('Share failed');

    expect(await loadBackupStatus(dependencies)).toMatchObject({
      lastBackupAt: null,
      changedCount: 1,
    });
  });

  it('is deleted with all data', async () => {
    const dependencies = await createTestDependencies([buildDeal()]);
    await shareBackup(dependencies, await createBackup(dependencies, createTaskMonitor()));

    await deleteAllData(dependencies);

    expect(await loadBackupStatus(dependencies)).toMatchObject({ lastBackupAt: null });
  });
});
