import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useAppContext } from '@/app/app-context';
import { ScoringTeeField } from '@/app/calculator/scoring-tee-field';
import type { CalculatorScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { NavigationBar } from '@/components/navigation-bar';
import { Notice } from '@/components/notice';
import { RowGroup } from '@/components/row-group';
import { LIST_PROPS, ScreenError } from '@/components/screen';
import { RESULTS_ENTERING } from '@/constants/motion';
import { SPACING } from '@/constants/theme';
import { getAdjustmentNote } from '@/lib/results/report-text';
import { buildShareText } from '@/lib/results/share-text';

import { ResultRow } from './result-row';
import { ResultsCardFooter, ResultsCardHeader } from './results-card';
import { StrokeAllocation } from './stroke-allocation';
import { useReport, useReturnToCalculator } from './use-report';

const MAX_STROKE_TABLE_ROW_COUNT = 4;

export function ResultsScreen({ route, navigation }: CalculatorScreenProps<'Results'>): ReactElement | null {
  const { mode } = route.params;
  const { services } = useAppContext();
  const [shareError, setShareError] = useState<string | null>(null);
  const report = useReport(mode);
  useReturnToCalculator(!report);
  if (!report) return null;

  const note = getAdjustmentNote(report);

  const shareResults = (): void => {
    setShareError(null);
    services
      .shareText(buildShareText(report))
      .catch(() => setShareError('The results couldn’t be shared. Try again.'));
  };

  const header = (
    <View style={styles.section}>
      {report.teamMethod === 'adjustCh' && report.hasMixedTees && (
        <RowGroup>
          <ScoringTeeField teesInUse={report.teesInUse} />
        </RowGroup>
      )}
      {note !== null && <Notice message={note} />}
      <ResultsCardHeader report={report} />
    </View>
  );

  const footer = (
    <View style={styles.footer}>
      <ResultsCardFooter report={report} />
      {report.rows.length <= MAX_STROKE_TABLE_ROW_COUNT && (
        <StrokeAllocation rows={report.rows} report={report} />
      )}
      <Button icon="share-outline" label="Share" onPress={shareResults} />
    </View>
  );

  return (
    <>
      <NavigationBar
        title="Results"
        action={
          <IconButton
            label="Share results"
            name="share-outline"
            onPress={shareResults}
            style={styles.shareButton}
          />
        }
      />
      <ScreenError message={shareError} />
      <Animated.View entering={RESULTS_ENTERING} style={styles.fill}>
        <FlatList
          {...LIST_PROPS}
          data={report.rows}
          initialNumToRender={report.isSharedBall ? 5 : 10}
          renderItem={({ item, index }) => (
            <ResultRow
              report={report}
              rowIndex={index}
              onPress={() => navigation.navigate('Breakdown', { mode, rowId: item.id })}
            />
          )}
          ListHeaderComponent={header}
          ListFooterComponent={footer}
        />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  section: { gap: SPACING.md },
  footer: { gap: SPACING.lg },
  shareButton: { alignItems: 'flex-end' },
});
