import { convertToStrokes } from './arithmetic';
import type { CourseHandicap } from './course-handicap';
import type { MatchStrokes } from './match-strokes';
import type { MemberHandicap, PlayingHandicap } from './playing-handicap';
import type { CompetitorResult } from './types';

export type Member = CourseHandicap & MemberHandicap & { playerId: string; baselineUnits: number };
export type Competitor = { id: string; isTeam: boolean; members: Member[]; handicap: PlayingHandicap };

/** Converts one competitor's integer values to decimals for output. `match` is null outside match play. */
export function buildCompetitorResult(
  { id, isTeam, members, handicap }: Competitor,
  match: MatchStrokes | null,
): CompetitorResult {
  const { ph, phBeforeAdj } = handicap;
  const matchStrokes = match?.strokeCount ?? null;

  return {
    id,
    unroundedPh: convertToStrokes(handicap.totalUnits),
    phBeforeAdj,
    meanAdjustment: handicap.meanAdjustment,
    adjustment: handicap.adjustment,
    ph,
    matchStrokes,
    matchSteps: match?.steps ?? null,
    members: members.map((member, index) => ({
      playerId: member.playerId,
      ch: convertToStrokes(member.chUnits),
      phBeforeAdj,
      adjustment: convertToStrokes(handicap.memberAdjustmentUnits[index]),
      ph,
      matchStrokes,
      teamPh: isTeam ? ph : null,
      steps: {
        ...member.steps,
        baseline: convertToStrokes(member.baselineUnits),
        allowanceBase: convertToStrokes(handicap.allowanceBaseUnits[index]),
        allowancePercent: handicap.shares[index].percent,
        allowanceShare: convertToStrokes(handicap.shares[index].units),
      },
    })),
  };
}
