import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslations } from '../../hooks/useTranslations';
import { spacing } from '../../theme/spacing';
import { TitleIllustration } from '../TitleIllustration';
import { Button, MessageView, PrivacyNote } from '../ui';

export function EmptyHistory({ onNewDeal }: { onNewDeal: () => void }) {
  const t = useTranslations();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.xl }]}>
      <MessageView
        graphic={<TitleIllustration width={216} />}
        title={t.home.emptyTitle}
        message={t.home.emptyMessage}
      >
        <Button label={t.home.scanTitle} icon="scan-outline" onPress={onNewDeal} />
        <PrivacyNote text={t.home.offlineNote} isCentered />
      </MessageView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
