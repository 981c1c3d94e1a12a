import { useDealEditorStore } from '../../contexts/DealEditorContext';
import { useDependencies } from '../../contexts/DependenciesContext';
import { saveDealPhoto } from '../../services/dealPhotos';
import type { PhotoSource } from '../../services/pickPhoto';
import { useAction } from '../useAction';
import { useTranslations } from '../useTranslations';
import { usePhotoPicker } from './usePhotoPicker';

/** Adds the deal's second photo, and calls `onAdded` once it is stored. */
export function useSignaturePhoto(onAdded: () => void) {
  const t = useTranslations();
  const store = useDealEditorStore();
  const dependencies = useDependencies();
  const { isCameraDenied, pickNormalizedPhoto } = usePhotoPicker('signature');

  const addAction = useAction(async (source: PhotoSource) => {
    const photoUri = await pickNormalizedPhoto(source);
    if (photoUri === null) return;
    const dealId = store.getState().deal.id;
    store.setState({ deal: await saveDealPhoto(dependencies, dealId, 'signature', photoUri) });
    onAdded();
  }, t.errors.photoFailed);

  return { isCameraDenied, addAction };
}
