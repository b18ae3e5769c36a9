import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playLightImpact(): void {
  // The call rejects on a device without haptics, which must not fail the action.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
