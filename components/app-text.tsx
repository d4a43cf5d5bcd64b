import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALE, TYPOGRAPHY, type ColorName, type TextVariant } from '@/constants/theme';

import { useThemeColors } from './theme';

const SUBTLE_VARIANTS: TextVariant[] = ['secondaryText', 'overline'];
const DISPLAY_VARIANTS: TextVariant[] = [
  'resultLarge',
  'resultValue',
  'screenTitle',
  'cardTitle',
  'sectionHeading',
];

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
};

export function AppText({
  variant = 'bodyText',
  color,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useThemeColors();
  const colorName = color ?? (SUBTLE_VARIANTS.includes(variant) ? 'textSubtle' : 'text');

  return (
    <Text
      maxFontSizeMultiplier={
        DISPLAY_VARIANTS.includes(variant) ? MAX_FONT_SCALE.display : MAX_FONT_SCALE.body
      }
      style={[styles[variant], { color: colors[colorName], textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(TYPOGRAPHY);
