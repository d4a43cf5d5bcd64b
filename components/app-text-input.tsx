import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, type TextStyle } from 'react-native';

import { MAX_FIELD_LENGTH } from '@/constants/limits';
import { MAX_FONT_SCALE, SIZES, TYPOGRAPHY, type TextVariant } from '@/constants/theme';

import { useThemeColors } from './theme';

export type AppTextInputProps = TextInputProps & {
  'aria-label': string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
};

/** A themed input with no frame. */
export function AppTextInput({
  variant = 'controlLabel',
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const colors = useThemeColors();
  // The placeholder is set in the body font, so that it cannot be mistaken for a typed value.
  const showsPlaceholder = inputProps.value === '' && inputProps.placeholder !== undefined;
  // The line height is omitted, because it pushes single-line text off centre on iOS.
  const { fontFamily, fontSize, letterSpacing }: TextStyle =
    TYPOGRAPHY[showsPlaceholder ? 'bodyText' : variant];

  return (
    <TextInput
      autoComplete="off"
      autoCorrect={false}
      maxLength={MAX_FIELD_LENGTH}
      maxFontSizeMultiplier={MAX_FONT_SCALE.body}
      placeholderTextColor={colors.textSubtle}
      // Android draws the selection opaque.
      selectionColor={Platform.OS === 'ios' ? colors.primary : colors.illustrationFill}
      cursorColor={colors.primary}
      style={[styles.input, { color: colors.text, fontFamily, fontSize, letterSpacing }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, padding: 0 },
});
