import { StyleSheet, View } from 'react-native';

import { formatShortPrice } from '../../domain/money';
import { useTranslations } from '../../hooks/useTranslations';
import { spacing } from '../../theme/spacing';
import { Text } from '../ui';

/** `profit` is in cents. A negative one is labeled as a loss, so color is not the only sign. */
export function ProfitRow({ profit }: { profit: number }) {
  const t = useTranslations();
  const isLoss = profit < 0;
  return (
    <View accessible style={styles.row}>
      <Text variant="detailStrong">{isLoss ? t.report.loss : t.report.profit}</Text>
      <Text variant="title" color={isLoss ? 'error' : 'success'} maxFontSizeMultiplier={1.6}>
        {formatShortPrice(profit)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
