import { useCallback, useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';
import { ToastContext } from '../../contexts/ToastContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useColors';
import { radius, spacing } from '../../theme/spacing';

const TOAST_DURATION_MS = 5000;
const HEADER_CLEARANCE = 48;

/** Shows toasts below the header, where they cover neither the primary action nor the keyboard. */
export function ToastProvider({ children }: PropsWithChildren) {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ id: number; message: string } | null>(null);
  const showToast = useCallback(
    (message: string) => setToast((previous) => ({ id: (previous?.id ?? 0) + 1, message })),
    [],
  );
  useAnnouncement(toast?.message);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Portal key={toast.id}>
          <Snackbar
            visible
            duration={TOAST_DURATION_MS}
            onDismiss={() => setToast(null)}
            wrapperStyle={{ top: top + HEADER_CLEARANCE }}
            style={[styles.snackbar, { backgroundColor: colors.onSurface }]}
          >
            <Text variant="value" color="surface">
              {toast.message}
            </Text>
          </Snackbar>
        </Portal>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  snackbar: { pointerEvents: 'none', marginHorizontal: spacing.lg, borderRadius: radius.button },
});
