import { Button, Notice, ScreenHeader, ScrollScreen, Text, TextField } from '../components/ui';
import { CONFIRMATION_WORD, useDeleteAllData } from '../hooks/useDeleteAllData';
import { useTranslations } from '../hooks/useTranslations';

export function DeleteAllScreen() {
  const t = useTranslations();
  const { confirmationText, setConfirmationText, isConfirmed, deleteAction } = useDeleteAllData();
  return (
    <ScrollScreen
      header={<ScreenHeader title={t.settings.deleteAll} />}
      footer={
        <Button
          label={t.settings.deleteAllConfirm}
          icon="trash-outline"
          variant="destructive"
          isDisabled={!isConfirmed}
          isLoading={deleteAction.isRunning}
          onPress={deleteAction.start}
        />
      }
    >
      <Notice
        tone="error"
        icon="warning"
        title={t.settings.deleteAllTitle}
        message={t.settings.deleteAllMessage}
      />
      <Text variant="detail" color="onSurfaceVariant">
        {t.settings.deleteAllKept}
      </Text>
      <TextField
        label={t.settings.deleteAllPrompt(CONFIRMATION_WORD)}
        value={confirmationText}
        onChangeText={setConfirmationText}
        autoCapitalize="characters"
        isLast
      />
    </ScrollScreen>
  );
}
