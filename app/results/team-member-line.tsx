import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { TeeText } from '@/components/tee-text';
import { useLayoutMetrics } from '@/components/theme';
import { SPACING } from '@/constants/theme';
import type { Report, ReportMember } from '@/lib/results/report';
import { describeAdjustment, describeCh, describeHalfIndex } from '@/lib/results/row-text';
import { joinUnbrokenParts } from '@/lib/text/labels';
import { formatIndex } from '@/lib/text/numbers';

/** One player of a shared-ball team. The details wrap under a name that leaves them no room. */
export function TeamMemberLine({ member, report }: { member: ReportMember; report: Report }): ReactElement {
  const { hasLargeText } = useLayoutMetrics();
  const isMixed = report.calculation.mode === 'mixed';

  return (
    <View style={styles.line}>
      <AppText variant="compactLabel" style={styles.name}>
        {member.name}
      </AppText>
      <View style={[styles.details, hasLargeText && styles.wrappedDetails]}>
        <View style={styles.column}>
          <TeeText teeName={isMixed ? member.tee.name : undefined} variant="secondaryText" numberOfLines={1}>
            {isMixed ? member.tee.name : `Index ${formatIndex(member.handicapIndex)}`}
          </TeeText>
        </View>
        <AppText variant="secondaryText" align={isMixed ? undefined : 'right'} style={styles.chColumn}>
          {joinUnbrokenParts([describeHalfIndex(member), describeCh(member, report)])}
        </AppText>
        {isMixed && (
          <AppText variant="secondaryText" align="right" style={styles.adjustmentColumn}>
            {describeAdjustment(member, report)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',

    columnGap: SPACING.sm,
  },
  // The name takes nearly all the spare width. On a line of their own, the details take it.
  name: { flexGrow: 1000, flexShrink: 1 },
  details: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, columnGap: SPACING.sm },
  wrappedDetails: { flexWrap: 'wrap' },
  column: { minWidth: 76, marginRight: 'auto', flexShrink: 1 },
  chColumn: { minWidth: 64, flexShrink: 1 },
  adjustmentColumn: { minWidth: 42 },
});
