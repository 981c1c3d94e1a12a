import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { useDealEditor } from '../../contexts/DealEditorContext';
import { isPreStandardVehicle } from '../../domain/form/fieldValidation';
import type { FormValues } from '../../domain/form/formFields';
import { isWarningPending } from '../../domain/form/reviewWarnings';
import { getVinAgreement } from '../../domain/form/vinAgreement';
import { useTranslations } from '../../hooks/useTranslations';
import type { Translations } from '../../i18n';
import { Icon, type FieldMessage } from '../ui';
import { FormTextField } from './FormTextField';
import { WarningPrompt } from './WarningPrompt';

function getVinHint(t: Translations, values: FormValues): FieldMessage | undefined {
  const agreement = getVinAgreement(values);
  if (agreement?.isConsistent)
    return { tone: 'success', text: t.review.vinMatches(agreement.vehicleName) };
  if (agreement) return { tone: 'warning', text: t.review.vinDisagrees(agreement.vehicleName) };
  return isPreStandardVehicle(values)
    ? { tone: 'neutral', text: t.review.vinPreStandard }
    : undefined;
}

export function VinField() {
  const t = useTranslations();
  const inputRef = useRef<TextInput>(null);
  const hint = useDealEditor(useShallow((state) => getVinHint(t, state.form.values)));
  const needsConfirmation = useDealEditor(
    ({ form }) => isWarningPending(form, 'vinCheckDigit') || isWarningPending(form, 'vinRepaired'),
  );
  const hasWarning = needsConfirmation || hint?.tone === 'warning';
  const focusInput = () => inputRef.current?.focus();

  return (
    <>
      <FormTextField
        name="vin"
        font="mono"
        inputRef={inputRef}
        hint={hint}
        hasWarning={hasWarning}
        trailingIcon={
          hasWarning ? (
            <Icon name="warning" color="warning" />
          ) : (
            hint?.tone === 'success' && <Icon name="checkmark-circle" size={22} color="success" />
          )
        }
      />
      <WarningPrompt warning="vinCheckDigit" onFix={focusInput} />
      <WarningPrompt warning="vinRepaired" onFix={focusInput} />
    </>
  );
}
