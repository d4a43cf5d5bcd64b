import type { Calculation, ValidPlayer } from '@/lib/calculation/validate-draft';
import type { Tee } from '@/lib/data/schemas/course';
import {
  calculateHandicaps,
  getAllowance,
  type CompetitorResult,
  type HandicapResult,
  type PlayerResult,
  type Settings,
} from '@/lib/handicap';

export type ReportMember = ValidPlayer & PlayerResult;

/** One row of the results card: a player, or a team that shares a ball. */
export type ReportRow = Omit<CompetitorResult, 'members'> & {
  name: string;
  members: ReportMember[];
  /** The tee whose stroke indexes apply: the player's own, or the scoring tee. */
  cardTee: Tee;
  /** The strokes to allocate to holes: the match strokes in match play, otherwise the Playing Handicap. */
  strokeCount: number;
};

/** The one source of the results card, the breakdown, the stroke table and the shared text. */
export type Report = Pick<HandicapResult, 'teamMethod' | 'baselineKind' | 'referenceBaseline'> & {
  calculation: Calculation;
  settings: Settings;
  allowance: readonly number[];
  teesInUse: Tee[];
  hasMixedTees: boolean;
  isSharedBall: boolean;
  /** Undefined unless `isSharedBall`. */
  scoringTee: Tee | undefined;
  rows: ReportRow[];
};

export function buildReport(calculation: Calculation, settings: Settings): Report {
  const { course, format, scoring, scoringTeeId, players } = calculation;
  const result = calculateHandicaps({
    holes: course.holes,
    tees: course.tees,
    format,
    scoring,
    scoringTeeId,
    players: players.map(({ row, handicapIndex, tee, teamName }) => ({
      id: row.id,
      handicapIndex,
      teeId: tee.id,
      teamId: teamName,
    })),
    settings,
  });

  const playersById = Object.fromEntries(players.map((player) => [player.row.id, player]));
  const teesInUse = course.tees.filter((tee) => players.some((player) => player.tee.id === tee.id));
  const scoringTee = teesInUse.find((tee) => tee.id === result.scoringTeeId);
  const isSharedBall = scoringTee !== undefined;

  const rows = result.competitors.map((competitor) => {
    const members = competitor.members.map((member) => ({ ...playersById[member.playerId], ...member }));
    return {
      ...competitor,
      // The id of a shared-ball competitor is its team name.
      name: isSharedBall ? competitor.id : members[0].name,
      members,
      cardTee: scoringTee ?? members[0].tee,
      strokeCount: competitor.matchStrokes ?? competitor.ph,
    };
  });

  return {
    calculation,
    settings,
    allowance: getAllowance(format, settings.allowances),
    teesInUse,
    hasMixedTees: teesInUse.length > 1,
    isSharedBall,
    scoringTee,
    teamMethod: result.teamMethod,
    baselineKind: result.baselineKind,
    referenceBaseline: result.referenceBaseline,
    rows,
  };
}
