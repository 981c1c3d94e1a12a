import * as fc from 'fast-check';
import { randomBytes } from 'node:crypto';

import {
  createBackupBytes,
  editArchive,
  readStoredData,
  restoreBytes,
} from '../../../test/backupArchives';
import { buildCompletedDeal, buildDeal, DEAL_ID } from '../../../test/builders';
import { createTestDependencies, type TestDependencies } from '../../../test/testDependencies';
import { createDeal } from '../../domain/deal/createDeal';
import { createDealForm } from '../../domain/form/formConversion';
import { setFieldValues } from '../../domain/form/formEdits';
import { ensureCurrentPdf } from '../createDealPdf';
import { CHUNK_BYTES } from '../export/fileStreams';
import { saveDealForm } from '../saveDealForm';

const PHOTO_PATH = `deals/${DEAL_ID}/title-photo.jpg`;
/** Data descriptor, local header, directory header, and the three kinds of end record. */
const ZIP_SIGNATURES = ['504b0708', '504b0304', '504b0102', '504b0606', '504b0607', '504b0506'];

async function createDependenciesWithPhoto(photoBytes: Uint8Array): Promise<TestDependencies> {
  const dependencies = await createTestDependencies([buildDeal({ titlePhotoPath: PHOTO_PATH })]);
  await dependencies.fileStore.writeFile(
    dependencies.fileStore.getDocumentUri(PHOTO_PATH),
    photoBytes,
  );
  return dependencies;
}

async function restoreIntoEmptyApp(archive: Uint8Array): Promise<TestDependencies> {
  const targetDependencies = await createTestDependencies();
  await restoreBytes(targetDependencies, archive);
  return targetDependencies;
}

async function expectRoundTrip(dependencies: TestDependencies): Promise<void> {
  const targetDependencies = await restoreIntoEmptyApp(await createBackupBytes(dependencies));
  expect(await readStoredData(targetDependencies)).toEqual(await readStoredData(dependencies));
}

describe('a backup restored on a new phone', () => {
  it('keeps a photo that contains every ZIP signature', async () => {
    const hex = ZIP_SIGNATURES.map((signature) => signature + '00'.repeat(60)).join('');

    await expectRoundTrip(await createDependenciesWithPhoto(Buffer.from(hex, 'hex')));
  });

  it.each([0, CHUNK_BYTES, 2 * CHUNK_BYTES + 1])('keeps a photo of %i bytes', async (byteCount) => {
    await expectRoundTrip(await createDependenciesWithPhoto(randomBytes(byteCount)));
  });

  it('keeps an empty draft', async () => {
    await expectRoundTrip(await createTestDependencies([createDeal(DEAL_ID, new Date())]));
  });

  it('keeps over-long notes whose characters span chunks', async () => {
    const deal = buildDeal({ notes: '€'.repeat(CHUNK_BYTES) });

    await expectRoundTrip(await createTestDependencies([deal]));
  });

  it('keeps a draft with any typed text', async () => {
    const text = fc.string({ unit: 'binary', maxLength: 120, size: 'max' });
    const fieldNames = ['vin', 'year', 'make', 'odometer', 'salePrice', 'notes', 'buyer.zip'];
    const typedValues = fc.record(Object.fromEntries(fieldNames.map((name) => [name, text])));

    await fc.assert(
      fc.asyncProperty(typedValues, async (values) => {
        const dependencies = await createTestDependencies();
        await saveDealForm(
          dependencies,
          DEAL_ID,
          setFieldValues(createDealForm(buildDeal()), values),
        );
        await expectRoundTrip(dependencies);
      }),
      { numRuns: 30 },
    );
  });

  it('keeps a completed deal whose PDF file was missing, and rebuilds it on demand', async () => {
    const deal = buildCompletedDeal();
    const dependencies = await createTestDependencies([deal]);
    await dependencies.fileStore.deleteFile(dependencies.fileStore.getDocumentUri(deal.pdfPath));
    const targetDependencies = await restoreIntoEmptyApp(await createBackupBytes(dependencies));

    const { pdfUri } = await ensureCurrentPdf(targetDependencies, DEAL_ID);

    expect(Buffer.from(await targetDependencies.fileStore.readBytes(pdfUri)).toString()).toContain(
      '$3,850',
    );
  });

  it('is the same after it was extracted and zipped again with compression', async () => {
    const dependencies = await createDependenciesWithPhoto(
      Buffer.from(randomBytes(200_000).toString('hex')),
    );
    const archive = editArchive(await createBackupBytes(dependencies), (entries) => {
      entries['.DS_Store'] = new Uint8Array(8);
    });

    const targetDependencies = await restoreIntoEmptyApp(archive);

    expect(await readStoredData(targetDependencies)).toEqual(await readStoredData(dependencies));
  });
});
