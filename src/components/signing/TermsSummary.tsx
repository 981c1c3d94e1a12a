import { StyleSheet, View } from 'react-native';

import { formatVehicleName } from '../../domain/deal/dealText';
import type { DealTerms } from '../../domain/deal/types';
import { formatPrice } from '../../domain/money';
import { useColors } from '../../hooks/useColors';
import { useTranslations } from '../../hooks/useTranslations';
import { formatDate } from '../../i18n/formatDate';
import { formatOdometer, formatSalePrice } from '../../i18n/formatDeal';
import { radius, spacing } from '../../theme/spacing';
import { DetailRow, Notice } from '../ui';

/** What a party is about to sign. */
export function TermsSummary({ terms }: { terms: DealTerms }) {
  const t = useTranslations();
  const colors = useColors();
  const { vehicle, salePrice, paymentMethod, notes } = terms;
  const priceText = salePrice
    ? `${formatPrice(salePrice)}, ${t.deal.paymentMethods[paymentMethod].toLowerCase()}`
    : formatSalePrice(t, salePrice);
  return (
    <>
      <View style={[styles.summary, { backgroundColor: colors.surfaceVariant }]}>
        <DetailRow label={t.deal.sections.vehicle} value={formatVehicleName(vehicle)} />
        <DetailRow label={t.deal.fields.vin} value={vehicle.vin} valueVariant="mono" />
        <DetailRow label={t.deal.fields.odometer} value={formatOdometer(t, vehicle)} />
        <DetailRow label={t.deal.fields.salePrice} value={priceText} />
        <DetailRow label={t.deal.fields.saleDate} value={formatDate(t, terms.saleDate)} />
        <DetailRow label={t.signing.terms} value={t.signing.asIs} />
        <DetailRow label={t.deal.fields.notes} value={notes} />
      </View>
      {vehicle.titleBrand !== '' && (
        <Notice
          tone="warning"
          icon="warning"
          title={t.signing.brandedTitle(t.deal.titleBrands[vehicle.titleBrand])}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, padding: spacing.md, borderRadius: radius.button },
});
