import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { PRESSED_STYLE } from '@/constants/motion';
import { SIZES } from '@/constants/theme';

export type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a role, the minimum touch target and pressed feedback. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && PRESSED_STYLE]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget },
});
