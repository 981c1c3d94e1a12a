import { StyleSheet, View } from 'react-native';

import { formatShortPrice } from '../../domain/money';
import type { MonthSales } from '../../domain/report/taxReport';
import { useTranslations } from '../../hooks/useTranslations';
import { formatDate } from '../../i18n/formatDate';
import { spacing } from '../../theme/spacing';
import { DetailRow, IconButton } from '../ui';

interface MonthStepperProps {
  months: MonthSales[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** The figures of the selected month, between buttons that select its neighbors. */
export function MonthStepper({ months, selectedIndex, onSelect }: MonthStepperProps) {
  const t = useTranslations();
  const selectedMonth = months[selectedIndex];
  if (!selectedMonth) return null;

  const { month, dealCount, sales } = selectedMonth;
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        color="onPrimaryContainer"
        accessibilityLabel={t.report.previousMonth}
        isDisabled={selectedIndex === 0}
        onPress={() => onSelect(selectedIndex - 1)}
      />
      <View aria-live="polite" style={styles.figures}>
        <DetailRow
          label={`${formatDate(t, `${month}-01`, 'month')} · ${t.home.dealCount(dealCount)}`}
          value={formatShortPrice(sales)}
          valueVariant="bodyStrong"
        />
      </View>
      <IconButton
        icon="chevron-forward"
        color="onPrimaryContainer"
        accessibilityLabel={t.report.nextMonth}
        isDisabled={selectedIndex === months.length - 1}
        onPress={() => onSelect(selectedIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.lg,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  figures: { flex: 1, paddingVertical: spacing.sm },
});
