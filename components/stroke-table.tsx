import { Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_FONT_SCALE, RADIUS, SPACING, type ColorName } from '@/constants/theme';
import { createIndexRange, splitIntoChunks } from '@/lib/collections';
import type { StrokeCard } from '@/lib/results/stroke-cards';

import { AppText, type AppTextProps } from './app-text';
import { Card } from './card';
import { createStylesHook } from './theme';

const HOLES_PER_TABLE = 9;

function CellText(textProps: AppTextProps): ReactElement {
  return (
    <AppText
      variant="tableText"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE.grid}
      {...textProps}
    />
  );
}

function renderNumber(value: number, color: ColorName): ReactElement {
  return <CellText color={color}>{value}</CellText>;
}

/** A dot for each stroke received, or a ring for each stroke given back. */
function StrokeMarks({ strokeCount }: { strokeCount: number }): ReactElement {
  const styles = useStyles();
  const kind = strokeCount > 0 ? 'dot' : 'ring';

  return (
    <View style={styles.marks}>
      {createIndexRange(Math.abs(strokeCount)).map((index) => (
        <View key={index} testID={`stroke-${kind}`} style={[styles.mark, styles[kind]]} />
      ))}
    </View>
  );
}

type TableRowProps = { label: ReactNode; cells: ReactNode[]; isHeader?: boolean };

function TableRow({ label, cells, isHeader }: TableRowProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.row, isHeader ? styles.headerRow : styles.bodyRow]}>
      <View style={styles.label}>{label}</View>
      {cells.map((cell, index) => (
        <View key={index} style={styles.cell}>
          {cell}
        </View>
      ))}
    </View>
  );
}

type StrokeTableProps = {
  /** Must not be empty. */
  cards: StrokeCard[];
  /** The same allocation in words, which a screen reader reads instead of the grid. */
  description: string;
};

export function StrokeTable({ cards, description }: StrokeTableProps): ReactElement {
  const styles = useStyles();
  const tables = splitIntoChunks(createIndexRange(cards[0].strokeIndexes.length), HOLES_PER_TABLE);

  return (
    <View accessible role="img" aria-label={description} style={styles.tables}>
      {tables.map((holeIndexes) => (
        <Card key={holeIndexes[0]}>
          <TableRow
            isHeader
            label={<CellText variant="overline">Hole</CellText>}
            cells={holeIndexes.map((index) => renderNumber(index + 1, 'text'))}
          />
          {cards.map(({ teeNames, strokeIndexes, rows }) => (
            <Fragment key={teeNames[0]}>
              <TableRow
                label={
                  <>
                    <CellText variant="overline">SI</CellText>
                    {cards.length > 1 && <CellText variant="secondaryText">{teeNames.join(', ')}</CellText>}
                  </>
                }
                cells={holeIndexes.map((index) => renderNumber(strokeIndexes[index], 'textSubtle'))}
              />
              {rows.map(({ id, name, strokesByHole }) => (
                <TableRow
                  key={id}
                  label={<CellText>{name}</CellText>}
                  cells={holeIndexes.map((index) => (
                    <StrokeMarks key={index} strokeCount={strokesByHole[index]} />
                  ))}
                />
              ))}
            </Fragment>
          ))}
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tables: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.xs, paddingRight: SPACING.xs },
  headerRow: { backgroundColor: colors.insetBackground },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.divider },
  label: { width: '23%', paddingLeft: SPACING.md },
  cell: { flex: 1, alignItems: 'center' },
  // Two marks a line, so that neighbouring holes stay distinct.
  marks: { width: 17, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 1 },
  mark: { width: 7, height: 7, borderRadius: RADIUS.pill },
  dot: { backgroundColor: colors.primary },
  ring: { width: 8, height: 8, borderWidth: 1.5, borderColor: colors.primary },
}));
