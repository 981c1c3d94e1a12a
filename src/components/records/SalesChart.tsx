import { StyleSheet, View } from 'react-native';

import { formatShortPrice } from '../../domain/money';
import type { MonthSales } from '../../domain/report/taxReport';
import { useColors } from '../../hooks/useColors';
import { useTranslations } from '../../hooks/useTranslations';
import { formatDate } from '../../i18n/formatDate';
import { spacing } from '../../theme/spacing';
import { Text, Touchable } from '../ui';

const MAX_BAR_HEIGHT = 136;
/** A month without sales keeps a mark on the baseline. */
const MIN_BAR_HEIGHT = 4;
const BAR_MARGIN = 3;

interface SalesChartProps {
  months: MonthSales[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/**
 * A screen reader reads each bar as an image with its month's figures. Twelve bars cannot each be
 * 44 points wide, so tapping one is only a shortcut for the buttons of `MonthStepper`.
 */
export function SalesChart({ months, selectedIndex, onSelect }: SalesChartProps) {
  const t = useTranslations();
  const colors = useColors();
  const maxSales = Math.max(1, ...months.map(({ sales }) => sales));
  return (
    <View role="group" aria-label={t.report.chart} style={styles.chart}>
      {months.map(({ month, dealCount, sales }, index) => {
        const monthName = formatDate(t, `${month}-01`, 'month');
        const isSelected = index === selectedIndex;
        const height = MIN_BAR_HEIGHT + (sales / maxSales) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
        const unselectedColor = dealCount > 0 ? colors.primaryMuted : colors.outlineVariant;
        return (
          <Touchable
            key={month}
            role="img"
            aria-label={`${monthName}, ${t.home.dealCount(dealCount)}, ${formatShortPrice(sales)}`}
            onPress={() => onSelect(index)}
            style={styles.column}
          >
            <View style={styles.barArea}>
              <View
                style={[
                  styles.bar,
                  { height, backgroundColor: isSelected ? colors.primary : unselectedColor },
                ]}
              />
            </View>
            <Text
              variant={isSelected ? 'label' : 'caption'}
              color={isSelected ? 'onSurface' : 'hint'}
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {monthName.charAt(0)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -BAR_MARGIN, marginTop: spacing.sm },
  column: { flex: 1, gap: spacing.xs },
  barArea: { height: MAX_BAR_HEIGHT, justifyContent: 'flex-end' },
  bar: { marginHorizontal: BAR_MARGIN, borderRadius: 5 },
});
