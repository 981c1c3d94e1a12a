import { useState } from 'react';

import { useSaveForm } from './useSaveForm';
import { useDependencies } from '../../contexts/DependenciesContext';
import type { PhotoKind } from '../../domain/deal/dealFiles';
import { normalizePickedPhoto } from '../../services/dealPhotos';
import { pickPhoto, type PhotoSource } from '../../services/pickPhoto';

export function usePhotoPicker(photoKind: PhotoKind) {
  const dependencies = useDependencies();
  const { saveChanges } = useSaveForm();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  /** Returns the URI of the normalized photo, or null when there is none. */
  async function pickNormalizedPhoto(source: PhotoSource): Promise<string | null> {
    // Android may destroy the activity while the picker is open.
    const deal = await saveChanges();
    const result = await pickPhoto(dependencies, source, { dealId: deal.id, photoKind });
    setIsCameraDenied(result.kind === 'permissionDenied');
    return result.kind === 'picked' ? normalizePickedPhoto(dependencies, result.uri) : null;
  }

  return { isCameraDenied, pickNormalizedPhoto };
}
