import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { CostRows } from './CostRows';
import type { Deal } from '../../domain/deal/types';
import { useTranslations } from '../../hooks/useTranslations';
import { DetailCard } from '../detail/DetailCard';
import { Icon, Text } from '../ui';

export function CostsCard({ deal }: { deal: Deal }) {
  const t = useTranslations();
  const hasCosts = deal.purchaseCost !== null || deal.repairsAndFees !== null;
  return (
    <DetailCard
      title={t.report.costsTitle}
      onEdit={() => router.navigate(`/deals/${deal.id}/costs`)}
    >
      {hasCosts ? (
        <CostRows costs={deal} salePrice={deal.salePrice} />
      ) : (
        <Text variant="detail" color="onSurfaceVariant">
          {t.report.costsEmpty}
        </Text>
      )}
      <View style={styles.privacyRow}>
        <Icon name="lock-closed-outline" size={14} color="hint" />
        <Text variant="caption" color="hint" style={styles.privacyText}>
          {t.report.costsPrivate}
        </Text>
      </View>
    </DetailCard>
  );
}

const styles = StyleSheet.create({
  privacyRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  privacyText: { flex: 1 },
});
