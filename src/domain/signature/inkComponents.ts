import type { Size } from '../geometry';
import type { InkRun } from './inkRuns';

/** Runs and their measurements in pixels; `right` and `bottom` are exclusive. */
export interface InkRegion extends Size {
  runs: InkRun[];
  left: number;
  top: number;
  right: number;
  bottom: number;
  peakContrast: number;
}

export function createRegion(runs: InkRun[]): InkRegion {
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  let peakContrast = 0;
  for (const run of runs) {
    if (run.x < left) left = run.x;
    if (run.x >= right) right = run.x + 1;
    if (run.top < top) top = run.top;
    if (run.bottom > bottom) bottom = run.bottom;
    if (run.peakContrast > peakContrast) peakContrast = run.peakContrast;
  }
  const width = right - left;
  const height = bottom - top;
  return { runs, left, top, right, bottom, width, height, peakContrast };
}

/** Groups `runs` into 8-connected components, such as a cursive word or a printed letter. */
export function findInkComponents(runs: InkRun[]): InkRegion[] {
  const runsByColumn: InkRun[][] = [];
  for (const run of runs) (runsByColumn[run.x] ??= []).push(run);

  const unvisitedRuns = new Set(runs);
  const components: InkRegion[] = [];
  for (const firstRun of runs) {
    if (!unvisitedRuns.delete(firstRun)) continue;

    // A breadth-first search: the loop also visits the runs that it appends.
    const connectedRuns = [firstRun];
    for (const { x, top, bottom } of connectedRuns) {
      for (const neighbor of (runsByColumn[x - 1] ?? []).concat(runsByColumn[x + 1] ?? [])) {
        if (neighbor.top > bottom || neighbor.bottom < top) continue;
        if (unvisitedRuns.delete(neighbor)) connectedRuns.push(neighbor);
      }
    }
    components.push(createRegion(connectedRuns));
  }
  return components;
}
