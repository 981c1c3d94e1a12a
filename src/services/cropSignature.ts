import type { StoredPhoto } from './dealPhotos';
import type { Dependencies } from './dependencies';
import type { SignatureImage } from './saveSignature';
import type { CropRect } from '../domain/geometry';
import { cleanSignatureCrop } from '../domain/signature/cleanSignatureCrop';
import { clampCropRect, getCropOutputWidth, isCropLargeEnough } from '../domain/signature/cropRect';

export type SignatureCropResult =
  { kind: 'cropped'; image: SignatureImage } | { kind: 'tooSmall' } | { kind: 'noInk' };

/** Cuts `requestedRect` out of a stored photo, and reduces it to dark ink on white. */
export async function cropSignature(
  { imageEditor, fileStore }: Dependencies,
  photo: StoredPhoto,
  requestedRect: CropRect,
): Promise<SignatureCropResult> {
  const cropRect = clampCropRect(requestedRect, photo.imageSize);
  if (!isCropLargeEnough(cropRect)) return { kind: 'tooSmall' };

  const cropUri = await imageEditor.cropToPng(photo.uri, cropRect, getCropOutputWidth(cropRect));
  const cropBytes = await fileStore.readBytes(cropUri);
  await fileStore.deleteFile(cropUri);

  const pngBytes = cleanSignatureCrop(cropBytes);
  if (!pngBytes) return { kind: 'noInk' };
  return { kind: 'cropped', image: { source: 'title_crop', pngBytes, cropRect } };
}
