import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ErrorText } from '@/components/error-text';
import { Chevron } from '@/components/icon';
import { createStylesHook } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import { SPACING } from '@/constants/theme';
import type { CourseFormValues } from '@/lib/courses/course-form';
import { describeEntries } from '@/lib/courses/stroke-index-entries';

import { StrokeIndexSheet } from './stroke-index-sheet';

export function StrokeIndexField({
  teeIndex,
  teeLabel,
}: {
  teeIndex: number;
  teeLabel: string;
}): ReactElement {
  const styles = useStyles();
  const holes = useWatch<CourseFormValues, 'holes'>({ name: 'holes' });
  const { field, fieldState } = useController<CourseFormValues, `tees.${number}.strokeIndexes`>({
    name: `tees.${teeIndex}.strokeIndexes`,
  });
  const { value: entries, onChange, onBlur } = field;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summary = describeEntries(entries, holes);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function closeSheet(): void {
    setIsSheetOpen(false);
    onBlur();
  }

  return (
    <View style={styles.field}>
      <Touchable aria-label={`${teeLabel} stroke index, ${summary}`} onPress={openSheet} style={styles.row}>
        <AppText variant="compactLabel" style={styles.fill}>
          Stroke index
        </AppText>
        <AppText variant="secondaryText" align="right" style={styles.fill}>
          {summary}
        </AppText>
        <Chevron />
      </Touchable>
      {!isSheetOpen && <ErrorText message={fieldState.error?.message} style={styles.error} />}
      {isSheetOpen && (
        <StrokeIndexSheet teeIndex={teeIndex} holes={holes} onChange={onChange} onClose={closeSheet} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { borderTopWidth: 1, borderTopColor: colors.divider },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  error: { marginBottom: SPACING.md },
}));
