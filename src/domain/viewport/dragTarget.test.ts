import { getDragTarget } from './dragTarget';

const TARGET_SIZE = 44;
const BOX = { x: 100, y: 100, width: 200, height: 80 };

it.each([
  [79, 79, 'topLeft'],
  [279, 121, 'topRight'],
  [100, 180, 'bottomLeft'],
  [321, 201, 'bottomRight'],
  [200, 101, 'box'],
  [101, 140, 'box'],
  [200, 90, 'photo'],
  [77, 100, 'photo'],
])('at (%i, %i) is %s', (x, y, expectedTarget) => {
  expect(getDragTarget({ x, y }, BOX, TARGET_SIZE)).toBe(expectedTarget);
});

it('is the box near the center of a box that its corner targets cover', () => {
  const smallBox = { x: 100, y: 100, width: 30, height: 12 };

  expect(getDragTarget({ x: 118, y: 120 }, smallBox, TARGET_SIZE)).toBe('box');
});
