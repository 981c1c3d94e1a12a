import { createDealFilePath, runFileUpdate, updateDeal } from './dealStorage';
import type { Dependencies } from './dependencies';
import type { PhotoKind } from '../domain/deal/dealFiles';
import { reviseDeal } from '../domain/deal/reviseDeal';
import type { Deal } from '../domain/deal/types';
import type { Size } from '../domain/geometry';

/** About 220 dpi for a Letter-size title: enough for its small print and for a signature. */
const MAX_PHOTO_EDGE_PX = 2400;

/** Returns an upright, bounded copy without EXIF, and deletes the original, which may hold GPS. */
export async function normalizePickedPhoto(
  { imageEditor, fileStore }: Dependencies,
  pickedUri: string,
): Promise<string> {
  try {
    return await imageEditor.normalizePhoto(pickedUri, MAX_PHOTO_EDGE_PX);
  } finally {
    await fileStore.deleteFile(pickedUri);
  }
}

/** Moves the normalized photo at `photoUri` into the deal, replacing any photo of that kind. */
export function saveDealPhoto(
  dependencies: Dependencies,
  dealId: string,
  photoKind: PhotoKind,
  photoUri: string,
): Promise<Deal> {
  const { fileStore } = dependencies;
  return runFileUpdate(dependencies, dealId, async () => {
    const path = createDealFilePath(dependencies, dealId, `${photoKind}-photo`, 'jpg');
    await fileStore.moveFile(photoUri, fileStore.getDocumentUri(path));
    const changes = photoKind === 'title' ? { titlePhotoPath: path } : { signaturePhotoPath: path };
    return updateDeal(dependencies, dealId, (deal) => reviseDeal(deal, changes, new Date()));
  });
}

export interface StoredPhoto {
  uri: string;
  imageSize: Size;
}

export async function loadPhoto(
  { fileStore, imageEditor }: Dependencies,
  photoPath: string,
): Promise<StoredPhoto> {
  const uri = fileStore.getDocumentUri(photoPath);
  return { uri, imageSize: await imageEditor.getImageSize(uri) };
}
