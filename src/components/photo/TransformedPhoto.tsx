import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Size } from '../../domain/geometry';
import type { PhotoTransform } from '../../domain/viewport/photoTransform';

interface TransformedPhotoProps {
  uri: string;
  imageSize: Size;
  transform: SharedValue<PhotoTransform>;
  testID: string;
}

/** Laid out at one point per pixel, so that it is decoded at full resolution for zooming. */
export function TransformedPhoto({ uri, imageSize, transform, testID }: TransformedPhotoProps) {
  const { width, height } = imageSize;
  const transformStyle = useAnimatedStyle(() => {
    const { scale, offsetX, offsetY } = transform.get();
    // A view scales about its center, while the offsets locate its top left corner.
    const translateX = offsetX + (width * (scale - 1)) / 2;
    const translateY = offsetY + (height * (scale - 1)) / 2;
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });

  return (
    <Animated.Image
      testID={testID}
      source={{ uri }}
      accessibilityIgnoresInvertColors
      style={[styles.photo, { width, height }, transformStyle]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', left: 0, top: 0 },
});
