import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalculatorScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/app-text';
import { NavigationBar } from '@/components/navigation-bar';
import { Notice } from '@/components/notice';
import { ScrollContent } from '@/components/screen';
import { TeeText } from '@/components/tee-text';
import { useLayoutMetrics } from '@/components/theme';
import { SPACING } from '@/constants/theme';
import { FORMATS } from '@/lib/handicap';
import { findAlternatives } from '@/lib/results/alternatives';
import { buildBreakdown } from '@/lib/results/breakdown';
import type { Report, ReportRow } from '@/lib/results/report';
import { getTeeLabel } from '@/lib/text/labels';
import { formatNumber } from '@/lib/text/numbers';

import { BreakdownSteps } from './breakdown-steps';
import { StrokeAllocation } from './stroke-allocation';
import { useReport, useReturnToCalculator } from './use-report';

const MAX_LARGE_TITLE_LENGTH = 12;

function BreakdownHeading({ row, report }: { row: ReportRow; report: Report }): ReactElement {
  const { isCompact, hasLargeText } = useLayoutMetrics();
  const longNameVariant = isCompact ? 'controlLabel' : 'sectionHeading';

  return (
    <View>
      <View style={[styles.line, styles.titleLine]}>
        <AppText
          variant={row.name.length > MAX_LARGE_TITLE_LENGTH ? longNameVariant : 'screenTitle'}
          role="heading"
          style={styles.name}
        >
          {row.name}
        </AppText>
        <AppText variant="resultLarge" color="primary">
          {formatNumber(row.ph)}
        </AppText>
      </View>
      <View style={hasLargeText ? styles.stackedLine : styles.line}>
        <View style={styles.context}>
          <AppText variant="secondaryText">{FORMATS[report.calculation.format].label}</AppText>
          <TeeText teeName={row.cardTee.name} variant="secondaryText">
            {getTeeLabel(row.cardTee)}
            {report.isSharedBall && report.hasMixedTees && ' · scoring tee'}
          </TeeText>
        </View>
        <AppText variant="overline" align="right" style={styles.caption}>
          {report.isSharedBall ? 'Team PH' : 'Playing Handicap'}
        </AppText>
      </View>
    </View>
  );
}

export function BreakdownScreen({ route }: CalculatorScreenProps<'Breakdown'>): ReactElement | null {
  const report = useReport(route.params.mode);
  const row = report?.rows.find(({ id }) => id === route.params.rowId);
  useReturnToCalculator(!row);
  if (!report || !row) return null;

  return (
    <>
      <NavigationBar title="How it’s worked out" />
      <ScrollContent>
        <BreakdownHeading row={row} report={report} />
        {buildBreakdown(row, report).map((section, index) => (
          <BreakdownSteps key={index} section={section} />
        ))}
        {findAlternatives(row, report).map(({ question, explanation }) => (
          <Notice key={explanation} title={question} message={explanation} />
        ))}
        {row.strokeCount !== 0 && <StrokeAllocation rows={[row]} report={report} />}
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
  stackedLine: { flexDirection: 'column-reverse' },
  titleLine: { alignItems: 'flex-end' },
  name: { flex: 1, minWidth: 0, marginBottom: SPACING.xs },
  context: { flexShrink: 1 },
  caption: { flexShrink: 0, marginTop: 2 },
});
