import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { useLayoutMetrics } from '@/components/theme';
import { MAX_FONT_SCALE } from '@/constants/theme';
import type { Report, ReportRow } from '@/lib/results/report';
import { formatNumber, formatPlusHandicap } from '@/lib/text/numbers';

const COLUMN_WIDTHS = { primary: 72, secondary: 48 };

/** The primary column holds the number that the golfer came for: the strokes in a match, otherwise the PH. */
function Column({ isPrimary, children }: { isPrimary: boolean; children: ReactNode }): ReactElement {
  const { fontScale } = useLayoutMetrics();
  const width =
    (isPrimary ? COLUMN_WIDTHS.primary : COLUMN_WIDTHS.secondary) *
    Math.min(fontScale, MAX_FONT_SCALE.display);
  return <View style={[styles.column, { width }]}>{children}</View>;
}

export function ResultColumnLabels({ report }: { report: Report }): ReactElement[] {
  const strokePlayLabels = [report.isSharedBall ? 'Team PH' : 'PH'];
  const labels = report.calculation.scoring === 'match' ? ['PH', 'Strokes'] : strokePlayLabels;

  return labels.map((label, index) => (
    <Column key={label} isPrimary={index === labels.length - 1}>
      <AppText variant="overline" aria-hidden maxFontSizeMultiplier={MAX_FONT_SCALE.display}>
        {label}
      </AppText>
    </Column>
  ));
}

export function ResultValues({ row }: { row: ReportRow }): ReactElement {
  const isMatch = row.matchStrokes !== null;
  const plusText = formatPlusHandicap(row.ph);

  return (
    <>
      <Column isPrimary={!isMatch}>
        <AppText variant={isMatch ? 'cardTitle' : 'resultValue'} color={isMatch ? 'text' : 'primary'}>
          {formatNumber(row.ph)}
        </AppText>
        {plusText !== null && (
          <AppText variant="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE.display}>
            {plusText}
          </AppText>
        )}
      </Column>
      {isMatch && (
        <Column isPrimary>
          <AppText variant="resultValue" color="primary">
            {row.matchStrokes}
          </AppText>
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end' },
});
