import { convertToStrokes } from './arithmetic';
import { buildCompetitorResult, type Competitor, type Member } from './competitor-result';
import { calculateCourseHandicap } from './course-handicap';
import { FORMATS, getAllowance } from './formats';
import { calculateMatchStrokes } from './match-strokes';
import { getBaselineKind, getBaselineUnits, selectScoringTee } from './mixed-tees';
import { adjustAfterAllowance, adjustBeforeAllowance } from './playing-handicap';
import type { HandicapInput, HandicapResult, PlayerInput, TeeRating } from './types';

function getPlayerTee(player: PlayerInput, tees: TeeRating[]): TeeRating {
  const tee = tees.find(({ id }) => id === player.teeId);
  if (!tee) throw new Error(`teeId "${player.teeId}" of player "${player.id}" is not in input.tees`);
  return tee;
}

function groupByCompetitorId(players: PlayerInput[], isSharedBall: boolean): Map<string, PlayerInput[]> {
  const groups = new Map<string, PlayerInput[]>();
  for (const player of players) {
    const id = isSharedBall ? player.teamId : player.id;
    if (id === null) throw new Error(`teamId of player "${player.id}" is null in a shared-ball format`);
    groups.set(id, [...(groups.get(id) ?? []), player]);
  }
  return groups;
}

/**
 * Course Handicap (Rule 6.1), then allowance (6.2a) and mixed-tee adjustment (6.2b), then match strokes.
 * `input` must have at least one player. The caller validates ranges and team sizes.
 */
export function calculateHandicaps(input: HandicapInput): HandicapResult {
  const isSharedBall = FORMATS[input.format].ball === 'shared';
  const teamMethod = isSharedBall ? input.settings.teamMethod : null;
  const allowance = getAllowance(input.format, input.settings.allowances);

  const teesInUse = input.tees.filter((tee) => input.players.some((player) => player.teeId === tee.id));
  const scoringTee = selectScoringTee(teesInUse, input.scoringTeeId);
  const baselineKind = getBaselineKind(input);
  const referenceUnits =
    teamMethod === 'adjustCh'
      ? getBaselineUnits(scoringTee, baselineKind)
      : Math.min(...teesInUse.map((tee) => getBaselineUnits(tee, baselineKind)));

  function calculateMember(player: PlayerInput): Member {
    const tee = getPlayerTee(player, teesInUse);
    const baselineUnits = getBaselineUnits(tee, baselineKind);
    return {
      ...calculateCourseHandicap(player.handicapIndex, tee, input),
      playerId: player.id,
      baselineUnits,
      teeOffsetUnits: baselineUnits - referenceUnits,
    };
  }

  const calculatePlayingHandicap = teamMethod === 'adjustCh' ? adjustBeforeAllowance : adjustAfterAllowance;
  const competitors = [...groupByCompetitorId(input.players, isSharedBall)].map(
    ([id, players]): Competitor => {
      const members = players.map(calculateMember);
      return { id, isTeam: isSharedBall, members, handicap: calculatePlayingHandicap(members, allowance) };
    },
  );

  const handicaps = competitors.map(({ handicap }) => handicap);
  const matchStrokes = input.scoring === 'match' ? calculateMatchStrokes(handicaps, input) : null;
  const results = competitors.map((competitor, index) =>
    buildCompetitorResult(competitor, matchStrokes?.[index] ?? null),
  );

  return {
    players: results.flatMap((result) => result.members),
    competitors: results,
    scoringTeeId: isSharedBall ? scoringTee.id : null,
    teamMethod,
    baselineKind,
    referenceBaseline: convertToStrokes(referenceUnits),
  };
}
