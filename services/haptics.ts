import * as Haptics from 'expo-haptics';

const OUTCOME_FEEDBACK_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  error: Haptics.NotificationFeedbackType.Error,
};

export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}

export function playOutcomeHaptic(outcome: keyof typeof OUTCOME_FEEDBACK_TYPES): void {
  void Haptics.notificationAsync(OUTCOME_FEEDBACK_TYPES[outcome]);
}
