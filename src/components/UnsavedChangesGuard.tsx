import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

import { Button, Dialog } from './ui';
import { useTranslations } from '../hooks/useTranslations';

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean;
  /** The screen's own Save action, which also leaves the screen. */
  onSave: () => void;
  /** Tried first. The user is asked only when it resolves to false. */
  saveWithoutAsking?: () => Promise<boolean>;
}

/** Intercepts every way of leaving the screen, Android's Back and iOS's swipe included. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
  onSave,
  saveWithoutAsking,
}: UnsavedChangesGuardProps) {
  const t = useTranslations();
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  const closeDialog = () => setLeaveAction(null);

  usePreventRemove(hasUnsavedChanges, async ({ data: { action } }) => {
    if (await saveWithoutAsking?.()) navigation.dispatch(action);
    else setLeaveAction(action);
  });

  function saveChanges() {
    closeDialog();
    onSave();
  }

  function discardChanges() {
    closeDialog();
    if (leaveAction) navigation.dispatch(leaveAction);
  }

  return (
    <Dialog
      isVisible={leaveAction !== null}
      title={t.common.unsavedTitle}
      message={t.common.unsavedMessage}
      onDismiss={closeDialog}
    >
      <Button label={t.common.saveChanges} onPress={saveChanges} />
      <Button label={t.common.keepEditing} variant="tonal" onPress={closeDialog} />
      <Button label={t.common.discardChanges} variant="destructiveText" onPress={discardChanges} />
    </Dialog>
  );
}
