import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { navigateBack } from '../../hooks/navigation';
import { useTranslations } from '../../hooks/useTranslations';
import { spacing } from '../../theme/spacing';

const LEADING_ICONS = { back: 'chevron-back', close: 'close' } as const;

interface ScreenHeaderProps {
  title?: string;
  leading?: 'back' | 'close' | 'none';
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
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leading !== 'none' && (
          <IconButton
            icon={LEADING_ICONS[leading]}
            accessibilityLabel={t.common[leading]}
            onPress={onLeadingPress}
          />
        )}
      </View>
      {title !== undefined && (
        <Text
          role="heading"
          variant="title"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  side: { flexGrow: 1, minWidth: 68, flexDirection: 'row' },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
