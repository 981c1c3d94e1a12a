import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { useDealEditorStore } from '../../contexts/DealEditorContext';
import { useDependencies } from '../../contexts/DependenciesContext';
import { applyTitleScan } from '../../domain/form/scanEdits';
import { saveDealPhoto } from '../../services/dealPhotos';
import type { PhotoSource } from '../../services/pickPhoto';
import { scanTitle } from '../../services/scanTitle';
import { useAction } from '../useAction';
import { useTranslations } from '../useTranslations';
import { useEditorNavigation } from './useEditorNavigation';
import { usePhotoPicker } from './usePhotoPicker';
import { useSaveForm } from './useSaveForm';

/** A photo that is not stored with the deal yet. */
export interface ScanAttempt {
  photoUri: string;
  status: 'reading' | 'unreadable' | 'readerFailed';
}

export function useTitleScan() {
  const t = useTranslations();
  const navigation = useNavigation();
  const store = useDealEditorStore();
  const dependencies = useDependencies();
  const { saveForm } = useSaveForm();
  const { openNextStep } = useEditorNavigation('scan');
  const { isCameraDenied, pickNormalizedPhoto } = usePhotoPicker('title');
  const [attempt, setAttempt] = useState<ScanAttempt | null>(null);

  /** Review opens even when the photo cannot be stored, because the form has the scanned values. */
  async function openReviewWithPhoto(photoUri: string) {
    try {
      const { id } = await saveForm();
      store.setState({ deal: await saveDealPhoto(dependencies, id, 'title', photoUri) });
    } finally {
      openNextStep();
      setAttempt(null);
    }
  }

  const scanAction = useAction(async (source: PhotoSource) => {
    const photoUri = await pickNormalizedPhoto(source);
    if (photoUri === null) return;

    setAttempt({ photoUri, status: 'reading' });
    const scan = await scanTitle(dependencies, photoUri);
    if (!navigation.isFocused()) {
      setAttempt(null);
      return;
    }
    if (scan.kind !== 'read') {
      setAttempt({ photoUri, status: scan.kind });
      return;
    }
    store.getState().editForm((form) => applyTitleScan(form, scan.analysis));
    await openReviewWithPhoto(photoUri);
  }, t.errors.photoFailed);

  // An unreadable photo still serves for typing and cropping, unless the deal has one already.
  const skipAction = useAction(async () => {
    if (attempt && store.getState().deal.titlePhotoPath === null) {
      await openReviewWithPhoto(attempt.photoUri);
    } else {
      openNextStep();
    }
  }, t.errors.photoFailed);

  return { attempt, isCameraDenied, scanAction, skipAction };
}
