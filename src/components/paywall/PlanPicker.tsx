import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getSavingsPercent } from '../../domain/billing/plans';
import type { Checkout } from '../../hooks/billing/useCheckout';
import { useColors } from '../../hooks/useColors';
import { useTranslations } from '../../hooks/useTranslations';
import { spacing } from '../../theme/spacing';
import { Card, Text } from '../ui';
import { PLAN_OPTION_MIN_HEIGHT, PlanOption } from './PlanOption';

export function PlanPicker({ checkout }: { checkout: Checkout }) {
  const colors = useColors();
  const t = useTranslations();
  const { products, selectedProduct, isLoadingProducts, isBusy, selectPlan } = checkout;

  if (isLoadingProducts) {
    return (
      <Card
        accessible
        role="progressbar"
        aria-label={t.paywall.loadingPrices}
        style={styles.loading}
      >
        <ActivityIndicator aria-hidden color={colors.onPrimaryContainer} />
        <Text variant="detail" color="onSurfaceVariant" align="center">
          {t.paywall.loadingPrices}
        </Text>
      </Card>
    );
  }

  return (
    <View role="radiogroup" aria-label={t.paywall.plansLabel} style={styles.plans}>
      {products.map((product) => (
        <PlanOption
          key={product.planId}
          product={product}
          savingsPercent={getSavingsPercent(product, products)}
          isSelected={product === selectedProduct}
          isDisabled={isBusy}
          onSelect={() => selectPlan(product.planId)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.md },
  // As tall as the two plans, so that nothing moves when they arrive.
  loading: { minHeight: 2 * PLAN_OPTION_MIN_HEIGHT + spacing.md, justifyContent: 'center' },
});
