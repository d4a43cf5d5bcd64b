import type { ReactElement } from 'react';

import { RADIUS, SPACING } from '@/constants/theme';

import { createStylesHook } from './theme';
import { Touchable, type TouchableProps } from './touchable';

export function Chip(touchableProps: Omit<TouchableProps, 'style'>): ReactElement {
  const styles = useStyles();
  return <Touchable style={styles.chip} {...touchableProps} />;
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.cardBackground,
  },
}));
