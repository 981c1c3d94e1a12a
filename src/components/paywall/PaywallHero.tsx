import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactPaywall } from '../../hooks/billing/useIsCompactPaywall';
import { useTranslations } from '../../hooks/useTranslations';
import { spacing } from '../../theme/spacing';
import { TitleIllustration } from '../TitleIllustration';
import { Text } from '../ui';

const ILLUSTRATION_WIDTH = 148;

/** `children` go below the title. */
export function PaywallHero({ children }: PropsWithChildren) {
  const t = useTranslations();
  const isCompact = useIsCompactPaywall();
  return (
    <View style={styles.hero}>
      {!isCompact && (
        <View style={styles.illustration}>
          <TitleIllustration width={ILLUSTRATION_WIDTH} />
        </View>
      )}
      <Text role="heading" variant="display" align="center">
        {t.paywall.title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xs },
  illustration: { marginBottom: spacing.sm },
});
