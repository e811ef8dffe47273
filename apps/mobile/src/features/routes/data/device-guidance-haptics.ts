import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AppState, Vibration } from 'react-native';

import type {
  GuidanceHaptics,
  GuidanceSignal,
} from '../domain/guidance-haptics';

const FEEDBACK_TYPES: Record<GuidanceSignal, NotificationFeedbackType> = {
  reached: NotificationFeedbackType.Success,
  overshot: NotificationFeedbackType.Warning,
};

export const deviceGuidanceHaptics: GuidanceHaptics = {
  async playSignal(signal) {
    // iOS silences feedback generators in the background, but not vibration.
    if (AppState.currentState === 'active') {
      await notificationAsync(FEEDBACK_TYPES[signal]);
    } else {
      Vibration.vibrate();
    }
  },
};
