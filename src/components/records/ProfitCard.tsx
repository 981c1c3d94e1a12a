import { Divider } from 'react-native-paper';

import { IconMessage } from './IconMessage';
import { ProfitRow } from './ProfitRow';
import { formatShortPrice } from '../../domain/money';
import type { TaxReport } from '../../domain/report/taxReport';
import { useTranslations } from '../../hooks/useTranslations';
import { Card, DetailRow } from '../ui';

export function ProfitCard({ report }: { report: TaxReport }) {
  const t = useTranslations();
  if (report.profit === null) {
    return (
      <Card>
        <IconMessage
          icon="trending-up"
          title={t.report.noProfitTitle}
          message={t.report.noProfitMessage}
        />
      </Card>
    );
  }
  return (
    <Card>
      <DetailRow label={t.report.costedSales} value={formatShortPrice(report.costedSales)} />
      <Divider bold />
      <DetailRow label={t.report.purchaseCost} value={formatShortPrice(report.purchaseCost)} />
      <Divider bold />
      <DetailRow label={t.report.repairsAndFees} value={formatShortPrice(report.repairsAndFees)} />
      <Divider bold />
      <ProfitRow profit={report.profit} />
    </Card>
  );
}
