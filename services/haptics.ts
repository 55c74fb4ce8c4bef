import * as Haptics from 'expo-haptics';

const outcomeFeedbackTypes = {
  success: Haptics.NotificationFeedbackType.Success,
  error: Haptics.NotificationFeedbackType.Error,
};

export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}

export function playOutcomeHaptic(outcome: keyof typeof outcomeFeedbackTypes): void {
  void Haptics.notificationAsync(outcomeFeedbackTypes[outcome]);
}
