import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../../hooks/useColors';
import { spacing } from '../../theme/spacing';

/** Holds a screen's primary action above the home indicator. */
export function ScreenFooter(props: Pick<ViewProps, 'children' | 'onLayout'>) {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
          paddingBottom: bottom + spacing.md,
        },
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
