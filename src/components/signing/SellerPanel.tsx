import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPhotoPath, PHOTO_KINDS, type PhotoKind } from '../../domain/deal/dealFiles';
import { useTranslations } from '../../hooks/useTranslations';
import { spacing } from '../../theme/spacing';
import { Button, FilterChips } from '../ui';
import { AddPhotoButton } from './AddPhotoButton';
import { CropPanel } from './CropPanel';
import { PadPanel } from './PadPanel';
import type { SigningPanelProps } from './signingPanelProps';

/** A seller crops their signature from either photo, or signs on the pad. */
export function SellerPanel(panelProps: SigningPanelProps) {
  const t = useTranslations();
  const { deal } = panelProps;
  const [isPadChosen, setIsPadChosen] = useState(false);
  const [photoKind, setPhotoKind] = useState<PhotoKind>(
    deal.signaturePhotoPath ? 'signature' : 'title',
  );
  const photoPath = getPhotoPath(deal, photoKind);

  function showSecondPhoto() {
    setPhotoKind('signature');
    setIsPadChosen(false);
  }

  if (photoPath === null || isPadChosen) {
    return (
      <>
        <PadPanel {...panelProps} />
        <View style={styles.alternatives}>
          {photoPath === null ? (
            <AddPhotoButton label={t.signing.useTitle} onAdded={showSecondPhoto} />
          ) : (
            <Button
              label={t.signing.useTitle}
              variant="text"
              isCompact
              onPress={() => setIsPadChosen(false)}
            />
          )}
        </View>
      </>
    );
  }

  return (
    <>
      {deal.titlePhotoPath !== null && deal.signaturePhotoPath !== null && (
        <FilterChips
          accessibilityLabel={t.detail.photos}
          value={photoKind}
          options={PHOTO_KINDS.map((kind) => ({ value: kind, label: t.scan.photoNames[kind] }))}
          onChange={setPhotoKind}
        />
      )}
      <CropPanel photoPath={photoPath} {...panelProps} />
      <View style={styles.alternatives}>
        <Button
          label={t.signing.signOnScreen}
          variant="text"
          isCompact
          onPress={() => setIsPadChosen(true)}
        />
        <AddPhotoButton
          label={deal.signaturePhotoPath ? t.signing.replacePhoto : t.signing.addPhoto}
          onAdded={showSecondPhoto}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  alternatives: { marginVertical: -spacing.xs },
});
