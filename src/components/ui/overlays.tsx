import { useEffect, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useOverlayCount = create(() => 0);

/** While a dialog or sheet is visible, closes the keyboard and hides `OverlayBackground`. */
export function useOverlay(isVisible: boolean): void {
  useEffect(() => {
    if (!isVisible) return;
    Keyboard.dismiss();
    useOverlayCount.setState((count) => count + 1);
    return () => useOverlayCount.setState((count) => count - 1);
  }, [isVisible]);
}

/** Keeps TalkBack out of the screens behind an overlay. Paper's Modal does so only for VoiceOver. */
export function OverlayBackground({ children }: PropsWithChildren) {
  const isCovered = useOverlayCount((count) => count > 0);
  return (
    <View
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.background}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
