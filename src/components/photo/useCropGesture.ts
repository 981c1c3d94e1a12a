import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { CropViewState } from './useCropView';
import type { Point } from '../../domain/geometry';
import {
  constrainCrop,
  type CropView,
  focusCrop,
  moveCrop,
  resizeCrop,
} from '../../domain/viewport/cropView';
import { type DragTarget, getDragTarget } from '../../domain/viewport/dragTarget';
import { getViewportRect, panPhoto, zoomPhoto } from '../../domain/viewport/photoTransform';
import { MIN_TOUCH_TARGET } from '../../theme/spacing';

/** Below the distance at which a ScrollView takes a touch: 8 points on Android, 10 on iOS. */
const MIN_DRAG_DISTANCE = 5;
/** A tap moves the photo, so the second tap of a double tap would select another pixel. */
const MIN_TAP_INTERVAL_MS = 400;

interface Drag {
  target: DragTarget;
  startPoint: Point;
  startView: CropView;
}

/** Records a tap and returns true, unless it is too soon after the previous one. */
function acceptTap(lastTapTime: SharedValue<number>): boolean {
  'worklet';
  if (Date.now() - lastTapTime.get() < MIN_TAP_INTERVAL_MS) return false;
  lastTapTime.set(Date.now());
  return true;
}

/** One detector covers the viewport, so a pinch works wherever its fingers land. */
export function useCropGesture({
  layout,
  getView,
  setView,
  reportCrop,
  commitView,
}: CropViewState): ComposedGesture {
  const activeDrag = useSharedValue<Drag | null>(null);
  const lastTapTime = useSharedValue(0);

  const panGesture = Gesture.Pan()
    .withTestId('crop-pan')
    .minDistance(MIN_DRAG_DISTANCE)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      const startView = getView();
      const box = getViewportRect(startView.cropRect, startView.transform);
      const target = getDragTarget({ x, y }, box, MIN_TOUCH_TARGET);
      activeDrag.set({ target, startPoint: { x, y }, startView });
    })
    .onChange(({ numberOfPointers, x, y, changeX, changeY }) => {
      if (numberOfPointers > 1) activeDrag.set(null);
      const drag = activeDrag.get();
      if (!drag || drag.target === 'photo') {
        const view = getView();
        const transform = panPhoto(view.transform, { x: changeX, y: changeY }, layout);
        setView(constrainCrop({ cropRect: view.cropRect, transform }, layout));
        return;
      }

      // The event's own translation omits the distance traveled before the gesture activated.
      const translation = { x: x - drag.startPoint.x, y: y - drag.startPoint.y };
      if (drag.target === 'box') setView(moveCrop(drag.startView, translation, layout));
      else setView(resizeCrop(drag.startView, drag.target, translation, layout));
    })
    .onEnd(() => {
      reportCrop(getView());
    });

  const pinchGesture = Gesture.Pinch()
    .withTestId('crop-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const view = getView();
      const transform = zoomPhoto(view.transform, scaleChange, { x: focalX, y: focalY }, layout);
      setView(constrainCrop({ cropRect: view.cropRect, transform }, layout));
    })
    .onEnd(() => {
      reportCrop(getView());
    });

  const tapGesture = Gesture.Tap()
    .withTestId('crop-tap')
    .onStart(({ x, y }) => {
      if (acceptTap(lastTapTime)) commitView(focusCrop(getView(), { x, y }, layout));
    });

  return Gesture.Race(Gesture.Simultaneous(panGesture, pinchGesture), tapGesture);
}
