import sharp from 'sharp';

import { cleanSignatureCrop } from './cleanSignatureCrop';

const CURSIVE_PATH = 'M90 70Q120 -20 130 50T170 60T210 60T250 60T330 50';

function drawPath(path: string, color = '#1b1b22', width = 3): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

/** Draws a row of letter-sized shapes, so that the tests depend on no installed font. */
function drawPrintRow(top: number): string {
  const letters = Array.from({ length: 30 }, (_, index) => `M${60 + index * 10} ${top}v9h6v-9`);
  return drawPath(letters.join(''), '#333', 1.4);
}

const SIGNATURE = drawPath(CURSIVE_PATH);
const PRINTED_LINE = drawPath('M0 98H440', '#333', 2);
const CAPTION = drawPrintRow(103);
const DESCENDER = drawPath('M250 60L254 126');

function createCrop(...shapes: string[]) {
  const paper = '<rect width="440" height="136" fill="#dfe8d8"/>';
  const svg = `<svg width="440" height="136">${paper}${shapes.join('')}</svg>`;
  return sharp(Buffer.from(svg)).blur(0.6).png();
}

async function measureInk(crop: ReturnType<typeof createCrop>) {
  const pngBytes = cleanSignatureCrop(await crop.toBuffer());
  if (!pngBytes) throw new Error('cleanSignatureCrop returned null');
  const { data, info } = await sharp(pngBytes)
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const inkPixelCount = data.filter((level) => level < 128).length;
  return { width: info.width, height: info.height, inkPixelCount };
}

/** Compares the cleaned `crop` with `expectedShapes` cleaned on plain paper. */
async function expectInk(crop: ReturnType<typeof createCrop>, ...expectedShapes: string[]) {
  const actual = await measureInk(crop);
  const expected = await measureInk(createCrop(...expectedShapes));
  expect(Math.abs(actual.width - expected.width)).toBeLessThanOrEqual(2);
  expect(Math.abs(actual.height - expected.height)).toBeLessThanOrEqual(2);
  expect(Math.abs(actual.inkPixelCount / expected.inkPixelCount - 1)).toBeLessThan(0.15);
}

it('trims the image to the ink and a small margin', async () => {
  const { width } = await measureInk(createCrop(SIGNATURE));

  expect(width).toBeGreaterThan(240);
  expect(width).toBeLessThan(260);
});

it('darkens blue ink like black ink', async () => {
  await expectInk(createCrop(drawPath(CURSIVE_PATH, '#2f4bc0')), SIGNATURE);
});

it('reads a PNG with 16 bits a channel', async () => {
  await expectInk(createCrop(SIGNATURE).toColorspace('rgb16'), SIGNATURE);
});

it.each([
  ['a shadow over half of the signature', '<rect x="220" width="220" height="136" opacity="0.5"/>'],
  ['the printed line', PRINTED_LINE],
  ['a tilted printed line', drawPath('M0 125L440 85', '#333', 2)],
  ['the caption under the line', PRINTED_LINE + CAPTION],
  ['a row of print above the signature', drawPrintRow(2)],
  ['a border at the side', drawPath('M30 0L34 136', '#246', 14)],
  ['a distant speck', drawPath('M420 60h3')],
  ['the top of another signature', drawPath('M360 136Q380 60 400 136')],
])('removes %s', async (_description, shapes) => {
  await expectInk(createCrop(SIGNATURE, shapes), SIGNATURE);
});

it('keeps a descender that crosses the line and its caption', async () => {
  await expectInk(createCrop(PRINTED_LINE, CAPTION, SIGNATURE, DESCENDER), SIGNATURE, DESCENDER);
});

it('keeps a loop that hangs from the line', async () => {
  const loop = drawPath('M385 98Q370 150 395 120Z');

  await expectInk(createCrop(PRINTED_LINE, CAPTION, SIGNATURE, loop), SIGNATURE, loop);
});

it.each([
  ['an accent above the signature', drawPath('M150 10l8 -6')],
  ['a hand-drawn underline', drawPath('M90 125Q200 95 330 115')],
])('keeps %s', async (_description, shape) => {
  const withShape = await measureInk(createCrop(SIGNATURE, shape));
  const withoutShape = await measureInk(createCrop(SIGNATURE));

  expect(withShape.height).toBeGreaterThan(withoutShape.height + 5);
});

it.each([
  ['blank paper', ''],
  ['a black photo', '<rect width="440" height="136"/>'],
  ['an unsigned line with its caption', PRINTED_LINE + CAPTION],
  ['small print', drawPrintRow(40) + drawPrintRow(60)],
])('returns null for %s', async (_description, shapes) => {
  expect(cleanSignatureCrop(await createCrop(shapes).toBuffer())).toBeNull();
});
