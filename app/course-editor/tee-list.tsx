import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useFieldArray, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ErrorText } from '@/components/error-text';
import { SCROLL_PROPS } from '@/components/screen';
import { useScrollToIndex } from '@/components/use-scroll-to-index';
import { MAX_TEE_COUNT } from '@/constants/limits';
import { SIZES, SPACING } from '@/constants/theme';
import { createBlankTee, type CourseFormValues, type TeeFormValues } from '@/lib/courses/course-form';

import { TeeCard } from './tee-card';
import { useCrossFieldValidation } from './use-cross-field-validation';
import { useKeyboardAvoidance } from './use-keyboard-avoidance';

/** The column of drag handles. Over the whole list, the drag gesture would compete with scrolling. */
const DRAG_AREA = { left: 0, width: SPACING.lg + SIZES.touchTarget };

function TeeListHeading({ teeCount, onAddTee }: { teeCount: number; onAddTee: () => void }): ReactElement {
  const hasWomensTee = useWatch({
    compute: ({ tees }: CourseFormValues) => tees.some((tee) => tee.category === 'women'),
  });
  const isAtLimit = teeCount >= MAX_TEE_COUNT;

  return (
    <View style={styles.heading}>
      <View style={styles.headingRow}>
        <AppText variant="overline" role="heading">
          Tees
        </AppText>
        <Button variant="text" icon="add" label="Add tee" disabled={isAtLimit} onPress={onAddTee} />
      </View>
      <ErrorText
        message={isAtLimit ? `A course can have up to ${MAX_TEE_COUNT} tees.` : null}
        style={styles.note}
      />
      {!hasWomensTee && (
        <AppText variant="secondaryText" style={styles.note}>
          This course has no women’s ratings. Add each as its own tee, such as “Red (W)”.
        </AppText>
      )}
    </View>
  );
}

export function TeeList({ header, footer }: { header: ReactNode; footer: ReactNode }): ReactElement {
  const { getValues, getFieldState } = useFormContext<CourseFormValues>();
  // A separate key name keeps the form from replacing each tee's own `id`.
  const { fields, append, remove, move } = useFieldArray<CourseFormValues, 'tees', 'fieldKey'>({
    name: 'tees',
    keyName: 'fieldKey',
  });
  const { submitCount } = useFormState();
  const { listRef, scrollToIndex, handleScrollToIndexFailed } = useScrollToIndex<FlatList<TeeFormValues>>();
  const { bottomPadding, handleScrollOffsetChange } = useKeyboardAvoidance(listRef);
  useCrossFieldValidation();

  // After a rejected Save the form focuses the first invalid text field, but a stroke index cannot take focus.
  useEffect(() => {
    if (submitCount === 0 || getFieldState('name').invalid) return;
    scrollToIndex(getValues('tees').findIndex((_, index) => getFieldState(`tees.${index}`).invalid));
  }, [submitCount, getValues, getFieldState, scrollToIndex]);

  function moveTee(fromIndex: number, toIndex: number): void {
    if (toIndex >= 0 && toIndex < fields.length) move(fromIndex, toIndex);
  }

  return (
    <DraggableFlatList<TeeFormValues>
      {...SCROLL_PROPS}
      ref={listRef}
      data={fields}
      keyExtractor={(tee) => tee.id}
      activationDistance={5}
      dragHitSlop={DRAG_AREA}
      initialNumToRender={MAX_TEE_COUNT}
      onDragEnd={({ from, to }) => moveTee(from, to)}
      onScrollToIndexFailed={handleScrollToIndexFailed}
      onScrollOffsetChange={handleScrollOffsetChange}
      containerStyle={styles.list}
      renderItem={({ item, drag, isActive }) => {
        const index = fields.findIndex((tee) => tee.id === item.id);
        return (
          <TeeCard
            index={index}
            isOnlyTee={fields.length === 1}
            isDragging={isActive}
            onDragStart={drag}
            onMove={(offset) => moveTee(index, index + offset)}
            onDelete={() => remove(index)}
          />
        );
      }}
      ListHeaderComponent={
        <>
          {header}
          <TeeListHeading
            teeCount={fields.length}
            onAddTee={() => append(createBlankTee(), { focusName: `tees.${fields.length}.name` })}
          />
        </>
      }
      ListFooterComponent={<View style={{ paddingBottom: bottomPadding }}>{footer}</View>}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  heading: { marginTop: SPACING.xs },
  headingRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  note: { marginBottom: SPACING.md },
});
