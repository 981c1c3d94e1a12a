import { useState } from 'react';

import { useDealActions } from '../../hooks/useDealActions';
import { useTranslations } from '../../hooks/useTranslations';
import { Button, Dialog, IconButton, ListRow, Sheet } from '../ui';

export function DealMenu({ dealId }: { dealId: string }) {
  const t = useTranslations();
  const { duplicateAction, deleteAction } = useDealActions(dealId);
  const [overlay, setOverlay] = useState<'menu' | 'deleteDialog' | null>(null);
  const closeOverlay = () => setOverlay(null);

  function duplicateDeal() {
    closeOverlay();
    duplicateAction.start();
  }

  function deleteDeal() {
    closeOverlay();
    deleteAction.start();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        color="onPrimaryContainer"
        accessibilityLabel={t.detail.moreActions}
        onPress={() => setOverlay('menu')}
      />
      <Sheet
        isVisible={overlay === 'menu'}
        title={t.detail.moreActions}
        dismissKind="cancel"
        onDismiss={closeOverlay}
      >
        <ListRow
          icon="copy-outline"
          title={t.detail.duplicate}
          subtitle={t.detail.duplicateHint}
          onPress={duplicateDeal}
        />
        <ListRow
          icon="trash-outline"
          title={t.detail.delete}
          isDestructive
          onPress={() => setOverlay('deleteDialog')}
        />
      </Sheet>
      <Dialog
        isVisible={overlay === 'deleteDialog'}
        title={t.detail.deleteTitle}
        message={t.detail.deleteMessage}
        onDismiss={closeOverlay}
      >
        <Button label={t.detail.confirmDelete} variant="destructive" onPress={deleteDeal} />
        <Button label={t.common.cancel} variant="text" onPress={closeOverlay} />
      </Dialog>
    </>
  );
}
