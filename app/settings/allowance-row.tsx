import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import * as v from 'valibot';

import { useAppStore } from '@/app/app-context';
import { AppText } from '@/components/app-text';
import { ErrorText } from '@/components/error-text';
import { TextField } from '@/components/text-field';
import { createStylesHook, useLayoutMetrics } from '@/components/theme';
import { SPACING } from '@/constants/theme';
import { createNumberTextSchema, getValidationMessage } from '@/lib/data/schemas/fields';
import { allowancePercentSchema } from '@/lib/data/schemas/settings';
import { FORMATS, getAllowance, isAllowanceChanged, type FormatId } from '@/lib/handicap';
import { describeAllowance, formatAllowance } from '@/lib/text/labels';

const FIELD_WIDTH = 52;

const percentTextSchema = createNumberTextSchema(allowancePercentSchema);

/** Saves each valid value as it is typed. */
export function AllowanceRow({ format }: { format: FormatId }): ReactElement {
  const styles = useStyles();
  const { fontScale, hasLargeText } = useLayoutMetrics();
  const setAllowance = useAppStore('settings', (state) => state.setAllowance);
  const allowance = useAppStore('settings', ({ settings }) => getAllowance(format, settings.allowances));
  const isChanged = useAppStore('settings', ({ settings }) =>
    isAllowanceChanged(format, settings.allowances),
  );
  const [texts, setTexts] = useState(allowance.map(String));
  const [allowanceBeforeEdit, setAllowanceBeforeEdit] = useState(allowance);

  const { label, allowance: recommended } = FORMATS[format];
  const errors = texts.map((text) => getValidationMessage(percentTextSchema, text));
  const firstError = errors.find((error) => error !== null);

  function changeText(editedIndex: number, text: string): void {
    setTexts(texts.map((oldText, index) => (index === editedIndex ? text : oldText)));
    // Invalid text restores the earlier value, so that typing 150 does not leave its prefix 15 in effect.
    const result = v.safeParse(percentTextSchema, text);
    const percent = result.success ? result.output : allowanceBeforeEdit[editedIndex];
    setAllowance(
      format,
      allowance.map((oldPercent, index) => (index === editedIndex ? percent : oldPercent)),
    );
  }

  return (
    <View style={styles.row}>
      <View style={hasLargeText ? styles.fullWidth : styles.text}>
        <AppText variant="controlLabel">{label}</AppText>
        <AppText
          variant={isChanged ? 'secondaryStrong' : 'secondaryText'}
          color={isChanged ? 'primary' : 'textSubtle'}
        >
          {isChanged
            ? `Changed from ${formatAllowance(recommended)}`
            : describeAllowance(format, recommended)}
        </AppText>
      </View>
      <View style={styles.fields}>
        {texts.map((text, index) => (
          <TextField
            key={index}
            aria-label={
              texts.length === 1 ? `${label} allowance` : `${label} allowance ${index + 1} of ${texts.length}`
            }
            variant="inputValue"
            keyboardType="number-pad"
            selectTextOnFocus
            value={text}
            hasError={errors[index] !== null}
            onFocus={() => setAllowanceBeforeEdit(allowance)}
            onChangeText={(typedText) => changeText(index, typedText)}
            style={styles.input}
            containerStyle={{ width: FIELD_WIDTH * fontScale }}
          />
        ))}
        <AppText color="textSubtle" aria-hidden>
          %
        </AppText>
      </View>
      <ErrorText
        message={firstError && `${firstError}. Still using ${formatAllowance(allowance)}.`}
        align="right"
        style={styles.fullWidth}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  text: { flex: 1, minWidth: 150 },
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  input: { paddingHorizontal: 0, textAlign: 'center' },
  fullWidth: { width: '100%' },
}));
