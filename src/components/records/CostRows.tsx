import { Divider } from 'react-native-paper';

import { ProfitRow } from './ProfitRow';
import { formatShortPrice } from '../../domain/money';
import { calculateProfit, type DealCosts } from '../../domain/report/profit';
import { useTranslations } from '../../hooks/useTranslations';
import { DetailRow } from '../ui';

/** One deal's costs, and below them its profit or what the profit still needs. */
export function CostRows({ costs, salePrice }: { costs: DealCosts; salePrice: number | null }) {
  const t = useTranslations();
  const { purchaseCost, repairsAndFees } = costs;
  const profit = calculateProfit({ salePrice, purchaseCost, repairsAndFees });
  return (
    <>
      {purchaseCost !== null && (
        <DetailRow label={t.report.purchaseCost} value={formatShortPrice(purchaseCost)} />
      )}
      {repairsAndFees !== null && (
        <DetailRow label={t.report.repairsAndFees} value={formatShortPrice(repairsAndFees)} />
      )}
      <Divider bold />
      {profit === null ? (
        <DetailRow
          label={t.report.profit}
          value={purchaseCost === null ? t.report.profitNeedsCost : t.report.profitNeedsPrice}
          valueVariant="detail"
          valueColor="hint"
        />
      ) : (
        <ProfitRow profit={profit} />
      )}
    </>
  );
}
