import { CheckoutView } from '../components/paywall/CheckoutView';
import { SubscribedView } from '../components/paywall/SubscribedView';
import { QueryFallback, Screen, ScreenHeader } from '../components/ui';
import { usePaywall } from '../hooks/billing/usePaywall';

export function PaywallScreen() {
  const { allowanceQuery, isPdfWaiting } = usePaywall();
  const allowance = allowanceQuery.data;

  if (!allowance) {
    return (
      <Screen>
        <ScreenHeader leading="close" />
        <QueryFallback query={allowanceQuery} />
      </Screen>
    );
  }
  if (allowance.isPro) return <SubscribedView />;
  return <CheckoutView freePdfsLeft={allowance.freePdfsLeft} isPdfWaiting={isPdfWaiting} />;
}
