import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { Vibration } from 'react-native';

import type { HapticFeedback, Haptics } from '@/services/Haptics';

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  // A full vibration, because a haptic tap cannot be felt through a pocket.
  warning: async () => Vibration.vibrate(),
};

export const haptics: Haptics = {
  playFeedback(feedback) {
    FEEDBACK_PLAYERS[feedback]().catch(() => undefined);
  },
};
