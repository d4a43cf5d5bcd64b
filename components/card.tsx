import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS } from '@/constants/theme';

import { createStylesHook } from './theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.card,
    backgroundColor: colors.cardBackground,
  },
}));
