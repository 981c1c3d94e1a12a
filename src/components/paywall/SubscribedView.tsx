import { StyleSheet, View } from 'react-native';

import { useManageSubscription } from '../../hooks/billing/useManageSubscription';
import { navigateBack } from '../../hooks/navigation';
import { useTranslations } from '../../hooks/useTranslations';
import { spacing } from '../../theme/spacing';
import { Button, Card, Notice, ScreenHeader, ScrollScreen } from '../ui';
import { BenefitList } from './BenefitList';
import { PaywallHero } from './PaywallHero';

export function SubscribedView() {
  const t = useTranslations();
  const manageSubscription = useManageSubscription();
  return (
    <ScrollScreen
      header={<ScreenHeader leading="close" />}
      footer={<Button label={t.paywall.done} onPress={navigateBack} />}
    >
      <View style={styles.hero}>
        <PaywallHero />
      </View>
      <Notice
        isAlert
        tone="success"
        icon="checkmark-circle"
        title={t.paywall.proActive}
        message={t.paywall.manageHint}
      />
      <Card style={styles.benefits}>
        <BenefitList />
      </Card>
      <Button
        variant="tonal"
        icon="open-outline"
        label={t.paywall.manage}
        onPress={manageSubscription.start}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  hero: { marginBottom: spacing.sm },
  benefits: { padding: spacing.sm },
});
