import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import { AppTextInput, type AppTextInputProps } from './app-text-input';
import { ErrorText } from './error-text';
import { InputFrame } from './input-frame';

export type TextFieldProps = AppTextInputProps & {
  caption?: string;
  errorMessage?: string | null;
  /** Marks the field when its message is shown elsewhere. */
  hasError?: boolean;
  leading?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
};

export function TextField({
  caption,
  errorMessage,
  hasError,
  leading,
  containerStyle,
  style,
  onFocus,
  onBlur,
  selectTextOnFocus,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, containerStyle]}>
      {caption !== undefined && (
        <AppText variant="overline" aria-hidden>
          {caption}
        </AppText>
      )}
      <InputFrame isFocused={isFocused} hasError={hasError ?? Boolean(errorMessage)}>
        {leading && <View style={styles.leading}>{leading}</View>}
        <AppTextInput
          style={[styles.input, style]}
          // Off once focused, so that a late selection cannot replace the first typed digits.
          selectTextOnFocus={selectTextOnFocus && !isFocused && inputProps.value !== ''}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
      </InputFrame>
      <ErrorText message={errorMessage} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  error: { marginRight: -SPACING.xs },
  leading: { justifyContent: 'center', marginLeft: SPACING.md, marginRight: -SPACING.xs },
  input: { flex: 1, paddingHorizontal: SPACING.md },
});
