import { StyleSheet, View } from 'react-native';

import { useTranslations } from '../../hooks/useTranslations';
import { spacing } from '../../theme/spacing';
import { IconText } from '../ui';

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
        <IconText key={id} icon={icon} text={t.paywall.benefits[id]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: spacing.sm },
});
