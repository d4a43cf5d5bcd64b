import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { AppTextInput } from '@/components/app-text-input';
import { InputFrame } from '@/components/input-frame';
import { createStylesHook, useLayoutMetrics } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import { SPACING } from '@/constants/theme';
import { joinIndexText, parseHandicapIndex, splitIndexText } from '@/lib/parsing/handicap-index';
import { formatIndex } from '@/lib/text/numbers';

const INPUT_WIDTH = 68;

type IndexFieldProps = {
  playerLabel: string;
  /** Includes the sign of a plus handicap. */
  text: string;
  hasError: boolean;
  isFocused: boolean;
  onFocusChange: (isFocused: boolean) => void;
  onChange: (text: string) => void;
};

/** The decimal keypad has no minus key, so the Plus toggle holds the sign and the input edits the digits. */
export function IndexField({
  playerLabel,
  text,
  hasError,
  isFocused,
  onFocusChange,
  onChange,
}: IndexFieldProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useLayoutMetrics();
  const { isPlus, magnitudeText } = splitIndexText(text);
  const handicapIndex = parseHandicapIndex(text);
  const signedText = handicapIndex === null ? text : formatIndex(handicapIndex);

  function handleChangeText(typedText: string): void {
    const typed = splitIndexText(typedText);
    onChange(joinIndexText({ isPlus: isPlus || typed.isPlus, magnitudeText: typed.magnitudeText }));
  }

  return (
    <InputFrame isFocused={isFocused} hasError={hasError}>
      <Touchable
        role="switch"
        aria-label={`${playerLabel} plus handicap`}
        aria-checked={isPlus}
        onPress={() => onChange(joinIndexText({ isPlus: !isPlus, magnitudeText }))}
        style={[styles.toggle, isPlus && styles.checkedToggle]}
      >
        <AppText variant="secondaryText" color={isPlus ? 'onPrimary' : 'textSubtle'}>
          Plus
        </AppText>
      </Touchable>
      <AppTextInput
        aria-label={`${playerLabel} Handicap Index`}
        variant="inputValue"
        keyboardType="decimal-pad"
        // Off once focused, so that a late selection cannot replace the first typed digits.
        selectTextOnFocus={!isFocused && magnitudeText !== ''}
        value={isFocused || magnitudeText === '' ? magnitudeText : signedText}
        onChangeText={handleChangeText}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        style={[styles.input, { width: INPUT_WIDTH * fontScale }]}
      />
    </InputFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  toggle: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 48,
    paddingHorizontal: SPACING.sm,
    backgroundColor: colors.insetBackground,
  },
  checkedToggle: { backgroundColor: colors.primary },
  input: { textAlign: 'center' },
}));
