import { useRef } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { FREE_PDF_LIMIT } from '../../domain/billing/freeTier';
import { useCheckout } from '../../hooks/billing/useCheckout';
import { useIsCompactPaywall } from '../../hooks/billing/useIsCompactPaywall';
import { useTranslations } from '../../hooks/useTranslations';
import { spacing } from '../../theme/spacing';
import { ScreenHeader, ScrollScreen, Text } from '../ui';
import { BenefitList } from './BenefitList';
import { CheckoutButton } from './CheckoutButton';
import { CheckoutLinks } from './CheckoutLinks';
import { PaywallHero } from './PaywallHero';
import { PlanPicker } from './PlanPicker';
import { StoreNotice } from './StoreNotice';

interface CheckoutViewProps {
  freePdfsLeft: number;
  isPdfWaiting: boolean;
}

export function CheckoutView({ freePdfsLeft, isPdfWaiting }: CheckoutViewProps) {
  const t = useTranslations();
  const checkout = useCheckout();
  const isCompact = useIsCompactPaywall();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const links = <CheckoutLinks checkout={checkout} />;

  function scrollToNotice({ nativeEvent }: LayoutChangeEvent) {
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y - spacing.sm });
  }

  return (
    <ScrollScreen
      scrollViewRef={scrollViewRef}
      header={<ScreenHeader leading="close" />}
      footer={
        <>
          <CheckoutButton checkout={checkout} />
          {!isCompact && links}
        </>
      }
    >
      <PaywallHero>
        <Text color="onSurfaceVariant" align="center">
          {t.paywall.freePdfsLeft(freePdfsLeft, FREE_PDF_LIMIT)}
        </Text>
      </PaywallHero>
      <BenefitList />
      {!checkout.hasLoadFailed && <PlanPicker checkout={checkout} />}
      {checkout.noticeId && (
        <View onLayout={scrollToNotice}>
          <StoreNotice noticeId={checkout.noticeId} />
        </View>
      )}
      {isPdfWaiting && (
        <Text variant="caption" color="hint" align="center">
          {t.paywall.dealSaved}
        </Text>
      )}
      {isCompact && links}
    </ScrollScreen>
  );
}
