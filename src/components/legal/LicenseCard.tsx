import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/spacing';
import { Card, Icon, Text, Touchable } from '../ui';

interface LicenseCardProps {
  /** The packages that share this license text. */
  packageNames: string[];
  paragraphs: string[];
}

export function LicenseCard({ packageNames, paragraphs }: LicenseCardProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const title = packageNames.join(', ');
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Text variant="value" numberOfLines={isExpanded ? undefined : 1} style={styles.title}>
          {title}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="hint" />
      </Touchable>
      {isExpanded && (
        <Text selectable variant="caption" color="onSurfaceVariant" style={styles.text}>
          {paragraphs.join('\n\n')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 14 },
  title: { flex: 1 },
  text: { paddingBottom: spacing.lg },
});
