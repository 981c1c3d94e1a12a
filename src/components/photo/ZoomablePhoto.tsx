import { useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TransformedPhoto } from './TransformedPhoto';
import { useAnimatedState } from './useAnimatedState';
import { ZoomButtons } from './ZoomButtons';
import type { Size } from '../../domain/geometry';
import {
  fitPhoto,
  getViewportCenter,
  panPhoto,
  toggleZoom,
  zoomPhoto,
} from '../../domain/viewport/photoTransform';
import { fixedColors } from '../../theme/colors';
import { spacing } from '../../theme/spacing';

const MAX_DOUBLE_TAP_DISTANCE = 32;

interface ZoomablePhotoProps {
  uri: string;
  imageSize: Size;
  accessibilityLabel: string;
}

export function ZoomablePhoto({ uri, imageSize, accessibilityLabel }: ZoomablePhotoProps) {
  const { bottom } = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [viewportSize, setViewportSize] = useState<Size>(windowSize);
  const layout = { viewportSize, imageSize, padding: 0 };
  const transform = useAnimatedState(fitPhoto(layout));

  function handleLayout(event: LayoutChangeEvent) {
    const { width, height } = event.nativeEvent.layout;
    // A screen that another one covers can be laid out with no area.
    if (width === 0 || height === 0) return;
    setViewportSize({ width, height });
    transform.setValue(fitPhoto({ ...layout, viewportSize: { width, height } }));
  }

  function zoomAtCenter(factor: number) {
    transform.animateValue(
      zoomPhoto(transform.getValue(), factor, getViewportCenter(layout), layout),
    );
  }

  const panGesture = Gesture.Pan()
    .withTestId('photo-pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      transform.setValue(panPhoto(transform.getValue(), { x: changeX, y: changeY }, layout));
    });
  const pinchGesture = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focalPoint = { x: focalX, y: focalY };
      transform.setValue(zoomPhoto(transform.getValue(), scaleChange, focalPoint, layout));
    });
  const doubleTapGesture = Gesture.Tap()
    .withTestId('photo-double-tap')
    .numberOfTaps(2)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      transform.animateValue(toggleZoom(transform.getValue(), { x, y }, layout));
    });
  const gesture = Gesture.Race(Gesture.Simultaneous(panGesture, pinchGesture), doubleTapGesture);

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={accessibilityLabel}
          onLayout={handleLayout}
          style={styles.viewport}
        >
          <TransformedPhoto
            testID="zoomable-photo"
            uri={uri}
            imageSize={imageSize}
            transform={transform.displayedValue}
          />
        </View>
      </GestureDetector>
      <View style={[styles.zoomButtons, { marginBottom: bottom }]}>
        <ZoomButtons onZoom={zoomAtCenter} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: fixedColors.mediaBackground },
  viewport: { flex: 1, overflow: 'hidden' },
  zoomButtons: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});
