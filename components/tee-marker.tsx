import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZES, TEE_COLORS } from '@/constants/theme';
import { splitWords } from '@/lib/parsing/names';

import { createStylesHook } from './theme';

const COLORS_BY_WORD = new Map(Object.entries(TEE_COLORS));

/** A dot in the first colour that `teeName` mentions, or a neutral one. */
export function TeeMarker({ teeName }: { teeName: string }): ReactElement {
  const styles = useStyles();
  const backgroundColor = splitWords(teeName)
    .map((word) => COLORS_BY_WORD.get(word))
    .find((color) => color !== undefined);

  return <View style={[styles.marker, backgroundColor !== undefined && { backgroundColor }]} />;
}

const useStyles = createStylesHook((colors) => ({
  marker: {
    width: SIZES.teeMarker,
    height: SIZES.teeMarker,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.divider,
  },
}));
