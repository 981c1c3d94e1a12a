import { ActivityIndicator, Image, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ScanAttempt } from '../../hooks/editor/useTitleScan';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useColors';
import { useTranslations } from '../../hooks/useTranslations';
import { fixedColors } from '../../theme/colors';
import { radius, spacing } from '../../theme/spacing';
import { TitleIllustration } from '../TitleIllustration';
import { Text } from '../ui';

const SHORT_SCREEN_HEIGHT = 700;

/** Shows how to frame the title, then the photo that is being read. */
export function ScanPanel({ attempt }: { attempt: ScanAttempt | null }) {
  const t = useTranslations();
  const colors = useColors();
  const { height } = useWindowDimensions();
  const isReading = attempt?.status === 'reading';
  useAnnouncement(isReading ? t.scan.reading : undefined);

  return (
    <View style={[styles.panel, { backgroundColor: colors.surfaceVariant }]}>
      {attempt ? (
        <Image
          accessibilityLabel={t.scan.photoNames.title}
          source={{ uri: attempt.photoUri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <TitleIllustration width={height < SHORT_SCREEN_HEIGHT ? 128 : 248} />
      )}
      {isReading && (
        <View style={[StyleSheet.absoluteFill, styles.progress]}>
          <ActivityIndicator aria-hidden size="large" color={fixedColors.onMedia} />
          <Text variant="bodyStrong" color="onPrimary">
            {t.scan.reading}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    minHeight: 132,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  progress: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    backgroundColor: fixedColors.mediaScrim,
  },
});
