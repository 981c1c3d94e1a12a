import { normalizePickedPhoto, saveDealPhoto } from './dealPhotos';
import { findDeal } from './dealStorage';
import type { Dependencies } from './dependencies';
import { saveDealForm } from './saveDealForm';
import { scanTitle } from './scanTitle';
import type { PhotoPickResult } from '../adapters/photoPicker';
import { createDeal } from '../domain/deal/createDeal';
import type { PhotoKind } from '../domain/deal/dealFiles';
import { createDealForm } from '../domain/form/formConversion';
import { applyTitleScan } from '../domain/form/scanEdits';

const PHOTO_REQUEST_KEY = 'photoRequest';

export type PhotoSource = 'camera' | 'library';

export interface PhotoRequest {
  dealId: string;
  photoKind: PhotoKind;
}

/** Stores `request` while the picker is open, because Android may destroy the activity meanwhile. */
export async function pickPhoto(
  { keyValueStore, photoPicker }: Dependencies,
  source: PhotoSource,
  request: PhotoRequest,
): Promise<PhotoPickResult> {
  await keyValueStore.setItem(PHOTO_REQUEST_KEY, JSON.stringify(request));
  try {
    return await (source === 'camera' ? photoPicker.takePhoto() : photoPicker.choosePhoto());
  } finally {
    await keyValueStore.removeItem(PHOTO_REQUEST_KEY);
  }
}

async function saveScannedDraft(
  dependencies: Dependencies,
  dealId: string,
  photoUri: string,
): Promise<void> {
  const form = createDealForm(
    (await findDeal(dependencies, dealId)) ?? createDeal(dealId, new Date()),
  );
  const scan = await scanTitle(dependencies, photoUri);
  await saveDealForm(
    dependencies,
    dealId,
    scan.kind === 'read' ? applyTitleScan(form, scan.analysis) : form,
  );
}

/** Completes a `pickPhoto` that Android interrupted. Returns null when there was none. */
export async function recoverPendingPhoto(
  dependencies: Dependencies,
): Promise<PhotoRequest | null> {
  const { keyValueStore, photoPicker } = dependencies;
  const requestJson = await keyValueStore.getItem(PHOTO_REQUEST_KEY);
  if (requestJson === null) return null;
  await keyValueStore.removeItem(PHOTO_REQUEST_KEY);
  const pickedUri = await photoPicker.getPendingPhotoUri();
  if (pickedUri === null) return null;

  const request: PhotoRequest = JSON.parse(requestJson);
  const photoUri = await normalizePickedPhoto(dependencies, pickedUri);
  if (request.photoKind === 'title') await saveScannedDraft(dependencies, request.dealId, photoUri);
  await saveDealPhoto(dependencies, request.dealId, request.photoKind, photoUri);
  return request;
}
