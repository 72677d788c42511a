import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from './Haptics';

export const deviceHaptics: Haptics = {
  // On Android, selectionAsync() vibrates for 50 ms, so ruler ticks would merge.
  playSelection: () =>
    void (Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
      : selectionAsync()),
  playImpact: () => void impactAsync(ImpactFeedbackStyle.Light),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
};
