import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { navigateBack } from '../../hooks/navigation';
import { useTranslations } from '../../hooks/useTranslations';
import { MIN_TOUCH_TARGET, spacing } from '../../theme/spacing';

const TRAILING_WIDTH = 72;
const MAX_FONT_SCALE = 1.2;
const LEADING_ICONS = { back: 'chevron-back', close: 'close' } as const;

interface ScreenHeaderProps {
  title?: string;
  leading?: 'back' | 'close';
  onLeadingPress?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  leading = 'back',
  onLeadingPress = navigateBack,
  trailing,
}: ScreenHeaderProps) {
  const t = useTranslations();
  // Equal sides center the title.
  const flexBasis = trailing ? TRAILING_WIDTH : MIN_TOUCH_TARGET;
  return (
    <View style={styles.header}>
      <View style={[styles.side, { flexBasis }]}>
        <IconButton
          icon={LEADING_ICONS[leading]}
          accessibilityLabel={t.common[leading]}
          onPress={onLeadingPress}
        />
      </View>
      {title !== undefined && (
        <Text
          role="heading"
          variant="title"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.trailing, { flexBasis }]}>{trailing}</View>
    </View>
  );
}

/** A one-word action for `trailing`. */
export function HeaderButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Text variant="bodyStrong" color="onPrimaryContainer" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  side: { flexGrow: 1, flexDirection: 'row' },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  button: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingRight: spacing.md },
});
