import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../device';

function logFailure(error: unknown): void {
  console.warn('Haptic feedback failed', error);
}

export const haptics: Haptics = {
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(logFailure),
  playError: () => void notificationAsync(NotificationFeedbackType.Error).catch(logFailure),
  playSelection: () => void selectionAsync().catch(logFailure),
};
