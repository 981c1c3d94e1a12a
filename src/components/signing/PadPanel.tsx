import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { renderStrokesPng } from '../../domain/signature/renderStrokesPng';
import { hasEnoughPoints } from '../../domain/signature/strokes';
import { playErrorHaptic } from '../../hooks/haptics';
import { useKeepAwakeWhileFocused } from '../../hooks/useKeepAwakeWhileFocused';
import { useTranslations } from '../../hooks/useTranslations';
import { formatSignerName } from '../../i18n/formatDeal';
import { spacing } from '../../theme/spacing';
import { SignaturePad, type SignaturePadHandle } from '../signaturePad/SignaturePad';
import { Button, Columns, Notice, Text } from '../ui';
import type { SigningPanelProps } from './signingPanelProps';
import { TermsSummary } from './TermsSummary';

export function PadPanel({ deal, party, isSaving, onSign }: SigningPanelProps) {
  const t = useTranslations();
  const padRef = useRef<SignaturePadHandle>(null);
  const [isTooShort, setIsTooShort] = useState(false);
  const clearError = useCallback(() => setIsTooShort(false), []);
  useKeepAwakeWhileFocused();

  function clearPad() {
    clearError();
    padRef.current?.clearStrokes();
  }

  function acceptSignature() {
    const strokes = padRef.current?.getStrokes() ?? [];
    if (hasEnoughPoints(strokes)) {
      onSign({ source: 'drawn', cropRect: null, pngBytes: renderStrokesPng(strokes) });
    } else {
      playErrorHaptic();
      setIsTooShort(true);
    }
  }

  return (
    <>
      <Text variant="detail" color="onSurfaceVariant">
        {t.signing.padInstructions}
      </Text>
      <TermsSummary terms={deal} />
      <View>
        <SignaturePad
          ref={padRef}
          accessibilityLabel={t.signing.padLabel(party.name)}
          hasError={isTooShort}
          onStrokeStart={clearError}
        />
        {/* An overlay, so that removing it does not move the pad under the finger. */}
        <View style={styles.errorOverlay}>
          {isTooShort && <Notice tone="error" icon="alert-circle" title={t.signing.tooShort} />}
        </View>
      </View>
      <Text variant="bodyStrong" align="center">
        {formatSignerName(t, party)}
      </Text>
      <Columns minWidths={[100, 100]}>
        <Button label={t.signing.clear} variant="text" onPress={clearPad} />
        <Button
          label={t.signing.accept}
          variant="tonal"
          isLoading={isSaving}
          onPress={acceptSignature}
        />
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({
  errorOverlay: { position: 'absolute', inset: spacing.sm, pointerEvents: 'none' },
});
