import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { logHandledError } from '../services/logHandledError';

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(logHandledError);
}

export function playErrorHaptic(): void {
  notificationAsync(NotificationFeedbackType.Error).catch(logHandledError);
}
