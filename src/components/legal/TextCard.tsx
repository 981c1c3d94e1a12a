import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/spacing';
import { Card, Text } from '../ui';

export interface TextCardProps {
  heading: string;
  text: string;
}

export function TextCard({ heading, text }: TextCardProps) {
  return (
    // A hardware keyboard scrolls a page of text by moving between its cards.
    <Card tabIndex={0} style={styles.card}>
      <Text role="heading" variant="bodyStrong">
        {heading}
      </Text>
      <Text selectable variant="detail" color="onSurfaceVariant">
        {text}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
