import * as Haptics from 'expo-haptics';

const EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** @param {keyof typeof EFFECTS} effect */
export async function playHaptic(effect) {
  try {
    await EFFECTS[effect]();
  } catch {
    // A device without a vibration motor gives no feedback.
  }
}
