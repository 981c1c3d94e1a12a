import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useAnimatedState } from './useAnimatedState';
import type { CropRect, Size } from '../../domain/geometry';
import { clampCropRect } from '../../domain/signature/cropRect';
import { createCropView, type CropView } from '../../domain/viewport/cropView';
import type { ViewportLayout } from '../../domain/viewport/photoTransform';

export const VIEWPORT_HEIGHT = 240;
/** Keeps the handles whole when the box is at an edge of the viewport. */
const VIEWPORT_PADDING = 12;

export type CropViewState = ReturnType<typeof useCropView>;

function createLayout(width: number, imageSize: Size): ViewportLayout {
  return { viewportSize: { width, height: VIEWPORT_HEIGHT }, imageSize, padding: VIEWPORT_PADDING };
}

/** Holds the box and the photo's transform on the UI thread, so a gesture renders nothing. */
export function useCropView(
  imageSize: Size,
  initialCropRect: CropRect,
  onCropChange: (cropRect: CropRect) => void,
) {
  const windowSize = useWindowDimensions();
  const [viewportWidth, setViewportWidth] = useState(windowSize.width);
  const layout = createLayout(viewportWidth, imageSize);
  const cropRect = useAnimatedState(initialCropRect);
  const transform = useAnimatedState(createCropView(initialCropRect, layout).transform);
  const reportedCropRect = useSharedValue(initialCropRect);

  function getView(): CropView {
    'worklet';
    return { cropRect: cropRect.getValue(), transform: transform.getValue() };
  }

  function setView(view: CropView) {
    'worklet';
    cropRect.setValue(view.cropRect);
    transform.setValue(view.transform);
  }

  /** Calls `onCropChange` unless the box of `view` covers the pixels that were last reported. */
  function reportCrop(view: CropView) {
    'worklet';
    const { x, y, w, h } = clampCropRect(view.cropRect, imageSize);
    const previous = reportedCropRect.get();
    if (x === previous.x && y === previous.y && w === previous.w && h === previous.h) return;
    reportedCropRect.set({ x, y, w, h });
    scheduleOnRN(onCropChange, { x, y, w, h });
  }

  /** Animates to `view` and reports its box. */
  function commitView(view: CropView) {
    'worklet';
    cropRect.animateValue(view.cropRect);
    transform.animateValue(view.transform);
    reportCrop(view);
  }

  function resizeViewport(width: number) {
    // A screen that another one covers can be laid out with no area.
    if (width === 0 || width === viewportWidth) return;
    setViewportWidth(width);
    setView(createCropView(cropRect.getValue(), createLayout(width, imageSize)));
  }

  return {
    layout,
    displayedCropRect: cropRect.displayedValue,
    displayedTransform: transform.displayedValue,
    getView,
    setView,
    reportCrop,
    commitView,
    resizeViewport,
  };
}
