import type { InkRun } from './inkRuns';

/** A rectangle in pixels; `right` and `bottom` are exclusive. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** An 8-connected region of ink, such as a cursive word or a printed letter. */
export interface InkComponent extends Bounds {
  runs: InkRun[];
  pixelCount: number;
  peakContrast: number;
}

export function createComponent(runs: InkRun[]): InkComponent {
  const emptyBounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  const component = { ...emptyBounds, runs, pixelCount: 0, peakContrast: 0 };
  for (const { x, top, bottom, peakContrast } of runs) {
    component.left = Math.min(component.left, x);
    component.top = Math.min(component.top, top);
    component.right = Math.max(component.right, x + 1);
    component.bottom = Math.max(component.bottom, bottom);
    component.pixelCount += bottom - top;
    component.peakContrast = Math.max(component.peakContrast, peakContrast);
  }
  return component;
}

export function findInkComponents(runs: InkRun[]): InkComponent[] {
  const runsByColumn: InkRun[][] = [];
  for (const run of runs) (runsByColumn[run.x] ??= []).push(run);

  const unvisitedRuns = new Set(runs);
  const components: InkComponent[] = [];
  for (const firstRun of runs) {
    if (!unvisitedRuns.delete(firstRun)) continue;

    // A breadth-first search: the loop also visits the runs that it appends.
    const connectedRuns = [firstRun];
    for (const { x, top, bottom } of connectedRuns) {
      for (const neighbor of (runsByColumn[x - 1] ?? []).concat(runsByColumn[x + 1] ?? [])) {
        const isTouching = neighbor.top <= bottom && neighbor.bottom >= top;
        if (isTouching && unvisitedRuns.delete(neighbor)) connectedRuns.push(neighbor);
      }
    }
    components.push(createComponent(connectedRuns));
  }
  return components;
}
