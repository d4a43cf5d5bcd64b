import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ListItem } from '@/components/list-item';
import { RowGroup } from '@/components/row-group';
import { StrokeTable } from '@/components/stroke-table';
import { SPACING } from '@/constants/theme';
import type { Report, ReportRow } from '@/lib/results/report';
import { buildStrokeCards, describeStrokeHoles } from '@/lib/results/stroke-cards';

/** A table for the rows whose tee has stroke indexes, and a sentence for each of the others. */
export function StrokeAllocation({ rows, report }: { rows: ReportRow[]; report: Report }): ReactElement {
  const { holes } = report.calculation.course;
  const rowsWithStrokes = rows.filter((row) => row.strokeCount !== 0);
  const tableRows = rowsWithStrokes.filter((row) => row.cardTee.strokeIndexes);
  const sentenceRows = rowsWithStrokes.filter((row) => !row.cardTee.strokeIndexes);

  return (
    <View style={styles.section}>
      <AppText variant="sectionHeading" role="heading">
        Where the strokes fall
      </AppText>
      {rowsWithStrokes.length === 0 && <AppText color="textSubtle">No strokes on any hole.</AppText>}
      {tableRows.length > 0 && (
        <StrokeTable
          cards={buildStrokeCards(tableRows)}
          description={tableRows.map((row) => `${row.name}: ${describeStrokeHoles(row, holes)}.`).join(' ')}
        />
      )}
      {tableRows.some((row) => row.strokeCount < 0) && (
        <AppText variant="secondaryText">A ring is a stroke given back.</AppText>
      )}
      {sentenceRows.length > 0 && (
        <>
          <RowGroup>
            {sentenceRows.map((row) => (
              <ListItem key={row.id} title={row.name} detail={describeStrokeHoles(row, holes)} />
            ))}
          </RowGroup>
          <AppText variant="secondaryText">To see the holes, add the tee’s stroke index in Courses.</AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
