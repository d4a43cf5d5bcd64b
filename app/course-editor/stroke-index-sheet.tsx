import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { BottomSheet, SHEET_SCROLL_STYLE } from '@/components/bottom-sheet';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { ErrorText } from '@/components/error-text';
import { TeeText } from '@/components/tee-text';
import { SPACING } from '@/constants/theme';
import type { CourseFormValues } from '@/lib/courses/course-form';
import {
  describeEntries,
  findDuplicateEntries,
  findNextHoleIndex,
  getEntriesError,
  type StrokeIndexEntries,
} from '@/lib/courses/stroke-index-entries';
import { isValidStrokeIndexes } from '@/lib/data/schemas/course';
import type { HoleCount } from '@/lib/handicap';
import { joinParts } from '@/lib/text/labels';

import { HoleGrid, StrokeIndexKeypad } from './stroke-index-grids';

type StrokeIndexSheetProps = {
  teeIndex: number;
  holes: HoleCount;
  onChange: (entries: StrokeIndexEntries) => void;
  onClose: () => void;
};

/** One tap on the keypad sets the selected hole and selects the next empty one. */
export function StrokeIndexSheet({
  teeIndex,
  holes,
  onChange,
  onClose,
}: StrokeIndexSheetProps): ReactElement {
  const tees = useWatch<CourseFormValues, 'tees'>({ name: 'tees' });
  const tee = tees[teeIndex];
  const entries: StrokeIndexEntries =
    tee.strokeIndexes.length === holes ? tee.strokeIndexes : Array(holes).fill(null);
  const sourceTees = tees.filter(
    (other) => other !== tee && isValidStrokeIndexes(other.strokeIndexes, holes),
  );
  const [holeIndex, setHoleIndex] = useState(Math.max(entries.indexOf(null), 0));

  function enterStrokeIndex(strokeIndex: number): void {
    const nextEntries = entries.map((entry, index) => (index === holeIndex ? strokeIndex : entry));
    onChange(nextEntries);
    setHoleIndex(findNextHoleIndex(nextEntries, holeIndex));
  }

  function clearEntries(): void {
    onChange([]);
    setHoleIndex(0);
  }

  return (
    <BottomSheet title={joinParts(['Stroke index', tee.name.trim()])} actionLabel="Done" onDismiss={onClose}>
      <ScrollView style={SHEET_SCROLL_STYLE} contentContainerStyle={styles.content}>
        <HoleGrid entries={entries} selectedIndex={holeIndex} onSelect={setHoleIndex} />
        <View style={styles.statusLine}>
          <AppText variant="overline">Hole {holeIndex + 1}</AppText>
          {findDuplicateEntries(entries).length > 0 ? (
            <ErrorText message={getEntriesError(entries)} />
          ) : (
            <AppText variant="secondaryText">
              {getEntriesError(entries) ?? describeEntries(entries, holes)}
            </AppText>
          )}
        </View>
        <StrokeIndexKeypad entries={entries} onPress={enterStrokeIndex} />
        <View style={styles.actions}>
          {sourceTees.map(({ id, name, strokeIndexes }) => (
            <Chip key={id} aria-label={`Copy from ${name}`} onPress={() => onChange([...strokeIndexes])}>
              <TeeText teeName={name} variant="compactLabel" numberOfLines={1}>
                Copy {name}
              </TeeText>
            </Chip>
          ))}
          <Button variant="destructive" label="Clear all" onPress={clearEntries} style={styles.clearButton} />
        </View>
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.md },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  clearButton: { marginLeft: 'auto' },
});
