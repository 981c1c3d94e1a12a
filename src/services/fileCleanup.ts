import type { Dependencies } from './dependencies';
import { SHARED_FILES_DIRECTORY } from './sharedFiles';
import { readDeals } from '../db/dealRepository';
import { DEALS_DIRECTORY, getDealDirectory, listDealFilePaths } from '../domain/deal/dealFiles';

/** The others are written by `PdfPrinter`, `PhotoPicker`, `ImageEditor` and `FilePicker`. */
const TEMPORARY_DIRECTORIES = [
  SHARED_FILES_DIRECTORY,
  'Print',
  'ImagePicker',
  'ImageManipulator',
  'FilePicker',
];

/** Listing a directory blocks the JavaScript thread, so one batch stays within a frame. */
const DIRECTORY_BATCH_SIZE = 10;

export async function removeTemporaryFiles({ fileStore }: Dependencies): Promise<void> {
  for (const directory of TEMPORARY_DIRECTORIES) {
    await fileStore.deleteDirectory(fileStore.getCacheUri(directory));
  }
}

/** Removes the files of `dealIds` that no row references. The caller holds `fileMutex`. */
export async function removeUnreferencedFiles(
  { databaseQueue, fileStore }: Dependencies,
  dealIds: string[],
): Promise<void> {
  const deals = await databaseQueue.runExclusive((database) => readDeals(database, dealIds));
  const storedDealIds = new Set(deals.map((deal) => deal.id));
  const referencedPaths = new Set(deals.flatMap(listDealFilePaths));

  for (const dealId of dealIds) {
    const directory = getDealDirectory(dealId);
    if (!storedDealIds.has(dealId)) {
      await fileStore.deleteDirectory(fileStore.getDocumentUri(directory));
      continue;
    }
    for (const { name } of await fileStore.listDirectory(fileStore.getDocumentUri(directory))) {
      const path = `${directory}/${name}`;
      if (!referencedPaths.has(path)) await fileStore.deleteFile(fileStore.getDocumentUri(path));
    }
  }
}

/** Removes what interrupted writes and deletions left under `deals/`. */
export async function removeAllUnreferencedFiles(dependencies: Dependencies): Promise<void> {
  const { fileStore, fileMutex } = dependencies;
  const entries = await fileStore.listDirectory(fileStore.getDocumentUri(DEALS_DIRECTORY));
  const dealIds = entries.filter((entry) => entry.isDirectory).map((entry) => entry.name);
  for (let index = 0; index < dealIds.length; index += DIRECTORY_BATCH_SIZE) {
    const batch = dealIds.slice(index, index + DIRECTORY_BATCH_SIZE);
    await fileMutex.runExclusive(() => removeUnreferencedFiles(dependencies, batch));
  }
}
