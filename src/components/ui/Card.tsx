import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors } from '../../hooks/useColors';
import { radius, spacing } from '../../theme/spacing';

export function Card({ style, ...props }: ViewProps) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderWidth: 1, borderRadius: radius.card },
});
