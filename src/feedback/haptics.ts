import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playLightHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
