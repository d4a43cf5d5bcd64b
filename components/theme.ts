import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { COLORS, MAX_FONT_SCALE, type ColorTokens, type ThemeName } from '@/constants/theme';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;
const MIN_LARGE_FONT_SCALE = 1.3;

export function useThemeName(): ThemeName {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useThemeColors(): ColorTokens {
  return COLORS[useThemeName()];
}

/** Builds a style sheet for each theme, and returns a hook that selects the current one. */
export function createStylesHook<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (colors: ColorTokens) => T,
): () => T {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[useThemeName()];
  };
}

export type LayoutMetrics = {
  fontScale: number;
  /** A narrow phone or enlarged text: rows with three controls wrap to two lines. */
  isCompact: boolean;
  /** Text so large that any two-column row wraps. */
  hasLargeText: boolean;
  /** Too short for a full-size illustration. */
  isShort: boolean;
};

export function useLayoutMetrics(): LayoutMetrics {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    fontScale: Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE.body),
    isCompact: width / fontScale < MIN_REGULAR_WIDTH,
    hasLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
  };
}
