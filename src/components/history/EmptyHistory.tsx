import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslations } from '../../hooks/useTranslations';
import { spacing } from '../../theme/spacing';
import { TitleIllustration } from '../TitleIllustration';
import { Button, Icon, MessageView, Text } from '../ui';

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
        <View style={styles.note}>
          <Icon name="lock-closed-outline" size={14} color="hint" />
          <Text variant="caption" color="hint" style={styles.noteText}>
            {t.home.offlineNote}
          </Text>
        </View>
      </MessageView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  noteText: { flexShrink: 1 },
});
