import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { joinNonEmpty } from '../../domain/text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useColors';
import { radius, spacing } from '../../theme/spacing';
import { tones, type Tone } from '../../theme/tones';

interface NoticeProps {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  /** Whether a screen reader speaks the notice when it appears. Errors do by default. */
  isAlert?: boolean;
}

/** A tinted box with a message. `children`, usually buttons, go below it. */
export function Notice({
  tone,
  title,
  message,
  icon,
  isAlert = tone === 'error',
  children,
}: PropsWithChildren<NoticeProps>) {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  useAnnouncement(isAlert ? joinNonEmpty([title, message], '. ') : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View accessible role={isAlert ? 'alert' : undefined} style={styles.row}>
        {icon && <Icon name={icon} color={foreground} />}
        <View style={styles.text}>
          {title !== undefined && (
            <Text variant="detailStrong" color={foreground}>
              {title}
            </Text>
          )}
          {message !== undefined && (
            <Text variant="detail" color={foreground}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: spacing.md, borderRadius: radius.button },
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
});
