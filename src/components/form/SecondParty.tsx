import { useState } from 'react';

import { useDealEditor } from '../../contexts/DealEditorContext';
import {
  addSecondParty,
  removeSecondParty,
  type SecondPartyRole,
} from '../../domain/form/formEdits';
import { useTranslations } from '../../hooks/useTranslations';
import { Button, Dialog } from '../ui';
import { FormSection } from './FormSection';
import { PartyFields } from './PartyFields';
import { ScanBarcodeButton } from './ScanBarcodeButton';

interface SecondPartyProps {
  role: SecondPartyRole;
}

export function AddSecondPartyButton({ role }: SecondPartyProps) {
  const t = useTranslations();
  const isAdded = useDealEditor((state) => state.form.roles.includes(role));
  const editForm = useDealEditor((state) => state.editForm);
  const setScrollTarget = useDealEditor((state) => state.setScrollTarget);
  if (isAdded) return null;

  function addParty() {
    editForm((form) => addSecondParty(form, role));
    setScrollTarget(role);
  }

  return (
    <Button
      label={t.form.addParty[role]}
      icon="person-add-outline"
      variant="text"
      isCompact
      onPress={addParty}
    />
  );
}

function RemoveSecondPartyButton({ role }: SecondPartyProps) {
  const t = useTranslations();
  const hasName = useDealEditor((state) => state.form.values[`${role}.name`] !== '');
  const editForm = useDealEditor((state) => state.editForm);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const closeDialog = () => setIsDialogVisible(false);
  const removeParty = () => editForm((form) => removeSecondParty(form, role));

  return (
    <>
      <Button
        label={t.form.removeParty(t.deal.roles[role])}
        icon="person-remove-outline"
        variant="destructiveText"
        isCompact
        onPress={hasName ? () => setIsDialogVisible(true) : removeParty}
      />
      <Dialog
        isVisible={isDialogVisible}
        title={t.form.removeTitle(t.deal.roles[role])}
        message={t.form.removeMessage}
        onDismiss={closeDialog}
      >
        <Button label={t.form.remove} variant="destructive" onPress={removeParty} />
        <Button label={t.common.cancel} variant="text" onPress={closeDialog} />
      </Dialog>
    </>
  );
}

export function SecondPartySection({ role }: SecondPartyProps) {
  const t = useTranslations();
  const isAdded = useDealEditor((state) => state.form.roles.includes(role));
  if (!isAdded) return null;
  return (
    <FormSection
      name={role}
      title={t.deal.roles[role]}
      action={role === 'coBuyer' && <ScanBarcodeButton role={role} />}
    >
      <PartyFields role={role}>
        <RemoveSecondPartyButton role={role} />
      </PartyFields>
    </FormSection>
  );
}
