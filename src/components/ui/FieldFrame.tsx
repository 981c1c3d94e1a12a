import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Tag } from './Tag';
import { Text } from './Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/spacing';
import { tones, type Tone } from '../../theme/tones';

export interface FieldMessage {
  text: string;
  tone: Tone;
}

export interface FieldFrameProps {
  label: string;
  /** Says where the value came from. */
  tag?: string;
  message?: FieldMessage;
}

/** Returns the height of a one-line field at the system text size. */
export function useFieldHeight(): number {
  return 26 + 22 * Math.max(1, useWindowDimensions().fontScale);
}

export function FieldMessageText({ text, tone }: FieldMessage) {
  const isError = tone === 'error';
  useAnnouncement(isError ? text : undefined);
  return (
    <Text role={isError ? 'alert' : undefined} variant="caption" color={tones[tone].foreground}>
      {text}
    </Text>
  );
}

/** Puts a label and a tag above a control, and a message below it. */
export function FieldFrame({ label, tag, message, children }: PropsWithChildren<FieldFrameProps>) {
  return (
    <View style={styles.frame}>
      <View style={styles.labelRow}>
        <Text aria-hidden variant="label" color="onSurfaceVariant" style={styles.label}>
          {label}
        </Text>
        {tag !== undefined && <Tag label={tag} tone="info" />}
      </View>
      {children}
      {message && <FieldMessageText {...message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  labelRow: {
    minHeight: 20,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  label: { flexShrink: 1 },
});
