import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { Haptics } from './Haptics';

export const deviceHaptics: Haptics = {
  playSelection: () => void selectionAsync(),
  playImpact: () => void impactAsync(ImpactFeedbackStyle.Light),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
};
