import { useState } from 'react';

import { useDealEditor } from '../../contexts/DealEditorContext';
import { useDependencies } from '../../contexts/DependenciesContext';
import { usePreferences } from '../../contexts/PreferencesContext';
import { setFieldValues } from '../../domain/form/formEdits';
import { useColors } from '../../hooks/useColors';
import { useTranslations } from '../../hooks/useTranslations';
import { formatDate } from '../../i18n/formatDate';
import { FieldBox, FieldFrame, Sheet, Touchable } from '../ui';

export function SaleDateField() {
  const t = useTranslations();
  const colors = useColors();
  const { colorScheme } = usePreferences();
  const { DatePicker } = useDependencies();
  const saleDate = useDealEditor((state) => state.form.values.saleDate);
  const editForm = useDealEditor((state) => state.editForm);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t.deal.fields.saleDate;
  const dateText = formatDate(t, saleDate);
  const closePicker = () => setIsPickerOpen(false);

  return (
    <FieldFrame label={label}>
      <Touchable aria-label={`${label}, ${dateText}`} onPress={() => setIsPickerOpen(true)}>
        <FieldBox text={dateText} icon="calendar-outline" />
      </Touchable>
      {isPickerOpen && (
        <DatePicker
          isoDate={saleDate}
          locale={t.common.locale}
          colorScheme={colorScheme}
          accentColor={colors.primary}
          renderSheet={(calendar) => (
            <Sheet isVisible title={label} onDismiss={closePicker}>
              {calendar}
            </Sheet>
          )}
          onChange={(isoDate) => editForm((form) => setFieldValues(form, { saleDate: isoDate }))}
          onClose={closePicker}
        />
      )}
    </FieldFrame>
  );
}
