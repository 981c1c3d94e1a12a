import { memo, type Dispatch, type SetStateAction } from 'react';

import type { SellerProfile } from '../../domain/deal/types';
import { validateOptionalText } from '../../domain/form/fieldValidation';
import { useProfileForm } from '../../hooks/useProfileForm';
import { useTranslations } from '../../hooks/useTranslations';
import { formatFieldError } from '../../i18n/formatFieldError';
import type { ProfileInputs } from '../../services/sellerProfile';
import { getKeyboardOptions, listStateOptions, WIDE_COLUMNS } from '../form/fieldOptions';
import {
  Button,
  Columns,
  ScreenHeader,
  ScrollScreen,
  SectionHeader,
  SelectField,
  Text,
  TextField,
} from '../ui';
import { UnsavedChangesGuard } from '../UnsavedChangesGuard';

interface ProfileFieldProps {
  fieldKey: keyof SellerProfile;
  value: string;
  isSubmitted: boolean;
  setInputs: Dispatch<SetStateAction<ProfileInputs>>;
  isOptional?: boolean;
}

const ProfileField = memo(function ProfileField({
  fieldKey,
  value,
  isSubmitted,
  setInputs,
  isOptional = false,
}: ProfileFieldProps) {
  const t = useTranslations();
  const error = isSubmitted ? validateOptionalText(fieldKey, value) : null;
  const fieldName = fieldKey === 'dealerNo' ? fieldKey : (`seller.${fieldKey}` as const);
  return (
    <TextField
      label={t.deal.fields[fieldKey]}
      value={value}
      placeholder={isOptional ? t.form.optional : undefined}
      message={error ? { tone: 'error', text: formatFieldError(t, fieldName, error) } : undefined}
      isLast={fieldKey === 'dealerNo'}
      onChangeText={(text) => setInputs((inputs) => ({ ...inputs, [fieldKey]: text }))}
      {...getKeyboardOptions(fieldKey)}
    />
  );
});

export function ProfileForm({ profile }: { profile: SellerProfile | null }) {
  const t = useTranslations();
  const { inputs, setInputs, isSubmitted, hasUnsavedChanges, saveAction } = useProfileForm(profile);
  const getFieldProps = (fieldKey: keyof SellerProfile) => ({
    fieldKey,
    value: inputs[fieldKey],
    isSubmitted,
    setInputs,
  });

  return (
    <ScrollScreen
      header={<ScreenHeader title={t.settings.profile} />}
      footer={<Button label={t.common.save} onPress={saveAction.start} />}
    >
      <Text variant="detail" color="onSurfaceVariant">
        {t.settings.profileIntro}
      </Text>
      <ProfileField {...getFieldProps('name')} />
      <ProfileField {...getFieldProps('address1')} />
      <Columns>
        <ProfileField {...getFieldProps('address2')} isOptional />
        <ProfileField {...getFieldProps('city')} />
      </Columns>
      <Columns>
        <SelectField
          label={t.deal.fields.state}
          value={inputs.state}
          options={listStateOptions(t)}
          onChange={(state) => setInputs({ ...inputs, state })}
        />
        <ProfileField {...getFieldProps('zip')} />
      </Columns>
      <Columns minWidths={WIDE_COLUMNS}>
        <ProfileField {...getFieldProps('phone')} isOptional />
        <ProfileField {...getFieldProps('licenseNo')} isOptional />
      </Columns>
      <SectionHeader title={t.settings.profileBusiness} />
      <ProfileField {...getFieldProps('businessName')} isOptional />
      <ProfileField {...getFieldProps('dealerNo')} isOptional />
      <Text variant="caption" color="onSurfaceVariant">
        {t.settings.profileBusinessHint}
      </Text>
      <UnsavedChangesGuard hasUnsavedChanges={hasUnsavedChanges} onSave={saveAction.start} />
    </ScrollScreen>
  );
}
