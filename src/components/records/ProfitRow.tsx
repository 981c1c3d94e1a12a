import { formatShortPrice } from '../../domain/money';
import { useTranslations } from '../../hooks/useTranslations';
import { DetailRow } from '../ui';

/** `profit` is in cents. A negative one is labeled as a loss, so color is not the only sign. */
export function ProfitRow({ profit }: { profit: number }) {
  const t = useTranslations();
  const isLoss = profit < 0;
  return (
    <DetailRow
      label={isLoss ? t.report.loss : t.report.profit}
      labelVariant="detailStrong"
      value={formatShortPrice(profit)}
      valueVariant="title"
      valueColor={isLoss ? 'error' : 'success'}
    />
  );
}
