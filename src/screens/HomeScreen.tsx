import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { DealHistory } from '../components/history/DealHistory';
import { EmptyHistory } from '../components/history/EmptyHistory';
import { IconButton, QueryFallback, Screen, Text } from '../components/ui';
import { useSaleYears } from '../hooks/useDealHistory';
import { useNewDeal } from '../hooks/useNewDeal';
import { useTranslations } from '../hooks/useTranslations';
import { spacing } from '../theme/spacing';

export function HomeScreen() {
  const t = useTranslations();
  const startNewDeal = useNewDeal();
  const yearsQuery = useSaleYears();
  const saleYears = yearsQuery.data;
  const hasDeals = saleYears !== undefined && saleYears.length > 0;

  return (
    <Screen>
      <View style={styles.header}>
        <Text role="heading" variant="display" style={styles.title}>
          {t.home.title}
        </Text>
        {hasDeals && (
          <IconButton
            icon="bar-chart-outline"
            accessibilityLabel={t.home.taxReport}
            onPress={() => router.navigate('/report')}
          />
        )}
        <IconButton
          icon="settings-outline"
          accessibilityLabel={t.settings.title}
          onPress={() => router.navigate('/settings')}
        />
      </View>
      {saleYears === undefined && <QueryFallback query={yearsQuery} />}
      {saleYears?.length === 0 && <EmptyHistory onNewDeal={startNewDeal} />}
      {hasDeals && <DealHistory saleYears={saleYears} onNewDeal={startNewDeal} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
});
