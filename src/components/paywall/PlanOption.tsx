import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Product } from '../../domain/billing/plans';
import { joinNonEmpty } from '../../domain/text';
import { useColors } from '../../hooks/useColors';
import { useTranslations } from '../../hooks/useTranslations';
import { radius, spacing } from '../../theme/spacing';
import { Icon, Tag, Text, Touchable } from '../ui';

export const PLAN_OPTION_MIN_HEIGHT = 58;
/** In a narrower window, both plans put the price below the name. */
const SINGLE_LINE_MIN_WINDOW_WIDTH = 360;

interface PlanOptionProps {
  product: Product;
  savingsPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PlanOption({
  product,
  savingsPercent,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps) {
  const colors = useColors();
  const t = useTranslations();
  const { width, fontScale } = useWindowDimensions();
  const isSingleLine = width / fontScale >= SINGLE_LINE_MIN_WINDOW_WIDTH;
  const plan = t.paywall.plans[product.planId];
  const price = plan.price(product.priceText);
  const savings = savingsPercent > 0 ? t.paywall.savings(savingsPercent) : undefined;
  return (
    <Touchable
      role="radio"
      aria-label={joinNonEmpty([plan.name, price, savings], ', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[
        styles.option,
        isSelected
          ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        isDisabled && !isSelected && styles.disabled,
      ]}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        color={isSelected ? 'onPrimaryContainer' : 'hint'}
      />
      <View style={[styles.content, isSingleLine && styles.singleLine]}>
        <View style={styles.name}>
          <Text variant="bodyStrong">{plan.name}</Text>
          {savings !== undefined && <Tag tone="success" label={savings} />}
        </View>
        <Text variant="bodyStrong" style={styles.price}>
          {price}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: PLAN_OPTION_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radius.card,
  },
  disabled: { opacity: 0.45 },
  content: { flex: 1, rowGap: 2 },
  singleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  price: { flexShrink: 1 },
});
