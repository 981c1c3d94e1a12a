import { StyleSheet, View } from 'react-native';

import { useTranslations } from '../../hooks/useTranslations';
import { spacing } from '../../theme/spacing';
import { IconText, Text } from '../ui';

export function ScanTips() {
  const t = useTranslations();
  return (
    <View style={styles.tips}>
      <Text role="heading" variant="headline">
        {t.scan.heading}
      </Text>
      <IconText icon="document-outline" text={t.scan.tipFlat} />
      <IconText icon="sunny-outline" text={t.scan.tipLight} />
      <IconText icon="lock-closed-outline" text={t.scan.tipPrivate} />
    </View>
  );
}

const styles = StyleSheet.create({
  tips: { gap: spacing.md, marginVertical: spacing.sm },
});
