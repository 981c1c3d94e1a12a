import sharp from 'sharp';

import { renderStrokesPng } from './renderStrokesPng';
import type { Stroke } from './strokes';

const WAVE: Stroke = Array.from({ length: 60 }, (_, index) => ({
  x: index * 4,
  y: Math.round(30 * Math.sin(index / 2)),
}));

async function renderPixels(strokes: Stroke[]) {
  const { data, info } = await sharp(renderStrokesPng(strokes))
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  return { levels: [...data], width, centerLevel: data[(height >> 1) * width + (width >> 1)] };
}

it('draws a single point as a dark dot', async () => {
  const { centerLevel } = await renderPixels([[{ x: 90, y: 40 }]]);

  expect(centerLevel).toBeLessThan(40);
});

it('connects the points of one stroke', async () => {
  const { centerLevel } = await renderPixels([
    [
      { x: 0, y: 0 },
      { x: 100, y: 60 },
    ],
  ]);

  expect(centerLevel).toBeLessThan(40);
});

it('leaves pure white between separate strokes', async () => {
  const { centerLevel } = await renderPixels([[{ x: 0, y: 0 }], [{ x: 100, y: 60 }]]);

  expect(centerLevel).toBe(255);
});

it('has an opaque background', async () => {
  expect((await sharp(renderStrokesPng([WAVE])).stats()).isOpaque).toBe(true);
});

it('anti-aliases the edges', async () => {
  const { levels } = await renderPixels([WAVE]);

  expect(new Set(levels).size).toBeGreaterThan(10);
});

it('gives the same image wherever on the pad the signature is', () => {
  const shiftedWave = WAVE.map(({ x, y }) => ({ x: x + 64, y: y + 32 }));

  expect(renderStrokesPng([shiftedWave])).toEqual(renderStrokesPng([WAVE]));
});

it('is at least 300 dpi when printed 2 inches wide', async () => {
  expect((await renderPixels([WAVE])).width).toBeGreaterThanOrEqual(600);
});

it('is smaller than 10 KB', () => {
  expect(renderStrokesPng([WAVE]).length).toBeLessThan(10_000);
});

it('throws for strokes without points', () => {
  expect(() => renderStrokesPng([])).toThrow(RangeError);
});
