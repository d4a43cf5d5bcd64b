import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';

import { createStylesHook } from './theme';

type InputFrameProps = { isFocused: boolean; hasError: boolean; children: ReactNode };

/** The border overlays `children`, so that a change in its width moves nothing. */
export function InputFrame({ isFocused, hasError, children }: InputFrameProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.frame}>
      {children}
      <View style={[styles.border, isFocused && styles.focusedBorder, hasError && styles.errorBorder]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.input,
    backgroundColor: colors.cardBackground,
  },
  border: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.input,
  },
  focusedBorder: { borderWidth: 2, borderColor: colors.primary },
  errorBorder: { borderWidth: 2, borderColor: colors.error },
}));
