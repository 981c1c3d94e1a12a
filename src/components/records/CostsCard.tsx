import { router } from 'expo-router';

import { CostRows } from './CostRows';
import type { Deal } from '../../domain/deal/types';
import { useTranslations } from '../../hooks/useTranslations';
import { DetailCard } from '../detail/DetailCard';
import { PrivacyNote, Text } from '../ui';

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
      <PrivacyNote text={t.report.costsPrivate} />
    </DetailCard>
  );
}
