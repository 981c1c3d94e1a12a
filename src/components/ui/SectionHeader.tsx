import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing } from '../../theme/spacing';

/** A heading, with `children` (an action or a tag) at the end of its line. */
export function SectionHeader({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
