import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import type { HapticFeedback, Haptics } from '@/services/haptics';

const FEEDBACK_CALLS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createDeviceHaptics(): Haptics {
  return {
    // Touch feedback is optional, so a phone without a haptic engine is not an error.
    play: (feedback) => void FEEDBACK_CALLS[feedback]().catch(() => undefined),
  };
}
