import type { Tee } from '@/lib/data/schemas/course';
import { roundToHundredths, STANDARD_SLOPE, type BaselineKind } from '@/lib/handicap';
import { joinParts } from '@/lib/text/labels';
import { formatCh, formatIndex, formatNumber, formatPlusHandicap, formatSigned } from '@/lib/text/numbers';

import type { Report, ReportMember, ReportRow } from './report';
import { formatHalfIndex } from './row-text';

export type BreakdownStep = {
  label: string;
  detail?: string;
  value: string;
  /** Marks the result of the steps above it. */
  isTotal?: boolean;
};

/** A shared-ball team has a titled section for each member, then one for the team. */
export type BreakdownSection = { title?: string; tee?: Tee; steps: BreakdownStep[] };

const BASELINE_LABELS: Record<Exclude<BaselineKind, 'none'>, string> = {
  par: 'Par',
  courseRating: 'Course Rating',
  courseRatingMinusPar: 'CR − Par of',
};

/** Formats an operand that follows an operator, as in "7 − (−3)". */
function formatOperand(value: number, decimalCount?: number): string {
  return value < 0 ? `(${formatNumber(value, decimalCount)})` : formatNumber(value, decimalCount);
}

/** Says "just under" when `unrounded` prints as x.50 and still rounds down. */
function describeRounding(unrounded: number, rounded: number, defaultText = 'To the nearest stroke'): string {
  return roundToHundredths(unrounded) === rounded + 0.5
    ? `It’s just under ${formatNumber(unrounded, 2)}, so it rounds down`
    : defaultText;
}

function buildCourseHandicapSteps(
  { handicapIndex, tee, ch, steps }: ReportMember,
  { settings }: Report,
): BreakdownStep[] {
  const index = formatIndex(handicapIndex);
  const halfIndex = steps.halfIndex === null ? null : formatHalfIndex(steps.halfIndex);
  const result: BreakdownStep[] = [
    { label: 'Handicap Index', detail: handicapIndex < 0 ? 'A plus handicap' : undefined, value: index },
  ];

  if (halfIndex !== null) {
    const rounding = settings.roundNineHalf ? 'to one decimal place' : 'not rounded';
    result.push({ label: 'Half index for 9 holes', detail: `${index} ÷ 2, ${rounding}`, value: halfIndex });
  }
  result.push({
    label: 'Slope',
    detail: `${halfIndex ?? index} × ${tee.slope} ÷ ${STANDARD_SLOPE}`,
    value: formatNumber(steps.slopeAdjustedIndex, 2),
  });
  if (steps.courseRatingMinusPar !== null) {
    result.push({
      label: 'Course Rating − Par',
      detail: `${formatNumber(tee.courseRating, 1)} − ${tee.par}`,
      value: formatNumber(steps.courseRatingMinusPar, 2),
    });
  }
  const rounding = describeRounding(steps.unroundedCh, ch, `${formatNumber(steps.unroundedCh, 2)}, rounded`);
  result.push({
    label: 'Course Handicap',
    detail: settings.roundCh ? rounding : 'Not rounded',
    value: formatCh(ch, settings.roundCh),
    isTotal: true,
  });
  return result;
}

function buildAllowanceStep({ steps }: ReportMember, { settings, isSharedBall }: Report): BreakdownStep {
  return {
    label: isSharedBall ? 'Share of the team’s handicap' : 'Allowance',
    detail: `${steps.allowancePercent}% of ${formatNumber(steps.allowanceBase, settings.roundCh ? undefined : 2)}`,
    value: formatNumber(steps.allowanceShare, 2),
  };
}

function buildAdjustmentStep(
  { steps, adjustment }: ReportMember,
  { baselineKind, referenceBaseline, teamMethod }: Report,
): BreakdownStep {
  const label = teamMethod === 'adjustCh' ? 'Move to the scoring tee' : 'Mixed-tee adjustment';
  const value = formatSigned(adjustment);
  if (baselineKind === 'none') {
    return { label, detail: 'None in Stableford: points count against this tee’s own par', value };
  }

  const decimalCount = baselineKind === 'par' ? 0 : 1;
  const own = `${BASELINE_LABELS[baselineKind]} ${formatNumber(steps.baseline, decimalCount)}`;
  const reference = teamMethod === 'adjustCh' ? 'the scoring tee’s' : 'the lowest in play,';
  return {
    label,
    detail: `${own} against ${reference} ${formatNumber(referenceBaseline, decimalCount)}`,
    value,
  };
}

