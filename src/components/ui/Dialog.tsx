import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { Card } from './Card';
import { useOverlay } from './overlays';
import { Text } from './Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, spacing } from '../../theme/spacing';

interface DialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  onDismiss: () => void;
}

/** `children` are the buttons. They render in a portal, outside the screen's own contexts. */
export function Dialog({
  isVisible,
  title,
  message,
  onDismiss,
  children,
}: PropsWithChildren<DialogProps>) {
  useOverlay(isVisible);
  useAnnouncement(isVisible ? title : undefined);
  return (
    <Portal>
      <Modal
        visible={isVisible}
        dismissable={false}
        dismissableBackButton
        overlayAccessibilityLabel={title}
        onDismiss={onDismiss}
        style={styles.modal}
        contentContainerStyle={styles.container}
      >
        <Card role="alertdialog" aria-modal aria-label={title} style={styles.card}>
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="onSurfaceVariant">{message}</Text>
            <View style={styles.actions}>{children}</View>
          </ScrollView>
        </Card>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { alignItems: 'center', padding: spacing.xl },
  container: { width: '100%', maxWidth: 380, maxHeight: '100%', borderRadius: radius.sheet },
  card: { flexShrink: 1, padding: 0, borderRadius: radius.sheet },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.lg },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
