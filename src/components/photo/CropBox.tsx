import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { CropRect } from '../../domain/geometry';
import { CORNERS } from '../../domain/viewport/dragTarget';
import { getViewportRect, type PhotoTransform } from '../../domain/viewport/photoTransform';
import { useColors } from '../../hooks/useColors';
import { fixedColors } from '../../theme/colors';
import { MAX_CONTENT_WIDTH, radius } from '../../theme/spacing';

const HANDLE_SIZE = 18;
const HANDLE_OFFSET = -HANDLE_SIZE / 2;
/** Reaches every edge of the viewport from any position of the box. */
const SCRIM_SIZE = MAX_CONTENT_WIDTH;

interface CropBoxProps {
  cropRect: SharedValue<CropRect>;
  transform: SharedValue<PhotoTransform>;
}

/** Draws the box, its handles and the dimmed area around it. The viewport handles the touches. */
export function CropBox({ cropRect, transform }: CropBoxProps) {
  const colors = useColors();
  const positionStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = getViewportRect(cropRect.get(), transform.get());
    return { left: x, top: y, width, height };
  });

  return (
    <Animated.View testID="crop-box" style={[styles.box, positionStyle]}>
      {Object.entries(scrimStyles).map(([side, sideStyle]) => (
        <View key={side} style={[styles.scrim, sideStyle]} />
      ))}
      <View style={styles.outline} />
      {CORNERS.map((corner) => (
        <View
          key={corner}
          testID={`crop-handle-${corner}`}
          style={[styles.handle, handleStyles[corner], { borderColor: colors.primary }]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute' },
  scrim: { position: 'absolute', backgroundColor: fixedColors.mediaBackground, opacity: 0.42 },
  outline: { position: 'absolute', inset: -1, borderWidth: 2, borderColor: fixedColors.onMedia },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: radius.full,
    borderWidth: 4,
    backgroundColor: fixedColors.onMedia,
  },
});

const scrimStyles = StyleSheet.create({
  top: { bottom: '100%', left: -SCRIM_SIZE, right: -SCRIM_SIZE, height: SCRIM_SIZE },
  bottom: { top: '100%', left: -SCRIM_SIZE, right: -SCRIM_SIZE, height: SCRIM_SIZE },
  left: { right: '100%', top: 0, bottom: 0, width: SCRIM_SIZE },
  right: { left: '100%', top: 0, bottom: 0, width: SCRIM_SIZE },
});

const handleStyles = StyleSheet.create({
  topLeft: { top: HANDLE_OFFSET, left: HANDLE_OFFSET },
  topRight: { top: HANDLE_OFFSET, right: HANDLE_OFFSET },
  bottomLeft: { bottom: HANDLE_OFFSET, left: HANDLE_OFFSET },
  bottomRight: { bottom: HANDLE_OFFSET, right: HANDLE_OFFSET },
});
