import type { Point, Size } from '../geometry';

export const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;

export type Corner = (typeof CORNERS)[number];
export type DragTarget = Corner | 'box' | 'photo';

/**
 * Returns what a touch at `point` drags. Each corner of `box` has a square target of `targetSize`,
 * and the box's own target is at least that large. Where they overlap on a small box, the central
 * half of its width moves the box.
 */
export function getDragTarget(point: Point, box: Point & Size, targetSize: number): DragTarget {
  'worklet';
  const offsetX = point.x - (box.x + box.width / 2);
  const offsetY = point.y - (box.y + box.height / 2);
  const distanceX = Math.abs(offsetX);
  const distanceY = Math.abs(offsetY);

  const isOnCorner =
    distanceX > box.width / 4 &&
    Math.abs(distanceX - box.width / 2) <= targetSize / 2 &&
    Math.abs(distanceY - box.height / 2) <= targetSize / 2;
  if (isOnCorner && offsetY < 0) return offsetX < 0 ? 'topLeft' : 'topRight';
  if (isOnCorner) return offsetX < 0 ? 'bottomLeft' : 'bottomRight';

  const isOnBox =
    distanceX <= Math.max(box.width, targetSize) / 2 &&
    distanceY <= Math.max(box.height, targetSize) / 2;
  return isOnBox ? 'box' : 'photo';
}
