import type { GrayImage } from './grayImage';

/** Consecutive ink pixels of column `x`, from row `top` up to, but excluding, row `bottom`. */
export interface InkRun {
  x: number;
  top: number;
  bottom: number;
  peakContrast: number;
  totalContrast: number;
}

/** Returns the runs of pixels whose contrast exceeds `threshold`, by column and then by row. */
export function findInkRuns({ width, height, pixels }: GrayImage, threshold: number): InkRun[] {
  const runs: InkRun[] = [];
  for (let x = 0; x < width; x++) {
    let run: InkRun | null = null;
    for (let y = 0; y < height; y++) {
      const contrast = pixels[y * width + x] ?? 0;
      if (contrast <= threshold) {
        run = null;
      } else if (run) {
        run.bottom = y + 1;
        run.peakContrast = Math.max(run.peakContrast, contrast);
        run.totalContrast += contrast;
      } else {
        run = { x, top: y, bottom: y + 1, peakContrast: contrast, totalContrast: contrast };
        runs.push(run);
      }
    }
  }
  return runs;
}

/** Returns the parts of `run` whose rows satisfy `isInk`. */
export function filterRunPixels(run: InkRun, isInk: (y: number) => boolean): InkRun[] {
  const parts: InkRun[] = [];
  for (let y = run.top; y < run.bottom; y++) {
    if (!isInk(y)) continue;
    const lastPart = parts.at(-1);
    if (lastPart?.bottom === y) lastPart.bottom++;
    else parts.push({ ...run, top: y, bottom: y + 1 });
  }
  return parts;
}
