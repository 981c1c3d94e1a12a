import { StyleSheet, View } from 'react-native';

import { useTranslations } from '../../hooks/useTranslations';
import { spacing } from '../../theme/spacing';
import { Icon, Text } from '../ui';

const BENEFITS = [
  { id: 'unlimited', icon: 'infinite-outline' },
  { id: 'offline', icon: 'cloud-offline-outline' },
  { id: 'sharing', icon: 'documents-outline' },
] as const;

export function BenefitList() {
  const t = useTranslations();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ id, icon }) => (
        <View key={id} style={styles.row}>
          <Icon name={icon} color="onPrimaryContainer" />
          <Text variant="detail" color="onSurfaceVariant" style={styles.label}>
            {t.paywall.benefits[id]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
