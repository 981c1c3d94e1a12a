import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export function PrivacyNote({ text, isCentered = false }: { text: string; isCentered?: boolean }) {
  return (
    <View style={[styles.row, isCentered && styles.centered]}>
      <Icon name="lock-closed-outline" size={14} color="hint" />
      <Text variant="caption" color="hint" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
