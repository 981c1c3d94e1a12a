import { StyleSheet, View } from 'react-native';

import { formatVehicleName } from '../../domain/deal/dealText';
import type { Deal } from '../../domain/deal/types';
import { useTranslations } from '../../hooks/useTranslations';
import { formatDate } from '../../i18n/formatDate';
import { formatSalePrice } from '../../i18n/formatDeal';
import { spacing } from '../../theme/spacing';
import { StatusChip } from '../deal/StatusChip';
import { Text } from '../ui';

export function DealHeadline({ deal }: { deal: Deal }) {
  const t = useTranslations();
  return (
    <View style={styles.headline}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="headline" style={styles.title}>
          {formatVehicleName(deal.vehicle) || t.deal.untitled}
        </Text>
        <StatusChip status={deal.status} />
      </View>
      {deal.vehicle.vin !== '' && (
        <Text selectable variant="mono" color="onSurfaceVariant">
          {deal.vehicle.vin}
        </Text>
      )}
      <View style={styles.priceRow}>
        {deal.salePrice !== null && (
          <Text variant="display">{formatSalePrice(t, deal.salePrice)}</Text>
        )}
        <Text variant="detail" color="onSurfaceVariant">
          {formatDate(t, deal.saleDate)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
