import { CostRows } from './CostRows';
import { formatVehicleName } from '../../domain/deal/dealText';
import type { Deal } from '../../domain/deal/types';
import { COST_KEYS, type CostKey } from '../../domain/report/costInputs';
import { useCostsForm } from '../../hooks/records/useCostsForm';
import { useTranslations } from '../../hooks/useTranslations';
import { formatSalePrice } from '../../i18n/formatDeal';
import { formatFieldError } from '../../i18n/formatFieldError';
import {
  Button,
  Card,
  DetailRow,
  Notice,
  ScreenHeader,
  ScrollScreen,
  SectionHeader,
  TextField,
  type FieldMessage,
} from '../ui';
import { UnsavedChangesGuard } from '../UnsavedChangesGuard';

export function CostsForm({ deal }: { deal: Deal }) {
  const t = useTranslations();
  const form = useCostsForm(deal);
  const { saveAction } = form;

  function getMessage(key: CostKey): FieldMessage {
    const error = form.getError(key);
    return error
      ? { tone: 'error', text: formatFieldError(t, 'salePrice', error) }
      : { tone: 'neutral', text: t.report.costHints[key] };
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title={t.report.costsTitle} />}
      footer={
        <Button label={t.common.save} isLoading={saveAction.isRunning} onPress={saveAction.start} />
      }
    >
      <SectionHeader title={formatVehicleName(deal.vehicle) || t.deal.untitled} />
      <Notice tone="info" icon="lock-closed-outline" message={t.report.costsPrivate} />
      {COST_KEYS.map((key) => (
        <TextField
          key={key}
          inputRef={form.inputRefs[key]}
          label={t.report[key]}
          value={form.inputs[key]}
          placeholder={t.form.optional}
          message={getMessage(key)}
          inputMode="decimal"
          isLast={key === COST_KEYS.at(-1)}
          onChangeText={(text) => form.changeInput(key, text)}
          onBlur={() => form.finishInput(key)}
        />
      ))}
      <Card>
        <DetailRow label={t.report.salePrice} value={formatSalePrice(t, deal.salePrice)} />
        <CostRows costs={form.costs} salePrice={deal.salePrice} />
      </Card>
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges} onSave={saveAction.start} />
    </ScrollScreen>
  );
}
