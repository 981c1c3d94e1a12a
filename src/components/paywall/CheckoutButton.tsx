import type { Checkout } from '../../hooks/billing/useCheckout';
import { useTranslations } from '../../hooks/useTranslations';
import { Button } from '../ui';

/** The Paywall's primary action: Subscribe, or Retry when the plans did not load. */
export function CheckoutButton({ checkout }: { checkout: Checkout }) {
  const t = useTranslations();
  const { selectedProduct, hasLoadFailed, isBusy, purchase, retryLoad } = checkout;

  if (hasLoadFailed) {
    return (
      <Button icon="refresh" label={t.paywall.retry} isDisabled={isBusy} onPress={retryLoad} />
    );
  }

  const subscribeLabel = selectedProduct
    ? t.paywall.plans[selectedProduct.planId].subscribe(selectedProduct.priceText)
    : t.paywall.subscribe;
  return (
    <Button
      label={purchase.isRunning ? t.paywall.purchasing : subscribeLabel}
      isLoading={purchase.isRunning}
      isDisabled={isBusy && !purchase.isRunning}
      onPress={purchase.start}
    />
  );
}
