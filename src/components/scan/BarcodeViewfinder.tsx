import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BarcodeCameraProps } from '../../adapters/BarcodeScanner';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useTranslations } from '../../hooks/useTranslations';
import { fixedColors } from '../../theme/colors';
import { radius, spacing } from '../../theme/spacing';
import { Button } from '../ui';

export function BarcodeViewfinder(cameraProps: Omit<BarcodeCameraProps, 'isTorchOn'>) {
  const t = useTranslations();
  const { Camera } = useDependencies().barcodeScanner;
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <View style={styles.viewfinder}>
      <View style={StyleSheet.absoluteFill}>
        <Camera isTorchOn={isTorchOn} {...cameraProps} />
      </View>
      <View style={styles.frame} />
      <Button
        label={isTorchOn ? t.barcode.torchOff : t.barcode.torchOn}
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        variant={isTorchOn ? 'primary' : 'tonal'}
        isCompact
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={styles.torchButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 280,
    justifyContent: 'center',
    padding: spacing.xl,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: fixedColors.mediaBackground,
  },
  frame: {
    aspectRatio: 2.6,
    borderWidth: 3,
    borderColor: fixedColors.onMedia,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
  torchButton: { position: 'absolute', bottom: spacing.lg, alignSelf: 'center' },
});
