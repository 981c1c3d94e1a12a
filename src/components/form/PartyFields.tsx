import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDealEditor } from '../../contexts/DealEditorContext';
import { hasCompleteAddress, isBuyerRole } from '../../domain/deal/party';
import type { PartyRole } from '../../domain/deal/types';
import { parseFormParty } from '../../domain/form/formConversion';
import type { FieldName } from '../../domain/form/formFields';
import { useTranslations } from '../../hooks/useTranslations';
import { spacing } from '../../theme/spacing';
import { Button, Columns } from '../ui';
import { listStateOptions, UNIT_AND_CITY_COLUMNS, WIDE_COLUMNS } from './fieldOptions';
import { FormNote } from './FormNote';
import { FormSelectField } from './FormSelectField';
import { FormTextField } from './FormTextField';

/** Optional fields appear once one has a value, and stay when the user clears it. */
function useOptionalFields(fieldNames: FieldName[]) {
  const hasValue = useDealEditor(({ form }) => fieldNames.some((name) => form.values[name] !== ''));
  const [areShown, setAreShown] = useState(hasValue);
  if (hasValue && !areShown) setAreShown(true);
  return { areShown, showFields: () => setAreShown(true) };
}

/** The fields of any party. `children` are further buttons beside "Add business". */
export function PartyFields({ role, children }: PropsWithChildren<{ role: PartyRole }>) {
  const t = useTranslations();
  const businessFields = useOptionalFields(
    role === 'seller' ? ['seller.businessName', 'dealerNo'] : [`${role}.businessName`],
  );
  const contactFields = useOptionalFields([`${role}.phone`, `${role}.licenseNo`]);
  const hasContactFields = isBuyerRole(role) || contactFields.areShown;
  const hasDealerField = role === 'seller' && businessFields.areShown;
  // A seller's fields end the screen, so Return in the last one closes the keyboard.
  const isLastRow = !isBuyerRole(role) && !hasDealerField;

  return (
    <>
      {businessFields.areShown && <FormTextField name={`${role}.businessName`} />}
      <FormTextField
        name={`${role}.name`}
        label={businessFields.areShown ? t.form.signerName : t.deal.fields.name}
      />
      <FormTextField name={`${role}.address1`} />
      <Columns minWidths={UNIT_AND_CITY_COLUMNS}>
        <FormTextField name={`${role}.address2`} placeholder={t.form.optional} />
        <FormTextField name={`${role}.city`} />
      </Columns>
      <Columns>
        <FormSelectField name={`${role}.state`} options={listStateOptions(t)} />
        <FormTextField name={`${role}.zip`} isLast={isLastRow && !hasContactFields} />
      </Columns>
      <FormNote
        tone="neutral"
        text={t.form.addressMissing}
        isShown={({ values }) =>
          values[`${role}.name`] !== '' && !hasCompleteAddress(parseFormParty(values, role))
        }
      />
      {hasContactFields && (
        <Columns minWidths={WIDE_COLUMNS}>
          <FormTextField name={`${role}.phone`} placeholder={t.form.optional} />
          <FormTextField
            name={`${role}.licenseNo`}
            isLast={isLastRow}
            placeholder={t.form.optional}
          />
        </Columns>
      )}
      {hasDealerField && <FormTextField name="dealerNo" isLast placeholder={t.form.optional} />}
      <View style={styles.actions}>
        {children}
        {!businessFields.areShown && (
          <Button
            label={t.form.addBusiness}
            accessibilityLabel={`${t.form.addBusiness}, ${t.deal.roles[role]}`}
            icon="business-outline"
            variant="text"
            isCompact
            onPress={businessFields.showFields}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.md,
    marginVertical: -spacing.xs,
  },
});
