import { useState } from 'react';

import { useSignaturePhoto } from '../../hooks/editor/useSignaturePhoto';
import { useTranslations } from '../../hooks/useTranslations';
import type { PhotoSource } from '../../services/pickPhoto';
import { CameraDeniedNotice } from '../scan/CameraDeniedNotice';
import { Button, ListRow, Sheet } from '../ui';

export function AddPhotoButton({ label, onAdded }: { label: string; onAdded: () => void }) {
  const t = useTranslations();
  const { isCameraDenied, addAction } = useSignaturePhoto(onAdded);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function addPhoto(source: PhotoSource) {
    setIsSheetVisible(false);
    addAction.start(source);
  }

  return (
    <>
      {isCameraDenied && <CameraDeniedNotice />}
      <Button
        label={label}
        variant="text"
        isCompact
        isLoading={addAction.isRunning}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t.signing.addPhotoTitle}
        dismissKind="cancel"
        onDismiss={() => setIsSheetVisible(false)}
      >
        <ListRow
          icon="camera-outline"
          title={t.scan.takePhoto}
          onPress={() => addPhoto('camera')}
        />
        <ListRow
          icon="images-outline"
          title={t.scan.choosePhoto}
          onPress={() => addPhoto('library')}
        />
      </Sheet>
    </>
  );
}
