import type { CropRect, Size } from '../domain/geometry';

/** A returned URI is a new file in the cache, which the caller moves or deletes. */
export interface ImageEditor {
  getImageSize(uri: string): Promise<Size>;
  /** Re-encodes a photo as an upright JPEG without EXIF, at most `maxEdgePx` on either side. */
  normalizePhoto(uri: string, maxEdgePx: number): Promise<string>;
  /** Saves `cropRect`, in whole pixels inside the image, as a PNG scaled to `outputWidthPx`. */
  cropToPng(uri: string, cropRect: CropRect, outputWidthPx: number): Promise<string>;
}
