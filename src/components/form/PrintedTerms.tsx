import { useDealEditor } from '../../contexts/DealEditorContext';
import {
  AS_IS_CLAUSE,
  BUYERS_GUIDE_CLAUSE,
  formatBrandDisclosure,
  formatOdometerDisclosure,
  TRANSFER_CLAUSE,
} from '../../domain/billOfSale/clauses';
import { parseFormVehicle } from '../../domain/form/formConversion';
import { useTranslations } from '../../hooks/useTranslations';
import { Notice, SectionHeader, Text } from '../ui';

/** Every clause that the bill of sale will print, read-only. */
export function PrintedTerms() {
  const t = useTranslations();
  const odometerDisclosure = useDealEditor(({ form }) =>
    formatOdometerDisclosure(parseFormVehicle(form.values)),
  );
  const titleBrand = useDealEditor((state) => state.form.values.titleBrand);
  const isDealer = useDealEditor((state) => state.form.values.dealerNo.trim() !== '');
  return (
    <>
      <SectionHeader title={t.signing.terms} />
      <Text variant="detail" color="onSurfaceVariant">
        {t.sale.printedTermsNote}
      </Text>
      {titleBrand !== '' && (
        <Notice
          tone="warning"
          title={t.deal.fields.titleBrand}
          message={formatBrandDisclosure(titleBrand)}
        />
      )}
      <Notice tone="neutral" title={t.sale.asIsTitle} message={AS_IS_CLAUSE} />
      {isDealer && (
        <Notice tone="neutral" title={t.sale.buyersGuideTitle} message={BUYERS_GUIDE_CLAUSE} />
      )}
      <Notice tone="neutral" title={t.sale.transferTitle} message={TRANSFER_CLAUSE} />
      <Notice tone="neutral" title={t.sale.odometerTitle} message={odometerDisclosure} />
    </>
  );
}
