import * as ExpoHaptics from 'expo-haptics';

import type { HapticFeedback, Haptics } from '../services/haptics';

const PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  warning: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
};

export const nativeHaptics: Haptics = {
  // A device without a vibration motor rejects, and nothing depends on the feedback.
  play: (feedback) => void PLAYERS[feedback]().catch(() => undefined),
};
