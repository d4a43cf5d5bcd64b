import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Never awaited. A rejection means that the device has no haptic engine. */
export function playLightHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
