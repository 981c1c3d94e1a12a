import { StyleSheet, View } from 'react-native';

import { useSignatureCrop } from '../../hooks/editor/useSignatureCrop';
import { usePhoto } from '../../hooks/usePhoto';
import { useTranslations } from '../../hooks/useTranslations';
import type { StoredPhoto } from '../../services/dealPhotos';
import { spacing } from '../../theme/spacing';
import { SignatureCropper } from '../photo/SignatureCropper';
import { Button, Notice, QueryFallback, Text } from '../ui';
import { SignatureThumbnail } from './SignatureThumbnail';
import type { SigningPanelProps } from './signingPanelProps';

function LoadedCropPanel({
  photo,
  party,
  isSaving,
  onSign,
}: SigningPanelProps & { photo: StoredPhoto }) {
  const t = useTranslations();
  const { initialCropRect, setCropRect, previewUri, isCropping, errorMessage, adoptCrop } =
    useSignatureCrop(photo, onSign);
  return (
    <>
      <Text variant="detail" color="onSurfaceVariant">
        {t.signing.cropInstructions}
      </Text>
      <SignatureCropper {...photo} initialCropRect={initialCropRect} onCropChange={setCropRect} />
      <View style={styles.previewRow}>
        <Text variant="detail" color="onSurfaceVariant" style={styles.previewLabel}>
          {t.signing.cropPreview}
        </Text>
        <SignatureThumbnail uri={previewUri} signerName={party.name} />
      </View>
      {errorMessage !== null && <Notice tone="error" icon="alert-circle" message={errorMessage} />}
      <Text variant="caption" color="onSurfaceVariant">
        {t.signing.adoption(party.name)}
      </Text>
      <Button
        label={t.signing.useSignature}
        variant="tonal"
        isLoading={isSaving || isCropping}
        onPress={adoptCrop}
      />
    </>
  );
}

export function CropPanel({ photoPath, ...panelProps }: SigningPanelProps & { photoPath: string }) {
  const photoQuery = usePhoto(photoPath);
  if (!photoQuery.data) return <QueryFallback query={photoQuery} />;
  return <LoadedCropPanel key={photoPath} photo={photoQuery.data} {...panelProps} />;
}

const styles = StyleSheet.create({
  previewRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  previewLabel: { flex: 1 },
});
