import { extendLastStroke, hasEnoughPoints, type Stroke } from './strokes';

function createStroke(pointCount: number): Stroke {
  return Array.from({ length: pointCount }, (_, index) => ({ x: index * 5, y: 0 }));
}

describe('hasEnoughPoints', () => {
  it('rejects 9 points', () => {
    expect(hasEnoughPoints([createStroke(9)])).toBe(false);
  });

  it('accepts 10 points across several strokes', () => {
    expect(hasEnoughPoints([createStroke(4), createStroke(6)])).toBe(true);
  });
});

describe('extendLastStroke', () => {
  it('appends the point to the last stroke only', () => {
    const strokes = extendLastStroke([createStroke(1), createStroke(1)], { x: 5, y: 0 });

    expect(strokes).toEqual([createStroke(1), createStroke(2)]);
  });

  it('ignores the jitter of a stationary finger', () => {
    const strokes = [createStroke(1)];

    expect(extendLastStroke(strokes, { x: 0.7, y: -0.7 })).toBe(strokes);
  });

  it('ignores a point that arrives after the strokes were cleared', () => {
    expect(extendLastStroke([], { x: 5, y: 5 })).toEqual([]);
  });
});
