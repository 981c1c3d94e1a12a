import path from 'node:path';
import sharp from 'sharp';

import { cleanSignatureCrop } from './cleanSignatureCrop';
import { getCropOutputWidth } from './cropRect';
import photos from '../../../dev/samples/titles/photos.json';
import type { CropRect } from '../geometry';

const PHOTO_DIRECTORY = path.join(__dirname, '../../../dev/samples/titles');

async function cleanPhotoCrop(fileName: string, cropRect: CropRect) {
  const pngBytes = await sharp(path.join(PHOTO_DIRECTORY, fileName))
    .autoOrient()
    .extract({ left: cropRect.x, top: cropRect.y, width: cropRect.w, height: cropRect.h })
    .resize(getCropOutputWidth(cropRect))
    .png()
    .toBuffer();
  return cleanSignatureCrop(pngBytes);
}

/** Returns the cleaned crop's gray levels, and its size in pixels of the photo. */
async function measureSignature(fileName: string, cropRect: CropRect) {
  const pngBytes = await cleanPhotoCrop(fileName, cropRect);
  if (!pngBytes) throw new Error(`cleanSignatureCrop returned null for ${fileName}`);
  const { data, info } = await sharp(pngBytes)
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const scale = getCropOutputWidth(cropRect) / cropRect.w;
  return { levels: data, width: info.width / scale, height: info.height / scale };
}

describe.each(photos)('$file', ({ file, signatureRect }) => {
  it('has a pure white background without the security pattern', async () => {
    const { levels } = await measureSignature(file, signatureRect);

    expect(levels.filter((level) => level === 255).length / levels.length).toBeGreaterThan(0.8);
  });

  it('has dark ink', async () => {
    const { levels } = await measureSignature(file, signatureRect);

    expect(levels.filter((level) => level < 64).length / levels.length).toBeGreaterThan(0.03);
  });

  it('gives a signature of the same size from a loose box', async () => {
    const { x, y, w, h } = signatureRect;
    const expected = await measureSignature(file, signatureRect);

    const actual = await measureSignature(file, { x: x - 90, y: y - 50, w: w + 150, h: h + 80 });

    expect(Math.abs(actual.width - expected.width)).toBeLessThan(15);
    expect(Math.abs(actual.height - expected.height)).toBeLessThan(15);
  });
});

it.each([
  ['honda-accord-clear.jpg', { x: 480, y: 730, w: 420, h: 100 }],
  ['california-clear.jpg', { x: 900, y: 880, w: 300, h: 80 }],
  ['texas-typical.jpg', { x: 650, y: 1400, w: 400, h: 60 }],
  ['pennsylvania-typical.jpg', { x: 850, y: 1120, w: 400, h: 110 }],
  ['florida-poor.jpg', { x: 800, y: 1000, w: 400, h: 110 }],
  ['illinois-exif-orientation-6.jpg', { x: 900, y: 700, w: 300, h: 120 }],
])('returns null for the security pattern of %s', async (fileName, cropRect) => {
  expect(await cleanPhotoCrop(fileName, cropRect)).toBeNull();
});

it('removes the caption under a line that is one pixel thick', async () => {
  const { levels } = await measureSignature('california-clear.jpg', {
    x: 800,
    y: 1018,
    w: 272,
    h: 105,
  });

  // Only one descender reaches the rows of the caption.
  const bottomLevels = levels.subarray(levels.length * 0.8);
  expect(bottomLevels.filter((level) => level < 255).length / bottomLevels.length).toBeLessThan(
    0.05,
  );
});
