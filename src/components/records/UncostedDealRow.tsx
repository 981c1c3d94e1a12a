import { router } from 'expo-router';

import { formatVehicleName } from '../../domain/deal/dealText';
import type { UncostedDeal } from '../../domain/report/taxReport';
import { useTranslations } from '../../hooks/useTranslations';
import { formatDate } from '../../i18n/formatDate';
import { formatSalePrice } from '../../i18n/formatDeal';
import { ListGroup, ListRow } from '../ui';

export function UncostedDealRow({ deal }: { deal: UncostedDeal }) {
  const t = useTranslations();
  const details = [
    formatDate(t, deal.saleDate, 'monthAndDay'),
    formatSalePrice(t, deal.salePrice),
    deal.buyerName,
  ];
  return (
    <ListGroup>
      <ListRow
        icon="car-outline"
        title={formatVehicleName(deal)}
        subtitle={details.join(' · ')}
        hasChevron
        onPress={() => router.navigate(`/deals/${deal.id}/costs`)}
      />
    </ListGroup>
  );
}
