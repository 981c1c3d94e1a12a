import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useDependencies } from '../../contexts/DependenciesContext';
import { getInitialCropRect } from '../../domain/signature/cropRect';
import { cropSignature } from '../../services/cropSignature';
import type { StoredPhoto } from '../../services/dealPhotos';
import type { SignatureImage } from '../../services/saveSignature';
import { playErrorHaptic } from '../haptics';
import { useTranslations } from '../useTranslations';

function encodePngDataUri(pngBytes: Uint8Array): string {
  return `data:image/png;base64,${btoa(Array.from(pngBytes, (byte) => String.fromCharCode(byte)).join(''))}`;
}

/** Previews the cleaned-up content of the crop box. `adoptCrop` passes exactly that image on. */
export function useSignatureCrop(photo: StoredPhoto, onSign: (image: SignatureImage) => void) {
  const t = useTranslations();
  const dependencies = useDependencies();
  const [initialCropRect] = useState(() => getInitialCropRect(photo.imageSize));
  const [cropRect, setCropRect] = useState(initialCropRect);
  const [hasTriedAdopting, setHasTriedAdopting] = useState(false);

  const {
    data: crop,
    isError,
    isFetching,
  } = useQuery({
    queryKey: ['signatureCrop', photo, cropRect],
    queryFn: () => cropSignature(dependencies, photo, cropRect),
    placeholderData: keepPreviousData,
    staleTime: 'static',
  });
  const image = crop?.kind === 'cropped' ? crop.image : null;

  function adoptCrop() {
    setHasTriedAdopting(true);
    if (image) onSign(image);
    else playErrorHaptic();
  }

  function getErrorMessage(): string | null {
    if (isError) return t.signing.cropFailed;
    if (!hasTriedAdopting || !crop || crop.kind === 'cropped') return null;
    return t.signing.cropErrors[crop.kind];
  }

  return {
    initialCropRect,
    setCropRect,
    previewUri: image && encodePngDataUri(image.pngBytes),
    isCropping: isFetching,
    errorMessage: getErrorMessage(),
    adoptCrop,
  };
}
