import { type Ref, useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { StrokePath } from './StrokePath';
import type { Point } from '../../domain/geometry';
import { extendLastStroke, type Stroke, STROKE_WIDTH } from '../../domain/signature/strokes';
import { clampNumber } from '../../domain/viewport/clampNumber';
import { useColors } from '../../hooks/useColors';
import { useTranslations } from '../../hooks/useTranslations';
import { fixedColors } from '../../theme/colors';
import { radius, spacing } from '../../theme/spacing';
import { Text } from '../ui';

const PAD_HEIGHT = 176;
const BASELINE_Y = 120;

export interface SignaturePadHandle {
  getStrokes(): Stroke[];
  clearStrokes(): void;
}

interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  accessibilityLabel: string;
  hasError: boolean;
  onStrokeStart?: () => void;
}

export function SignaturePad({
  ref,
  accessibilityLabel,
  hasError,
  onStrokeStart,
}: SignaturePadProps) {
  const t = useTranslations();
  const colors = useColors();
  const windowSize = useWindowDimensions();
  const [padWidth, setPadWidth] = useState(windowSize.width);
  const [strokes, setStrokes] = useState<Stroke[]>([]);

  useImperativeHandle(
    ref,
    () => ({ getStrokes: () => strokes, clearStrokes: () => setStrokes([]) }),
    [strokes],
  );

  const drawGesture = useMemo(() => {
    // Ink outside the pad would be invisible to the signer, yet printed.
    const clampToPad = ({ x, y }: Point) => ({
      x: clampNumber(x, STROKE_WIDTH, padWidth - STROKE_WIDTH),
      y: clampNumber(y, STROKE_WIDTH, PAD_HEIGHT - STROKE_WIDTH),
    });
    // Activating at zero distance takes the touch before the enclosing ScrollView can.
    return Gesture.Pan()
      .withTestId('signature-pad-draw')
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin((event) => {
        setStrokes((previousStrokes) => [...previousStrokes, [clampToPad(event)]]);
        onStrokeStart?.();
      })
      .onUpdate((event) => {
        setStrokes((previousStrokes) => extendLastStroke(previousStrokes, clampToPad(event)));
      });
  }, [onStrokeStart, padWidth]);

  const borderStyle = hasError
    ? { borderWidth: 2, borderColor: colors.error }
    : { borderWidth: 1, borderColor: colors.outline };

  return (
    <GestureDetector gesture={drawGesture}>
      <View
        testID="signature-pad"
        accessible
        role="img"
        aria-label={accessibilityLabel}
        accessibilityHint={t.photo.padInstructions}
        onLayout={(event) => setPadWidth(event.nativeEvent.layout.width)}
        style={styles.pad}
      >
        <View style={styles.baseline}>
          {strokes.length === 0 && (
            <Text variant="detail" align="center" maxFontSizeMultiplier={2} style={styles.hint}>
              {t.photo.signHere}
            </Text>
          )}
        </View>
        <View style={styles.layer}>
          <Svg width="100%" height="100%">
            {strokes.map((stroke, index) => (
              <StrokePath key={index} stroke={stroke} />
            ))}
          </Svg>
        </View>
        <View style={[styles.layer, borderStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: { height: PAD_HEIGHT, borderRadius: radius.button, backgroundColor: fixedColors.paper },
  baseline: {
    marginTop: BASELINE_Y,
    marginHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: fixedColors.paperRule,
  },
  hint: { color: fixedColors.paperHint },
  layer: { position: 'absolute', inset: 0, borderRadius: radius.button, pointerEvents: 'none' },
});
