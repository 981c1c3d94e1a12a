import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ZoomButtons } from './ZoomButtons';
import type { Point } from '../../domain/geometry';
import { useColors } from '../../hooks/useColors';
import { useTranslations } from '../../hooks/useTranslations';
import { MIN_TOUCH_TARGET, radius, spacing } from '../../theme/spacing';
import { Icon, Text, Touchable } from '../ui';

/** In viewport points, so a step covers fewer pixels of the photo when it is zoomed in. */
const STEP = 12;

const MOVE_ACTIONS = [
  { name: 'left', icon: 'arrow-back', change: { x: -STEP, y: 0 } },
  { name: 'up', icon: 'arrow-up', change: { x: 0, y: -STEP } },
  { name: 'down', icon: 'arrow-down', change: { x: 0, y: STEP } },
  { name: 'right', icon: 'arrow-forward', change: { x: STEP, y: 0 } },
] as const;

const RESIZE_ACTIONS = [
  { name: 'narrower', change: { x: -STEP, y: 0 } },
  { name: 'wider', change: { x: STEP, y: 0 } },
  { name: 'shorter', change: { x: 0, y: -STEP } },
  { name: 'taller', change: { x: 0, y: STEP } },
] as const;

interface CropControlsProps {
  onZoom: (factor: number) => void;
  onMove: (translation: Point) => void;
  onResize: (sizeChange: Point) => void;
}

/** Buttons for everything that the cropper's gestures do. */
export function CropControls({ onZoom, onMove, onResize }: CropControlsProps) {
  const t = useTranslations();
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const buttonStyle = [styles.button, { backgroundColor: colors.surfaceVariant }];

  return (
    <>
      <View style={styles.row}>
        <Touchable
          aria-label={t.photo.adjust}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={buttonStyle}
        >
          <Text variant="detailStrong">{t.photo.adjust}</Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
        </Touchable>
        <ZoomButtons onZoom={onZoom} />
      </View>
      {isExpanded && (
        <>
          <View style={styles.row}>
            {MOVE_ACTIONS.map(({ name, icon, change }) => (
              <Touchable
                key={name}
                aria-label={t.photo.move[name]}
                onPress={() => onMove(change)}
                style={[buttonStyle, styles.moveButton]}
              >
                <Icon name={icon} />
              </Touchable>
            ))}
          </View>
          <View style={styles.row}>
            {RESIZE_ACTIONS.map(({ name, change }) => (
              <Touchable
                key={name}
                onPress={() => onResize(change)}
                style={[buttonStyle, styles.resizeButton]}
              >
                <Text
                  variant="detailStrong"
                  align="center"
                  maxFontSizeMultiplier={1.6}
                  style={styles.label}
                >
                  {t.photo.resize[name]}
                </Text>
              </Touchable>
            ))}
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
  button: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
  },
  moveButton: { flexGrow: 1 },
  resizeButton: { flexGrow: 1, flexBasis: '40%' },
  label: { flexShrink: 1 },
});
