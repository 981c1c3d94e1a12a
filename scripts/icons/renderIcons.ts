import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../../assets');
const CANVAS_SIZE_PX = 1024;
/** Keeps the mark inside the safe zone of an adaptive icon, a circle of 66 dp in 108 dp. */
const ADAPTIVE_MARK_SIZE_PX = 620;
/** Keeps the tile inside the circle to which Android 12 and later clip a splash image. */
const SPLASH_TILE_SIZE_PX = 640;

function getSourcePath(name: string): string {
  return path.join(ASSETS_DIRECTORY, 'sources', `${name}.svg`);
}

function centerOnCanvas(image: string | Buffer, sizePx: number): Sharp {
  const paddingPx = (CANVAS_SIZE_PX - sizePx) / 2;
  const padding = { top: paddingPx, right: paddingPx, bottom: paddingPx, left: paddingPx };
  return sharp(image)
    .resize(sizePx)
    .extend({ ...padding, background: 'transparent' });
}

async function writePng(name: string, image: Sharp): Promise<void> {
  const outputPath = path.join(ASSETS_DIRECTORY, 'images', `${name}.png`);
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

async function renderIcons(): Promise<void> {
  const icon = await sharp(getSourcePath('background'))
    .composite([{ input: getSourcePath('mark') }])
    .toBuffer();
  const splashTile = await sharp(icon)
    .composite([{ input: getSourcePath('tile-mask'), blend: 'dest-in' }])
    .toBuffer();

  // The App Store rejects an icon that has an alpha channel.
  await writePng('icon', sharp(icon).removeAlpha());
  await writePng('adaptive-background', sharp(getSourcePath('background')));
  await writePng(
    'adaptive-foreground',
    centerOnCanvas(getSourcePath('mark'), ADAPTIVE_MARK_SIZE_PX),
  );
  await writePng(
    'adaptive-monochrome',
    centerOnCanvas(getSourcePath('mark-monochrome'), ADAPTIVE_MARK_SIZE_PX),
  );
  await writePng('splash', centerOnCanvas(splashTile, SPLASH_TILE_SIZE_PX));
}

void renderIcons();
