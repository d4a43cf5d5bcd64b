import type { ViewStyle } from 'react-native';
import { FadeIn } from 'react-native-reanimated';

export const PRESSED_STYLE: ViewStyle = { opacity: 0.8, transform: [{ scale: 0.97 }] };

/** Reanimated's presets are skipped when the system's Reduce Motion setting is on. */
export const RESULTS_ENTERING = FadeIn.duration(250);
