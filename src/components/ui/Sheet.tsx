import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import { Card } from './Card';
import { useOverlay } from './overlays';
import { SectionHeader } from './SectionHeader';
import { useTranslations } from '../../hooks/useTranslations';
import { MAX_CONTENT_WIDTH, radius, spacing } from '../../theme/spacing';

export interface SheetProps {
  isVisible: boolean;
  title: string;
  onDismiss: () => void;
  /** `done` suits a sheet that edits a value, and `cancel` a list of actions. */
  dismissKind?: 'done' | 'cancel';
}

/** A bottom sheet. `children` render in a portal, outside the screen's own contexts. */
export function Sheet({
  isVisible,
  title,
  onDismiss,
  dismissKind = 'done',
  children,
}: PropsWithChildren<SheetProps>) {
  const t = useTranslations();
  const { bottom } = useSafeAreaInsets();
  useOverlay(isVisible);
  return (
    <Portal>
      <Modal
        visible={isVisible}
        overlayAccessibilityLabel={t.common.close}
        onDismiss={onDismiss}
        style={styles.modal}
        contentContainerStyle={styles.container}
      >
        <Card
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.card, { paddingBottom: bottom + spacing.md }]}
        >
          <SectionHeader title={title}>
            <Button label={t.common[dismissKind]} variant="text" isCompact onPress={onDismiss} />
          </SectionHeader>
          <ScrollView bounces={false}>{children}</ScrollView>
        </Card>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { alignItems: 'center', justifyContent: 'flex-end', marginBottom: 0 },
  container: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: '100%',
    borderRadius: radius.sheet,
  },
  card: {
    flexShrink: 1,
    gap: spacing.xs,
    paddingTop: spacing.md,
    borderRadius: radius.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