function buildMemberSteps(member: ReportMember, report: Report): BreakdownStep[] {
  const courseHandicapSteps = buildCourseHandicapSteps(member, report);
  const allowanceStep = buildAllowanceStep(member, report);
  if (!report.hasMixedTees || !report.isSharedBall) return [...courseHandicapSteps, allowanceStep];

  const adjustmentStep = buildAdjustmentStep(member, report);
  return report.teamMethod === 'adjustCh'
    ? [...courseHandicapSteps, adjustmentStep, allowanceStep]
    : [...courseHandicapSteps, allowanceStep, adjustmentStep];
}

function buildTeamAdjustmentStep(row: ReportRow): BreakdownStep {
  const adjustments = row.members.map((member) => formatSigned(member.adjustment)).join(', ');
  const rounding = row.meanAdjustment !== row.adjustment && 'rounded';
  return {
    label: 'Team mixed-tee adjustment',
    detail: joinParts(
      [`The average of ${adjustments} is ${formatNumber(row.meanAdjustment)}`, rounding],
      ', ',
    ),
    value: formatSigned(row.adjustment),
  };
}

function buildPlayingHandicapSteps(row: ReportRow, report: Report): BreakdownStep[] {
  const total = { label: 'Playing Handicap', value: formatNumber(row.ph), isTotal: true };
  const plusText = formatPlusHandicap(row.ph);
  if (!report.hasMixedTees || report.teamMethod === 'adjustCh') {
    return [{ ...total, detail: joinParts([describeRounding(row.unroundedPh, row.ph), plusText], ': ') }];
  }

  return [
    {
      label: 'Rounded',
      detail: describeRounding(row.unroundedPh, row.phBeforeAdj),
      value: formatNumber(row.phBeforeAdj),
    },
    report.isSharedBall ? buildTeamAdjustmentStep(row) : buildAdjustmentStep(row.members[0], report),
    { ...total, detail: joinParts([`${formatNumber(row.phBeforeAdj)} + ${row.adjustment}`, plusText], ': ') },
  ];
}

function buildMatchSteps(row: ReportRow): BreakdownStep[] {
  const { matchSteps, matchStrokes } = row;
  if (matchSteps === null) return [];

  const total = { label: 'Strokes received', value: String(matchStrokes), isTotal: true };
  if (matchSteps.method === 'phDifference') {
    const subtraction = `${formatNumber(row.ph)} − ${formatOperand(matchSteps.lowestPh)}, the lowest in the match`;
    return [{ ...total, detail: matchStrokes === 0 ? 'Lowest in the match, so receives none' : subtraction }];
  }

  const { difference, roundedDifference, lowestUnroundedPh, lowestAdjustedDifference } = matchSteps;
  const rounding = describeRounding(difference, roundedDifference);
  const differenceStep = {
    label: 'Difference before rounding',
    detail: `${formatNumber(row.unroundedPh, 2)} − ${formatOperand(lowestUnroundedPh, 2)}, the lowest in the match`,
    value: formatNumber(difference, 2),
  };
  if (row.adjustment === 0 && lowestAdjustedDifference === 0)
    return [differenceStep, { ...total, detail: rounding }];

  return [
    differenceStep,
    { label: 'Rounded difference', detail: rounding, value: String(roundedDifference) },
    {
      label: 'With the mixed-tee adjustment',
      detail: `${roundedDifference} + ${row.adjustment}`,
      value: String(matchSteps.adjustedDifference),
    },
    {
      ...total,
      detail: `${matchSteps.adjustedDifference} − ${lowestAdjustedDifference}, now the lowest in the match`,
    },
  ];
}

/** Words the intermediate values that `calculateHandicaps` returned. It calculates none of them. */
export function buildBreakdown(row: ReportRow, report: Report): BreakdownSection[] {
  const resultSteps = [...buildPlayingHandicapSteps(row, report), ...buildMatchSteps(row)];
  if (!report.isSharedBall) return [{ steps: [...buildMemberSteps(row.members[0], report), ...resultSteps] }];

  const sumStep = {
    label: 'Shares added up',
    detail: row.members.map(({ steps }) => formatOperand(steps.allowanceShare, 2)).join(' + '),
    value: formatNumber(row.unroundedPh, 2),
  };
  const memberSections = row.members.map((member) => ({
    title: member.name,
    tee: member.tee,
    steps: buildMemberSteps(member, report),
  }));
  return [...memberSections, { title: row.name, steps: [sumStep, ...resultSteps] }];
}
