import { createGrayImage, type GrayImage, MAX_LEVEL } from './grayImage';

const CELL_SIZE_PX = 4;
/** Dark areas up to `2 * radius` cells wide are marks on the paper; wider ones are shadows. */
const CLOSING_RADIUS_CELLS = 2;

/** Downsamples `brightness` to the brightest pixel of each cell. */
function getCellMaxima({ width, height, pixels }: GrayImage): GrayImage {
  const cells = createGrayImage({
    width: Math.ceil(width / CELL_SIZE_PX),
    height: Math.ceil(height / CELL_SIZE_PX),
  });
  const cellPixels = cells.pixels;
  for (let y = 0; y < height; y++) {
    const cellRowStart = Math.floor(y / CELL_SIZE_PX) * cells.width;
    for (let x = 0; x < width; x++) {
      const cellIndex = cellRowStart + ((x / CELL_SIZE_PX) | 0);
      const level = pixels[y * width + x] ?? 0;
      if (level > (cellPixels[cellIndex] ?? 0)) cellPixels[cellIndex] = level;
    }
  }
  return cells;
}

/** Filters each row with `selectLevel` and transposes the result, so two calls filter both axes. */
function filterAndTranspose(
  { width, height, pixels }: GrayImage,
  selectLevel: (first: number, second: number) => number,
): GrayImage {
  const result = createGrayImage({ width: height, height: width });
  for (let x = 0; x < width; x++) {
    const firstX = Math.max(0, x - CLOSING_RADIUS_CELLS);
    const lastX = Math.min(width - 1, x + CLOSING_RADIUS_CELLS);
    for (let y = 0; y < height; y++) {
      let level = pixels[y * width + firstX] ?? 0;
      for (let neighborX = firstX + 1; neighborX <= lastX; neighborX++) {
        level = selectLevel(level, pixels[y * width + neighborX] ?? 0);
      }
      result.pixels[x * height + y] = level;
    }
  }
  return result;
}

/** Estimates the unmarked paper's brightness in each cell by morphological closing. */
function estimatePaperCells(brightness: GrayImage): GrayImage {
  const cells = getCellMaxima(brightness);
  const dilatedCells = filterAndTranspose(filterAndTranspose(cells, Math.max), Math.max);
  return filterAndTranspose(filterAndTranspose(dilatedCells, Math.min), Math.min);
}

/**
 * Returns how much darker each pixel is than the paper around it, from 0 (paper) to `MAX_LEVEL`
 * (black). The value is a ratio, so it is the same in light and in shadow.
 */
export function getInkContrast(brightness: GrayImage): GrayImage {
  const { width, height, pixels } = brightness;
  const { width: cellsPerRow, pixels: paperLevels } = estimatePaperCells(brightness);
  const contrast = createGrayImage(brightness);
  const contrastPixels = contrast.pixels;
  for (let y = 0; y < height; y++) {
    const cellRowStart = Math.floor(y / CELL_SIZE_PX) * cellsPerRow;
    for (let x = 0; x < width; x++) {
      const index = y * width + x;
      const paperLevel = paperLevels[cellRowStart + ((x / CELL_SIZE_PX) | 0)] ?? 0;
      contrastPixels[index] = (MAX_LEVEL * (paperLevel - (pixels[index] ?? 0))) / (paperLevel + 1);
    }
  }
  return contrast;
}
