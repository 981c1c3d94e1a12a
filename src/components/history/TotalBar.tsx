import { StyleSheet, View } from 'react-native';

import type { DealFilter, DealTotals } from '../../domain/deal/dealList';
import { formatShortPrice } from '../../domain/money';
import { useColors } from '../../hooks/useColors';
import { useTranslations } from '../../hooks/useTranslations';
import type { Translations } from '../../i18n';
import { radius, spacing } from '../../theme/spacing';
import { Text } from '../ui';

function getTotalLabel(t: Translations, { searchQuery, saleYear }: DealFilter): string {
  if (searchQuery.trim() !== '') return t.home.totalOfMatches;
  return saleYear === null ? t.home.total : t.home.totalInYear(saleYear);
}

export function TotalBar({ filter, totals }: { filter: DealFilter; totals: DealTotals }) {
  const t = useTranslations();
  const colors = useColors();
  return (
    <View accessible style={[styles.bar, { backgroundColor: colors.primaryContainer }]}>
      <View>
        <Text variant="detail" color="onPrimaryContainer">
          {getTotalLabel(t, filter)}
        </Text>
        <Text variant="headline" style={styles.amount}>
          {formatShortPrice(totals.totalCents)}
        </Text>
      </View>
      <View style={styles.counts}>
        <Text variant="bodyMedium" color="onPrimaryContainer">
          {t.home.dealCount(totals.dealCount)}
        </Text>
        {totals.notCompletedCount > 0 && (
          <Text variant="caption" color="onPrimaryContainer">
            {t.home.notCompletedCount(totals.notCompletedCount)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  amount: { fontSize: 28, lineHeight: 34 },
  counts: { flexGrow: 1, alignItems: 'flex-end' },
});
