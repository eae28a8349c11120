import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { Haptics } from '@/device/device';

const PLAYERS: Record<Parameters<Haptics['play']>[0], () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const haptics: Haptics = {
  play(feedback) {
    // Feedback is optional, so a device that cannot vibrate is not an error.
    PLAYERS[feedback]().catch(() => {});
  },
};
