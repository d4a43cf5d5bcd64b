import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { createStylesHook } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import { STROKE_INDEX_RANGE } from '@/constants/limits';
import { MAX_FONT_SCALE, RADIUS, SPACING, type ColorName } from '@/constants/theme';
import { createIndexRange, splitIntoChunks } from '@/lib/collections';
import { findDuplicateEntries, type StrokeIndexEntries } from '@/lib/courses/stroke-index-entries';
import { joinParts } from '@/lib/text/labels';

const GRID_ROW_COUNT = 3;
const STROKE_INDEXES = createIndexRange(STROKE_INDEX_RANGE.max).map((index) => index + 1);

function Grid({ cells }: { cells: ReactElement[] }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.grid}>
      {splitIntoChunks(cells, cells.length / GRID_ROW_COUNT).map((rowCells, rowIndex) => (
        <View key={rowIndex} style={styles.gridRow}>
          {rowCells}
        </View>
      ))}
    </View>
  );
}

type HoleGridProps = {
  entries: StrokeIndexEntries;
  selectedIndex: number;
  onSelect: (holeIndex: number) => void;
};

/** Marks a duplicate in the error colour and a gap with a dashed border. */
export function HoleGrid({ entries, selectedIndex, onSelect }: HoleGridProps): ReactElement {
  const styles = useStyles();
  const duplicates = findDuplicateEntries(entries);

  const cells = entries.map((entry, holeIndex) => {
    const isSelected = holeIndex === selectedIndex;
    const isDuplicate = entry !== null && duplicates.includes(entry);
    const valueColor: ColorName = isDuplicate ? 'error' : 'text';

    return (
      <Touchable
        key={holeIndex}
        role="radio"
        aria-checked={isSelected}
        aria-label={joinParts(
          [
            `Hole ${holeIndex + 1}`,
            entry === null ? 'not set' : `stroke index ${entry}`,
            isDuplicate && 'duplicate',
          ],
          ', ',
        )}
        onPress={() => onSelect(holeIndex)}
        style={[
          styles.cell,
          styles.hole,
          entry === null && styles.emptyHole,
          isDuplicate && styles.duplicateHole,
          isSelected && styles.selectedHole,
        ]}
      >
        <AppText
          variant="overline"
          color={isSelected ? 'onPrimary' : 'textSubtle'}
          maxFontSizeMultiplier={MAX_FONT_SCALE.display}
        >
          {holeIndex + 1}
        </AppText>
        <AppText
          variant="inputValue"
          color={isSelected ? 'onPrimary' : valueColor}
          maxFontSizeMultiplier={MAX_FONT_SCALE.display}
        >
          {entry ?? '–'}
        </AppText>
      </Touchable>
    );
  });

  return <Grid cells={cells} />;
}

type StrokeIndexKeypadProps = { entries: StrokeIndexEntries; onPress: (strokeIndex: number) => void };

/** The keys that are not yet used stand out. */
export function StrokeIndexKeypad({ entries, onPress }: StrokeIndexKeypadProps): ReactElement {
  const styles = useStyles();

  const cells = STROKE_INDEXES.map((strokeIndex) => {
    const isUsed = entries.includes(strokeIndex);
    return (
      <Touchable
        key={strokeIndex}
        aria-label={`Stroke index ${strokeIndex}`}
        accessibilityHint={isUsed ? 'Already used' : undefined}
        onPress={() => onPress(strokeIndex)}
        style={[styles.cell, !isUsed && styles.unusedKey]}
      >
        <AppText
          variant="controlLabel"
          color={isUsed ? 'textSubtle' : 'primary'}
          maxFontSizeMultiplier={MAX_FONT_SCALE.display}
        >
          {strokeIndex}
        </AppText>
      </Touchable>
    );
  });

  return <Grid cells={cells} />;
}

const useStyles = createStylesHook((colors) => ({
  grid: { gap: SPACING.xs },
  gridRow: { flexDirection: 'row', gap: SPACING.xs },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.input },
  hole: { paddingVertical: SPACING.xs, borderWidth: 1, borderColor: colors.outline },
  emptyHole: { borderStyle: 'dashed' },
  duplicateHole: { borderColor: colors.error, backgroundColor: colors.errorContainer },
  selectedHole: { borderStyle: 'solid', borderColor: colors.primary, backgroundColor: colors.primary },
  unusedKey: { backgroundColor: colors.primaryContainer },
}));
