import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { DealSummary } from '../../domain/deal/dealList';
import { formatVehicleName } from '../../domain/deal/dealText';
import { joinNonEmpty } from '../../domain/text';
import { useColors } from '../../hooks/useColors';
import { useTranslations } from '../../hooks/useTranslations';
import { formatDate } from '../../i18n/formatDate';
import { formatSalePrice } from '../../i18n/formatDeal';
import { radius, spacing } from '../../theme/spacing';
import { StatusChip } from '../deal/StatusChip';
import { Icon, Text, Touchable } from '../ui';

const MIN_TEXT_WIDTH = 124;

interface DealRowProps {
  deal: DealSummary;
  isFirst: boolean;
  isLast: boolean;
}

/** The rows of a month join into one card, which `isFirst` and `isLast` round off. */
export const DealRow = memo(function DealRow({ deal, isFirst, isLast }: DealRowProps) {
  const t = useTranslations();
  const colors = useColors();
  // With large text, the price and the status wrap below the text beside them.
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  const title = formatVehicleName(deal) || deal.vin || t.deal.untitled;
  const buyerName = deal.buyerName || t.deal.noBuyer;
  const price = formatSalePrice(t, deal.salePrice);
  const date = formatDate(t, deal.saleDate, 'monthAndDay');
  const accessibilityLabel = joinNonEmpty(
    [
      title,
      buyerName,
      price,
      date,
      t.deal.statuses[deal.status],
      deal.pdfOutdated ? t.deal.pdfOutdated : null,
    ],
    ', ',
  );

  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Divider bold />}
      <Touchable
        aria-label={accessibilityLabel}
        onPress={() => router.navigate(`/deals/${deal.id}`)}
        style={styles.row}
      >
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={2} style={[styles.title, { flexBasis }]}>
            {title}
          </Text>
          <Text
            variant={deal.salePrice === null ? 'detail' : 'bodyStrong'}
            color={deal.salePrice === null ? 'hint' : 'onSurface'}
          >
            {price}
          </Text>
        </View>
        <View style={styles.line}>
          <View style={[styles.subtitle, { flexBasis }]}>
            <Text
              variant="detail"
              color="onSurfaceVariant"
              numberOfLines={1}
              style={styles.buyerName}
            >
              {buyerName}
            </Text>
            <Text variant="detail" color="onSurfaceVariant">{` · ${date}`}</Text>
          </View>
          {deal.pdfOutdated && <Icon name="alert-circle" size={18} color="warning" />}
          <StatusChip status={deal.status} />
        </View>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  title: { flexGrow: 1, flexShrink: 1 },
  subtitle: { flexGrow: 1, flexShrink: 1, flexDirection: 'row' },
  buyerName: { flexShrink: 1 },
});
