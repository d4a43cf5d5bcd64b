import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { ErrorText } from '@/components/error-text';
import { IconButton } from '@/components/icon-button';
import { OptionSelector } from '@/components/option-selector';
import { TeeMarker } from '@/components/tee-marker';
import { createStylesHook, useLayoutMetrics } from '@/components/theme';
import { SPACING } from '@/constants/theme';
import type { CourseFormValues } from '@/lib/courses/course-form';
import { TEE_CATEGORIES } from '@/lib/data/schemas/course';
import { CATEGORY_LABELS } from '@/lib/text/labels';

import { FormTextField } from './form-text-field';
import { StrokeIndexField } from './stroke-index-field';

const CATEGORY_OPTIONS = TEE_CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value] }));

const RATING_FIELDS = [
  { name: 'courseRating', caption: 'Rating', keyboardType: 'decimal-pad' },
  { name: 'slope', caption: 'Slope', keyboardType: 'number-pad' },
  { name: 'par', caption: 'Par', keyboardType: 'number-pad' },
] as const;

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

type TeeCardProps = {
  index: number;
  isOnlyTee: boolean;
  isDragging: boolean;
  onDragStart: () => void;
  onMove: (offset: 1 | -1) => void;
  onDelete: () => void;
};

export function TeeCard({
  index,
  isOnlyTee,
  isDragging,
  onDragStart,
  onMove,
  onDelete,
}: TeeCardProps): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useLayoutMetrics();
  const teeName = useWatch<CourseFormValues, `tees.${number}.name`>({ name: `tees.${index}.name` });
  const { value: category, onChange: setCategory } = useController<
    CourseFormValues,
    `tees.${number}.category`
  >({ name: `tees.${index}.category` }).field;
  const [wasDeleteBlocked, setWasDeleteBlocked] = useState(false);
  const label = `Tee ${index + 1}`;

  return (
    <Card style={[styles.card, isDragging && styles.draggedCard]}>
      <View style={styles.nameRow}>
        <IconButton
          label={`Reorder ${label}`}
          name="reorder-three-outline"
          color="textSubtle"
          onPressIn={onDragStart}
          accessibilityActions={MOVE_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)}
        />
        <FormTextField
          name={`tees.${index}.name`}
          aria-label={`${label} name`}
          placeholder="Tee name"
          autoCapitalize="words"
          leading={<TeeMarker teeName={teeName} />}
          containerStyle={styles.fill}
        />
        <IconButton
          label={`Delete ${label}`}
          name="trash-outline"
          color="textSubtle"
          size="medium"
          onPress={isOnlyTee ? () => setWasDeleteBlocked(true) : onDelete}
        />
      </View>
      <View style={styles.details}>
        <ErrorText message={isOnlyTee && wasDeleteBlocked ? 'A course needs at least one tee.' : null} />
        <OptionSelector
          label={`${label} category`}
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={setCategory}
        />
        <View style={[styles.ratings, !hasLargeText && styles.inline]}>
          {RATING_FIELDS.map(({ name, caption, keyboardType }) => (
            <FormTextField
              key={name}
              name={`tees.${index}.${name}`}
              caption={caption}
              aria-label={`${label} ${caption}`}
              variant="inputValue"
              keyboardType={keyboardType}
              selectTextOnFocus
              containerStyle={!hasLargeText && styles.fill}
            />
          ))}
        </View>
        <StrokeIndexField teeIndex={index} teeLabel={label} />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.md, marginBottom: SPACING.md, paddingTop: SPACING.md },
  draggedCard: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  nameRow: { flexDirection: 'row', alignItems: 'flex-start' },
  details: { gap: SPACING.md, paddingHorizontal: SPACING.md },
  ratings: { gap: SPACING.sm },
  inline: { flexDirection: 'row' },
  fill: { flex: 1 },
}));
