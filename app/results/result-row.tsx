import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Chevron } from '@/components/icon';
import { TeeText } from '@/components/tee-text';
import { createStylesHook, useLayoutMetrics } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import { SPACING } from '@/constants/theme';
import type { Report, ReportMember, ReportRow } from '@/lib/results/report';
import {
  describeAdjustment,
  describeCh,
  describeHalfIndex,
  describeTeamAdjustment,
  getRowAccessibilityLabel,
} from '@/lib/results/row-text';
import { joinParts, joinUnbrokenParts } from '@/lib/text/labels';
import { formatIndex } from '@/lib/text/numbers';

import { ResultColumnLabels, ResultValues } from './result-values';
import { TeamMemberLine } from './team-member-line';

const CHEVRON_COLUMN_WIDTH = 24;

function PlayerSummary({ member, report }: { member: ReportMember; report: Report }): ReactElement {
  const adjustment = describeAdjustment(member, report);

  return (
    <>
      <AppText variant="controlLabel">{member.name}</AppText>
      <AppText variant="secondaryText">
        {joinUnbrokenParts([
          `Index ${formatIndex(member.handicapIndex)}`,
          describeHalfIndex(member),
          describeCh(member, report),
        ])}
      </AppText>
      {adjustment !== null && (
        <TeeText teeName={member.tee.name} variant="secondaryText">
          {joinParts([member.tee.name, adjustment])}
        </TeeText>
      )}
    </>
  );
}

function TeamSummary({ row, report }: { row: ReportRow; report: Report }): ReactElement {
  const adjustment = describeTeamAdjustment(row, report);

  return (
    <>
      <AppText variant="sectionHeading">{row.name}</AppText>
      {adjustment !== null && <AppText variant="secondaryText">{adjustment}</AppText>}
    </>
  );
}

type ResultRowProps = { report: Report; rowIndex: number; onPress: () => void };

export function ResultRow({ report, rowIndex, onPress }: ResultRowProps): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useLayoutMetrics();
  const row = report.rows[rowIndex];
  const isFirstRow = rowIndex === 0;
  const { teamName } = row.members[0];
  const startsTeam =
    !report.isSharedBall &&
    teamName !== null &&
    (isFirstRow || teamName !== report.rows[rowIndex - 1].members[0].teamName);

  return (
    <View style={[styles.row, !isFirstRow && styles.dividedRow, startsTeam && styles.teamDivider]}>
      {(isFirstRow || startsTeam) && (
        <View style={styles.heading}>
          <AppText variant="overline" style={styles.fill}>
            {report.isSharedBall ? 'Teams' : (teamName ?? 'Players')}
          </AppText>
          {isFirstRow && <ResultColumnLabels report={report} />}
        </View>
      )}
      <Touchable
        aria-label={getRowAccessibilityLabel(row, report)}
        accessibilityHint="Shows how it’s worked out"
        onPress={onPress}
        style={styles.body}
      >
        <View style={styles.summaryLine}>
          <View style={hasLargeText ? styles.fullWidth : styles.fill}>
            {report.isSharedBall ? (
              <TeamSummary row={row} report={report} />
            ) : (
              <PlayerSummary member={row.members[0]} report={report} />
            )}
          </View>
          <ResultValues row={row} />
          <View style={styles.chevron}>
            <Chevron />
          </View>
        </View>
        {report.isSharedBall && (
          <View style={styles.members}>
            {row.members.map((member) => (
              <TeamMemberLine key={member.playerId} member={member} report={report} />
            ))}
          </View>
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  dividedRow: { borderTopWidth: 1 },
  teamDivider: { borderTopColor: colors.outline },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.md,
    marginRight: CHEVRON_COLUMN_WIDTH,
  },
  body: { paddingVertical: SPACING.sm },
  summaryLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  fill: { flex: 1 },
  fullWidth: { width: '100%' },
  chevron: { width: CHEVRON_COLUMN_WIDTH, alignItems: 'flex-end' },
  members: { gap: SPACING.xs, marginVertical: SPACING.xs, marginRight: CHEVRON_COLUMN_WIDTH },
}));
