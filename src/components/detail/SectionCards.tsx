import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { formatAddressLines } from '../../domain/deal/dealText';
import type { Deal, PartyRole } from '../../domain/deal/types';
import { formatPrice } from '../../domain/money';
import { STATE_NAMES } from '../../domain/usStates';
import { getSectionEditorPath } from '../../hooks/navigation';
import { useTranslations } from '../../hooks/useTranslations';
import { formatDate } from '../../i18n/formatDate';
import { formatOdometer } from '../../i18n/formatDeal';
import type { DealSection } from '../../stores/dealEditorStore';
import { spacing } from '../../theme/spacing';
import { StoredSignatureThumbnail } from '../signing/SignatureThumbnail';
import { DetailRow, Tag, Text } from '../ui';
import { DetailCard } from './DetailCard';

function openSectionEditor(deal: Deal, section: DealSection): void {
  router.navigate(getSectionEditorPath(deal.id, section));
}

export function VehicleCard({ deal }: { deal: Deal }) {
  const t = useTranslations();
  const { vehicle } = deal;
  const { fields } = t.deal;
  return (
    <DetailCard title={t.deal.sections.vehicle} onEdit={() => openSectionEditor(deal, 'vehicle')}>
      <DetailRow label={fields.body} value={vehicle.body} />
      <DetailRow label={fields.color} value={vehicle.color} />
      <DetailRow
        label={fields.odometer}
        value={formatOdometer(t, vehicle) || t.detail.notEntered}
      />
      <DetailRow label={fields.titleNumber} value={vehicle.titleNumber} />
      <DetailRow
        label={fields.titleState}
        value={vehicle.titleState && STATE_NAMES[vehicle.titleState]}
      />
      <DetailRow
        label={fields.titleBrand}
        value={vehicle.titleBrand && t.deal.titleBrands[vehicle.titleBrand]}
        valueColor="warning"
      />
    </DetailCard>
  );
}

export function SaleCard({ deal }: { deal: Deal }) {
  const t = useTranslations();
  const { fields } = t.deal;
  return (
    <DetailCard title={t.deal.sections.sale} onEdit={() => openSectionEditor(deal, 'sale')}>
      <DetailRow
        label={fields.salePrice}
        value={deal.salePrice === null ? t.detail.notEntered : formatPrice(deal.salePrice)}
      />
      <DetailRow label={fields.paymentMethod} value={t.deal.paymentMethods[deal.paymentMethod]} />
      <DetailRow label={fields.saleState} value={deal.saleState && STATE_NAMES[deal.saleState]} />
      <DetailRow label={t.detail.notaryPage} value={deal.hasNotaryPage ? t.detail.included : ''} />
      <DetailRow label={fields.notes} value={deal.notes} />
    </DetailCard>
  );
}

/** Renders nothing when the deal has no party in `role`. */
export function PartyCard({ deal, role }: { deal: Deal; role: PartyRole }) {
  const t = useTranslations();
  const party = deal.parties[role];
  const signature = deal.signatures[role];
  if (!party) return null;
  return (
    <DetailCard title={t.deal.roles[role]} onEdit={() => openSectionEditor(deal, role)}>
      <View>
        {party.businessName !== '' && <Text variant="bodyMedium">{party.businessName}</Text>}
        <Text variant="bodyMedium">{party.name || t.detail.notEntered}</Text>
        {formatAddressLines(party).map((line, index) => (
          <Text key={index} selectable variant="detail" color="onSurfaceVariant">
            {line}
          </Text>
        ))}
      </View>
      <DetailRow label={t.deal.fields.phone} value={party.phone} />
      <DetailRow label={t.deal.fields.licenseNo} value={party.licenseNo} />
      {role === 'seller' && <DetailRow label={t.deal.fields.dealerNo} value={deal.dealerNo} />}
      <View style={styles.signatureRow}>
        {signature ? (
          <>
            <Text variant="caption" color="onSurfaceVariant" style={styles.signatureSource}>
              {t.detail.signatureSources[signature.source](formatDate(t, signature.signedDate))}
            </Text>
            <StoredSignatureThumbnail role={role} signature={signature} />
          </>
        ) : (
          <Tag label={t.signing.states.unsigned} tone="neutral" />
        )}
      </View>
    </DetailCard>
  );
}

const styles = StyleSheet.create({
  signatureRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  signatureSource: { flex: 1 },
});
