import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks `message` through the screen reader whenever it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message) return;
    if (Platform.OS === 'ios') {
      // Without the queue, VoiceOver speaks only the last of several errors.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    } else {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
