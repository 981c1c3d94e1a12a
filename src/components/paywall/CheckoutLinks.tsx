import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { Checkout } from '../../hooks/billing/useCheckout';
import { useTranslations } from '../../hooks/useTranslations';
import { MIN_TOUCH_TARGET, spacing } from '../../theme/spacing';
import { Button, Text, Touchable } from '../ui';

const LEGAL_DOCUMENTS = ['terms', 'privacy'] as const;

/** Restore, the renewal terms and the legal links, which both stores require on a paywall. */
export function CheckoutLinks({ checkout: { restore, isBusy } }: { checkout: Checkout }) {
  const t = useTranslations();
  return (
    <View>
      <Button
        variant="text"
        label={t.paywall.restore}
        isLoading={restore.isRunning}
        isDisabled={isBusy && !restore.isRunning}
        onPress={restore.start}
        style={styles.restore}
      />
      <Text variant="caption" color="hint" align="center">
        {t.paywall.renewalTerms}
      </Text>
      <View style={styles.links}>
        {LEGAL_DOCUMENTS.map((documentId) => (
          <Touchable
            key={documentId}
            role="link"
            onPress={() => router.navigate(`/legal/${documentId}`)}
            style={styles.link}
          >
            <Text variant="caption" color="hint" style={styles.linkLabel}>
              {t.paywall[documentId]}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  restore: { minHeight: MIN_TOUCH_TARGET },
  // The negative margin keeps the touch targets from adding visible space.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -spacing.sm,
  },
  link: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: spacing.sm },
  linkLabel: { textDecorationLine: 'underline' },
});
