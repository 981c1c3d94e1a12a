import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { useDealEditor } from '../../contexts/DealEditorContext';
import { ODOMETER_STATUSES, ODOMETER_UNITS, TITLE_BRANDS } from '../../domain/deal/types';
import { setFieldValues } from '../../domain/form/formEdits';
import type { FormValues } from '../../domain/form/formFields';
import { useTranslations } from '../../hooks/useTranslations';
import { Columns } from '../ui';
import { listOptions, listStateOptions, WIDE_COLUMNS } from './fieldOptions';
import { FormNote } from './FormNote';
import { FormSection } from './FormSection';
import { FormSelectField } from './FormSelectField';
import { FormTextField } from './FormTextField';
import { ScanBarcodeButton } from './ScanBarcodeButton';
import { VinField } from './VinField';
import { WarningPrompt } from './WarningPrompt';

export function VehicleSection() {
  const t = useTranslations();
  const editForm = useDealEditor((state) => state.editForm);
  const odometerRef = useRef<TextInput>(null);

  function startOdometerEntry(changes: Partial<FormValues>) {
    editForm((form) => setFieldValues(form, changes));
    odometerRef.current?.focus();
  }

  return (
    <FormSection name="vehicle" title={t.deal.sections.vehicle} action={<ScanBarcodeButton />}>
      <VinField />
      <Columns>
        <FormTextField name="year" />
        <FormTextField name="make" />
      </Columns>
      <Columns>
        <FormTextField name="model" />
        <FormTextField name="body" />
      </Columns>
      <FormNote
        tone="neutral"
        text={t.review.bodyMissing}
        isShown={({ values }) => values.model !== '' && values.body.trim() === ''}
      />
      <Columns>
        <FormTextField name="color" />
        <FormTextField name="odometer" inputRef={odometerRef} />
      </Columns>
      <WarningPrompt
        warning="odometerFromTitle"
        onFix={() => startOdometerEntry({ odometer: '' })}
      />
      <WarningPrompt warning="odometerBelowTitle" onFix={() => odometerRef.current?.focus()} />
      <Columns minWidths={[130, 184]}>
        <FormSelectField
          name="odometerUnit"
          shortLabel={t.review.unit}
          options={listOptions(ODOMETER_UNITS, t.deal.odometerUnits)}
        />
        <FormSelectField
          name="odometerStatus"
          options={listOptions(ODOMETER_STATUSES, t.deal.odometerStatuses)}
        />
      </Columns>
      <WarningPrompt
        warning="exemptionNotByAge"
        onFix={() => startOdometerEntry({ odometerStatus: 'actual' })}
      />
      <Columns minWidths={WIDE_COLUMNS}>
        <FormTextField name="titleNumber" placeholder={t.form.optional} />
        <FormSelectField name="titleState" options={listStateOptions(t)} />
      </Columns>
      <FormSelectField
        name="titleBrand"
        options={[
          { value: '', label: t.review.noBrand },
          ...listOptions(TITLE_BRANDS, t.deal.titleBrands),
        ]}
      />
      <FormNote
        tone="warning"
        text={t.review.brandNote}
        isShown={({ values }) => values.titleBrand !== ''}
      />
    </FormSection>
  );
}
