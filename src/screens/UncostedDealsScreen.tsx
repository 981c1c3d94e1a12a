import { useLocalSearchParams } from 'expo-router';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NotFoundScreen } from './NotFoundScreen';
import { PendingScreen } from './PendingScreen';
import { UncostedDealRow } from '../components/records/UncostedDealRow';
import {
  Button,
  IconTile,
  MessageView,
  Screen,
  ScreenHeader,
  ScrollScreen,
  Text,
} from '../components/ui';
import { navigateBack } from '../hooks/navigation';
import { useUncostedDeals } from '../hooks/records/useUncostedDeals';
import { useTranslations } from '../hooks/useTranslations';
import { spacing } from '../theme/spacing';

export function UncostedDealsScreen() {
  const t = useTranslations();
  const { bottom } = useSafeAreaInsets();
  const year = Number(useLocalSearchParams<{ year: string }>().year);
  const query = useUncostedDeals(year);
  const header = <ScreenHeader title={t.report.uncostedTitle} />;

  if (!Number.isInteger(year)) return <NotFoundScreen />;
  if (!query.data) return <PendingScreen title={t.report.uncostedTitle} query={query} />;
  if (query.data.length === 0) {
    return (
      <ScrollScreen
        header={header}
        footer={<Button label={t.report.backToReport} onPress={navigateBack} />}
      >
        <MessageView
          graphic={<IconTile icon="checkmark-circle-outline" tone="success" size={72} />}
          title={t.report.allCostedTitle}
          message={t.report.allCostedMessage(year)}
        />
      </ScrollScreen>
    );
  }

  return (
    <Screen>
      {header}
      <FlatList
        data={query.data}
        keyExtractor={(deal) => deal.id}
        renderItem={({ item }) => <UncostedDealRow deal={item} />}
        ListHeaderComponent={
          <Text variant="detail" color="onSurfaceVariant" style={styles.intro}>
            {t.report.uncostedIntro(year)}
          </Text>
        }
        contentContainerStyle={[styles.list, { paddingBottom: bottom + spacing.lg }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  intro: { marginBottom: spacing.sm },
});
