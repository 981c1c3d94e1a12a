import { useDealEditor } from '../../contexts/DealEditorContext';
import { MAX_TEXT_LENGTHS } from '../../domain/deal/limits';
import { PAYMENT_METHODS } from '../../domain/deal/types';
import { parsePriceCents } from '../../domain/money';
import { useTranslations } from '../../hooks/useTranslations';
import { StateCautions } from '../guidance/StateCautions';
import { Columns } from '../ui';
import { listOptions, listStateOptions, WIDE_COLUMNS } from './fieldOptions';
import { FormNote } from './FormNote';
import { FormSection } from './FormSection';
import { FormSelectField } from './FormSelectField';
import { FormTextField } from './FormTextField';
import { SaleDateField } from './SaleDateField';

function NotesField() {
  const t = useTranslations();
  const length = useDealEditor((state) => state.form.values.notes.trim().length);
  return (
    <FormTextField
      name="notes"
      label={t.common.optional(t.deal.fields.notes)}
      placeholder={t.sale.notesPlaceholder}
      hint={
        length > 0
          ? { tone: 'neutral', text: t.sale.notesHint(length, MAX_TEXT_LENGTHS.notes) }
          : undefined
      }
    />
  );
}

function SaleStateCautions() {
  const saleState = useDealEditor((state) => state.form.values.saleState);
  const isDealer = useDealEditor((state) => state.form.values.dealerNo.trim() !== '');
  const hasNotaryPage = useDealEditor((state) => state.form.hasNotaryPage);
  const editForm = useDealEditor((state) => state.editForm);
  return (
    <StateCautions
      saleState={saleState}
      isDealer={isDealer}
      hasNotaryPage={hasNotaryPage}
      onNotaryPageChange={(isIncluded) =>
        editForm((form) => ({ ...form, hasNotaryPage: isIncluded }))
      }
    />
  );
}

export function SaleSection() {
  const t = useTranslations();
  return (
    <FormSection name="sale" title={t.deal.sections.sale}>
      <Columns minWidths={WIDE_COLUMNS}>
        <FormTextField name="salePrice" font="bold" placeholder="$" />
        <SaleDateField />
      </Columns>
      <FormNote
        tone="warning"
        text={t.sale.giftWarning}
        isShown={({ values }) => parsePriceCents(values.salePrice) === 0}
      />
      <Columns minWidths={WIDE_COLUMNS}>
        <FormSelectField
          name="paymentMethod"
          options={listOptions(PAYMENT_METHODS, t.deal.paymentMethods)}
        />
        <FormSelectField name="saleState" options={listStateOptions(t)} />
      </Columns>
      <SaleStateCautions />
      <NotesField />
    </FormSection>
  );
}
