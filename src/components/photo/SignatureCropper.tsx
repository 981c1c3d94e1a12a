import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { CropBox } from './CropBox';
import { CropControls } from './CropControls';
import { TransformedPhoto } from './TransformedPhoto';
import { useCropGesture } from './useCropGesture';
import { useCropView, VIEWPORT_HEIGHT } from './useCropView';
import type { CropRect, Size } from '../../domain/geometry';
import { centerCrop, moveCrop, resizeCrop } from '../../domain/viewport/cropView';
import { useTranslations } from '../../hooks/useTranslations';
import { fixedColors } from '../../theme/colors';
import { radius, spacing } from '../../theme/spacing';
import { Text } from '../ui';

interface SignatureCropperProps {
  uri: string;
  imageSize: Size;
  /** Read on mount only: give the cropper a new `key` for another photo. */
  initialCropRect: CropRect;
  /** Receives whole image pixels after each gesture or button press that changed the box. */
  onCropChange: (cropRect: CropRect) => void;
}

export function SignatureCropper({
  uri,
  imageSize,
  initialCropRect,
  onCropChange,
}: SignatureCropperProps) {
  const t = useTranslations();
  const [isHintVisible, setIsHintVisible] = useState(true);
  const cropView = useCropView(imageSize, initialCropRect, (cropRect) => {
    setIsHintVisible(false);
    onCropChange(cropRect);
  });
  const gesture = useCropGesture(cropView);
  const { layout, displayedCropRect, displayedTransform, getView, commitView } = cropView;

  function zoomAtBox(factor: number) {
    const { cropRect, transform } = getView();
    commitView(centerCrop(cropRect, transform.scale * factor, layout));
  }

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          testID="crop-viewport"
          accessible
          role="img"
          aria-label={t.photo.cropLabel}
          accessibilityHint={t.photo.cropInstructions}
          onLayout={(event) => cropView.resizeViewport(event.nativeEvent.layout.width)}
          style={styles.viewport}
        >
          <TransformedPhoto
            testID="crop-photo"
            uri={uri}
            imageSize={imageSize}
            transform={displayedTransform}
          />
          <CropBox cropRect={displayedCropRect} transform={displayedTransform} />
          {isHintVisible && (
            <View style={styles.hint}>
              <Text variant="badge" color="onPrimary" align="center" maxFontSizeMultiplier={1.4}>
                {t.photo.tapSignature}
              </Text>
            </View>
          )}
        </View>
      </GestureDetector>
      <CropControls
        onZoom={zoomAtBox}
        onMove={(translation) => commitView(moveCrop(getView(), translation, layout))}
        onResize={(change) => commitView(resizeCrop(getView(), 'bottomRight', change, layout))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  viewport: {
    height: VIEWPORT_HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.button,
    backgroundColor: fixedColors.mediaBackground,
  },
  hint: {
    alignSelf: 'center',
    margin: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: fixedColors.mediaScrim,
  },
});
