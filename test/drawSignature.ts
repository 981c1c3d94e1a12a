import { act } from '@testing-library/react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Keeps a stroke inside the pad, and below the 500 events that `fireGestureHandler` accepts. */
const MAX_STROKE_POINT_COUNT = 60;

/** Draws a wave of exactly `pointCount` points on the mounted signature pad. */
export function drawSignature(pointCount: number): void {
  for (let drawnCount = 0; drawnCount < pointCount; drawnCount += MAX_STROKE_POINT_COUNT) {
    const length = Math.min(pointCount - drawnCount, MAX_STROKE_POINT_COUNT);
    const points = Array.from({ length }, (_, index) => ({
      x: 20 + index * 4,
      y: 88 + 30 * Math.sin((drawnCount + index) / 2),
    }));
    act(() => fireGestureHandler<PanGesture>(getByGestureTestId('signature-pad-draw'), points));
  }
}
