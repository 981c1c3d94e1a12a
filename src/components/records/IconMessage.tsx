import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/spacing';
import type { Tone } from '../../theme/tones';
import { IconTile, Text, type IconName } from '../ui';

interface IconMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

export function IconMessage({ icon, tone, title, message }: IconMessageProps) {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text variant="bodyMedium">{title}</Text>
        <Text variant="detail" color="onSurfaceVariant">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
