import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

/** Marks a capture, scan, save or drop. */
export function playImpactHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

export function playSelectionHaptic(): void {
  void selectionAsync();
}
