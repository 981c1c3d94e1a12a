import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing } from '../../theme/spacing';

interface MessageViewProps {
  /** An `IconTile` or an illustration. */
  graphic: ReactNode;
  title: string;
  message: string;
}

/** A centered empty or error state. `children` are the actions that lead on from it. */
export function MessageView({
  graphic,
  title,
  message,
  children,
}: PropsWithChildren<MessageViewProps>) {
  return (
    <View style={styles.container}>
      <View style={styles.graphic}>{graphic}</View>
      <Text role="heading" variant="headline" align="center">
        {title}
      </Text>
      <Text color="onSurfaceVariant" align="center">
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  graphic: { alignItems: 'center', marginBottom: spacing.lg },
  actions: { gap: spacing.md, marginVertical: spacing.lg },
});
