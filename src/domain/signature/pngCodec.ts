import { decode, encode, toRGBA8 } from 'upng-js';

import { createGrayImage, type GrayImage, MAX_LEVEL } from './grayImage';

const INK_RGB = [0x14, 0x18, 0x3a];
/** upng-js reserves one palette entry, so 15 shades are the most that fit 4 bits a pixel. */
const SHADE_COUNT = 15;

/** Maps each coverage value to an opaque RGBA pixel between white and the ink color. */
function createCoveragePalette(): Uint32Array {
  const palette = new Uint32Array(MAX_LEVEL + 1);
  const paletteBytes = new Uint8ClampedArray(palette.buffer);
  for (let coverage = 0; coverage <= MAX_LEVEL; coverage++) {
    const opacity = Math.round((coverage / MAX_LEVEL) * (SHADE_COUNT - 1)) / (SHADE_COUNT - 1);
    const rgb = INK_RGB.map((channel) => MAX_LEVEL + (channel - MAX_LEVEL) * opacity);
    paletteBytes.set([...rgb, MAX_LEVEL], coverage * 4);
  }
  return palette;
}

/** Encodes ink `coverage` (0 is paper, `MAX_LEVEL` is solid ink) as dark ink on opaque white. */
export function encodeInkPng(coverage: GrayImage): Uint8Array {
  const { width, height, pixels } = coverage;
  const palette = createCoveragePalette();
  const pixelCount = width * height;
  const rgbaPixels = new Uint32Array(pixelCount);
  for (let index = 0; index < pixelCount; index++) {
    rgbaPixels[index] = palette[pixels[index] ?? 0] ?? 0;
  }
  return new Uint8Array(encode([rgbaPixels.buffer], width, height, 0));
}

/** Decodes an opaque PNG to the mean of red and green, in which blue ink is as dark as possible. */
export function decodeBrightness(pngBytes: Uint8Array): GrayImage {
  const png = decode(new Uint8Array(pngBytes).buffer);
  const [frame] = toRGBA8(png);
  if (!frame) throw new Error('pngBytes contains no image frame');

  const rgbaBytes = new Uint8Array(frame);
  const brightness = createGrayImage(png);
  const { pixels } = brightness;
  const pixelCount = pixels.length;
  for (let index = 0; index < pixelCount; index++) {
    pixels[index] = ((rgbaBytes[index * 4] ?? 0) + (rgbaBytes[index * 4 + 1] ?? 0)) >> 1;
  }
  return brightness;
}
