import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { TaxReport } from '../../domain/report/taxReport';
import { useColors } from '../../hooks/useColors';
import { useTranslations } from '../../hooks/useTranslations';
import { MIN_TOUCH_TARGET, radius, spacing } from '../../theme/spacing';
import { Icon, Text, Touchable } from '../ui';

/** Leads to the deals that the profit leaves out. Renders nothing when there are none. */
export function UncostedDealsLink({ report }: { report: TaxReport }) {
  const t = useTranslations();
  const colors = useColors();
  const uncostedCount = report.dealCount - report.costedDealCount;
  if (uncostedCount === 0) return null;
  return (
    <Touchable
      onPress={() => router.navigate(`/report/${report.year}/costs`)}
      style={[styles.link, { backgroundColor: colors.warningContainer }]}
    >
      <Text variant="detail" color="warning" style={styles.label}>
        {t.report.uncostedCount(uncostedCount)}
      </Text>
      <Icon name="chevron-forward" size={18} color="warning" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.button,
  },
  label: { flex: 1 },
});
