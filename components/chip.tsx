import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';

import { createStylesHook } from './theme';
import { Touchable, type TouchableProps } from './touchable';

type ChipProps = Omit<TouchableProps, 'style' | 'children'> & { children: ReactNode };

/** A pill that is drawn smaller than its touch target. */
export function Chip({ children, ...touchableProps }: ChipProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable style={styles.target} {...touchableProps}>
      <View style={styles.pill}>{children}</View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.cardBackground,
  },
}));
