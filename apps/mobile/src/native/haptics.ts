import * as ExpoHaptics from 'expo-haptics';
import type { HapticEffect, Haptics } from '../services/interaction';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  light: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  selection: () => ExpoHaptics.selectionAsync(),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  error: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};

export const nativeHaptics: Haptics = {
  // A device without a vibration motor may reject, which is no concern of the caller.
  play: (effect) => void EFFECTS[effect]().catch(() => undefined),
};
