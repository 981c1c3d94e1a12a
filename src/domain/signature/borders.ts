import type { GrayImage } from './grayImage';
import type { InkRegion } from './inkComponents';

/** The ornament of a blurred border can be fainter than ink; relative to the ink threshold. */
const ORNAMENT_CONTRAST_RATIO = 0.6;
const MIN_ORNAMENT_FILL_RATIO = 0.5;
/** Wider than an upright pen stroke. */
const MIN_BORDER_WIDTH_PX = 10;
const MIN_CUT_BORDER_WIDTH_PX = 2;
/** How far a tilted border leans out of its columns, relative to the crop's height. */
const TILT_MARGIN_RATIO = 0.09;
/** Less than 1, because a side border is connected to the corner of the next one. */
const MIN_OVERLAP_RATIO = 0.85;
const ROW_SAMPLING_INTERVAL = 3;

interface ColumnRange {
  left: number;
  right: number;
}

function isColumnFilled({ width, height, pixels }: GrayImage, x: number, minContrast: number) {
  let filledRowCount = 0;
  for (let y = 0; y < height; y += ROW_SAMPLING_INTERVAL) {
    if ((pixels[y * width + x] ?? 0) > minContrast) filledRowCount += ROW_SAMPLING_INTERVAL;
  }
  return filledRowCount >= MIN_ORNAMENT_FILL_RATIO * height;
}

function findSideBorders(contrast: GrayImage, minContrast: number): ColumnRange[] {
  const { width, height } = contrast;
  const margin = TILT_MARGIN_RATIO * height;
  const borders: ColumnRange[] = [];
  let left = 0;
  for (let right = 0; right <= width; right++) {
    if (right < width && isColumnFilled(contrast, right, minContrast)) continue;

    const minWidth = left === 0 || right === width ? MIN_CUT_BORDER_WIDTH_PX : MIN_BORDER_WIDTH_PX;
    if (right - left >= minWidth) borders.push({ left: left - margin, right: right + margin });
    left = right + 1;
  }
  return borders;
}

function isInBorder({ runs }: InkRegion, { left, right }: ColumnRange): boolean {
  return runs.filter(({ x }) => x >= left && x < right).length >= MIN_OVERLAP_RATIO * runs.length;
}

/** Removes the title's left or right border, which a loosely placed crop includes. */
export function removeSideBorders(
  components: InkRegion[],
  contrast: GrayImage,
  inkThreshold: number,
): InkRegion[] {
  const borders = findSideBorders(contrast, ORNAMENT_CONTRAST_RATIO * inkThreshold);
  return components.filter((component) => !borders.some((border) => isInBorder(component, border)));
}
