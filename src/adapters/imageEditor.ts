import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type SaveOptions,
} from 'expo-image-manipulator';

import type { CropRect, Size } from '../domain/geometry';

/** A returned URI is a new file in the cache, which the caller moves or deletes. */
export interface ImageEditor {
  getImageSize(uri: string): Promise<Size>;
  /** Re-encodes a photo as an upright JPEG without EXIF, at most `maxEdgePx` on either side. */
  normalizePhoto(uri: string, maxEdgePx: number): Promise<string>;
  /** Saves `cropRect`, in whole pixels inside the image, as a PNG scaled to `outputWidthPx`. */
  cropToPng(uri: string, cropRect: CropRect, outputWidthPx: number): Promise<string>;
}

const JPEG_QUALITY = 0.85;

/** Releases the decoded bitmap after `task`, since a photo holds tens of megabytes. */
async function runWithImage<Result>(
  uri: string,
  task: (context: ImageManipulatorContext) => Promise<Result>,
): Promise<Result> {
  const context = ImageManipulator.manipulate(uri);
  try {
    return await task(context);
  } finally {
    context.release();
  }
}

async function measureImage(context: ImageManipulatorContext): Promise<Size> {
  const image = await context.renderAsync();
  const size = { width: image.width, height: image.height };
  image.release();
  return size;
}

async function saveImage(context: ImageManipulatorContext, options: SaveOptions): Promise<string> {
  const image = await context.renderAsync();
  try {
    const { uri } = await image.saveAsync(options);
    return uri;
  } finally {
    image.release();
  }
}

export const deviceImageEditor: ImageEditor = {
  getImageSize: (uri) => runWithImage(uri, measureImage),

  // Loading applies the EXIF orientation, and saving writes only pixels.
  normalizePhoto: (uri, maxEdgePx) =>
    runWithImage(uri, async (context) => {
      const { width, height } = await measureImage(context);
      if (Math.max(width, height) > maxEdgePx) {
        context.resize(width > height ? { width: maxEdgePx } : { height: maxEdgePx });
      }
      return saveImage(context, { format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    }),

  cropToPng: (uri, { x, y, w, h }, outputWidthPx) =>
    runWithImage(uri, (context) => {
      context.crop({ originX: x, originY: y, width: w, height: h });
      context.resize({ width: outputWidthPx });
      return saveImage(context, { format: SaveFormat.PNG });
    }),
};
