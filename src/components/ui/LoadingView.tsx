import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '../../hooks/useColors';
import { useTranslations } from '../../hooks/useTranslations';
import { spacing } from '../../theme/spacing';

export function LoadingView() {
  const colors = useColors();
  const t = useTranslations();
  return (
    <ActivityIndicator
      aria-label={t.common.loading}
      size="large"
      color={colors.onPrimaryContainer}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: spacing.xxl },
});
