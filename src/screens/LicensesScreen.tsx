import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LicenseCard } from '../components/legal/LicenseCard';
import licenses from '../components/legal/licenses.generated.json';
import { TextCard } from '../components/legal/TextCard';
import { Screen, ScreenHeader } from '../components/ui';
import { STATE_RULES_ATTRIBUTION } from '../domain/stateRules/attribution';
import { useTranslations } from '../hooks/useTranslations';
import { spacing } from '../theme/spacing';

export function LicensesScreen() {
  const t = useTranslations();
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenHeader title={t.legal.licensesTitle} />
      <FlatList
        data={licenses}
        renderItem={({ item }) => <LicenseCard {...item} />}
        ListHeaderComponent={
          <>
            <TextCard heading={t.legal.stateRulesCredit} text={STATE_RULES_ATTRIBUTION} />
            <TextCard heading={t.legal.vinDataCredit} text={t.legal.vinDataText} />
          </>
        }
        ListHeaderComponentStyle={styles.credits}
        contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  credits: { gap: spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
