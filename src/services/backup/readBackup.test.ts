import { strToU8, zipSync } from 'fflate';

import {
  buildBackup,
  editArchive,
  editJsonEntry,
  readStoredData,
  restoreBytes,
} from '../../../test/backupArchives';
import { buildCompletedDeal, buildDeal } from '../../../test/builders';
import { createTestDependencies } from '../../../test/testDependencies';
import { BackupError, type BackupProblem } from '../../domain/backup/backupError';
import { MAX_DEAL_COUNT, MAX_ENTRY_BYTES } from '../../domain/backup/backupFormat';
import { deleteAllData } from '../deleteData';

const PHOTO_PATH = 'deals/a/title-photo.jpg';
const DEAL = buildDeal({ id: 'a', titlePhotoPath: PHOTO_PATH });
const UNCOMPRESSED_SIZE_OFFSET = 24;

type ArchiveEdit = (archive: Uint8Array) => Uint8Array;

function editManifest(changes: object): ArchiveEdit {
  return (archive) => editJsonEntry(archive, 'manifest.json', changes);
}

function editDeal(changes: object): ArchiveEdit {
  return (archive) => editJsonEntry(archive, 'deals/a/deal.json', changes);
}

function setEntry(path: string, byteCount = 1): ArchiveEdit {
  return (archive) =>
    editArchive(archive, (entries) => (entries[path] = new Uint8Array(byteCount)));
}

function removeEntry(path: string): ArchiveEdit {
  return (archive) => editArchive(archive, (entries) => delete entries[path]);
}

function understatePhotoSize(archive: Uint8Array): Uint8Array {
  const bytes = Buffer.from(setEntry(PHOTO_PATH, 1_000_000)(archive));
  const photoHeaderOffset = bytes.lastIndexOf('PK\x01\x02');
  bytes.writeUInt32LE(10, photoHeaderOffset + UNCOMPRESSED_SIZE_OFFSET);
  return bytes;
}

const TOO_MANY_IDS = Array.from({ length: MAX_DEAL_COUNT + 1 }, (_, index) => String(index));

const REFUSALS: [description: string, problem: BackupProblem, edit: ArchiveEdit][] = [
  ['a file that is not a ZIP', 'notBackup', () => strToU8('%PDF-1.7')],
  ['an empty ZIP', 'notBackup', () => zipSync({})],
  ['a ZIP without a manifest', 'notBackup', removeEntry('manifest.json')],
  ["another app's manifest", 'notBackup', editManifest({ format: 'other' })],
  ['a newer format', 'newerVersion', editManifest({ formatVersion: 2, dealIds: undefined })],
  ['an empty file', 'damaged', () => new Uint8Array()],
  ['half of a file', 'damaged', (archive) => archive.slice(0, archive.length / 2)],
  ['a file without its last byte', 'damaged', (archive) => archive.slice(0, -1)],
  ['a missing deal', 'damaged', removeEntry('deals/a/deal.json')],
  ['a missing photo', 'damaged', removeEntry(PHOTO_PATH)],
  ['a deal that is not JSON', 'damaged', setEntry('deals/a/deal.json')],
  ['a deal listed twice', 'damaged', editManifest({ dealIds: ['a', 'a'] })],
  ['a deal id that is a path', 'damaged', editManifest({ dealIds: ['../a'] })],
  ["a deal under another's id", 'damaged', editDeal({ id: 'b' })],
  ['an unknown status', 'damaged', editDeal({ status: 'sold' })],
  ['an impossible date', 'damaged', editDeal({ saleDate: '2026-13-45' })],
  ['a key that is no column', 'damaged', editDeal({ 'notes) --': '' })],
  ['an entry larger than it declares', 'damaged', understatePhotoSize],
  ['an entry in a parent directory', 'unsafePath', setEntry('deals/../../photo.jpg')],
  ['an entry with an absolute path', 'unsafePath', setEntry('/photo.jpg')],
  ['an entry with a backslash', 'unsafePath', setEntry('..\\photo.jpg')],
  ["a path into another deal's directory", 'unsafePath', editDeal({ pdfPath: 'deals/b/x.pdf' })],
  ['a path through a parent', 'unsafePath', editDeal({ pdfPath: 'deals/a/../b/x.pdf' })],
  ['a percent-encoded path', 'unsafePath', editDeal({ pdfPath: 'deals/a/%2e%2e%2fx.pdf' })],
  ['an entry past the size limit', 'tooLarge', setEntry(PHOTO_PATH, MAX_ENTRY_BYTES + 1)],
  ['too many deals', 'tooLarge', editManifest({ dealIds: TOO_MANY_IDS })],
];

describe('validating a backup', () => {
  it.each(REFUSALS)('refuses %s as %s, and changes nothing', async (_, problem, edit) => {
    const dependencies = await createTestDependencies([buildCompletedDeal({ id: 'b' })]);
    const dataBefore = await readStoredData(dependencies);

    const result = restoreBytes(dependencies, edit(await buildBackup([DEAL])));

    await expect(result).rejects.toMatchObject({ problem });
    expect(await readStoredData(dependencies)).toEqual(dataBefore);
  });

  it('either refuses a file with any one byte altered, or restores the original data', async () => {
    const archive = await buildBackup([DEAL]);
    const originalData = await readStoredData(await createTestDependencies([DEAL]));
    const dependencies = await createTestDependencies();

    for (let offset = 0; offset < archive.length; offset++) {
      const alteredArchive = archive.slice();
      alteredArchive[offset] ^= 0x08;
      const [result] = await Promise.allSettled([restoreBytes(dependencies, alteredArchive)]);

      if (result.status === 'rejected') expect(result.reason).toBeInstanceOf(BackupError);
      else expect(await readStoredData(dependencies)).toEqual(originalData);
      await deleteAllData(dependencies);
    }
  });
});
