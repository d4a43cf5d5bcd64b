import { isPresetInUse, PRESET_NAME } from '@/lib/data/schemas/settings';
import { FORMATS } from '@/lib/handicap';
import { formatAllowance, joinParts, SCORING_LABELS } from '@/lib/text/labels';

import type { Report } from './report';

/** Returns parts such as ["Greensomes", "Medal", "60/40%"]. */
export function listFormatParts({ calculation, allowance }: Report): string[] {
  const { label, scoring } = FORMATS[calculation.format];
  const scoringParts = scoring.length > 1 ? [SCORING_LABELS[calculation.scoring]] : [];
  return [label, ...scoringParts, formatAllowance(allowance)];
}

export function describeFormula({ settings, calculation }: Report): string {
  if (isPresetInUse(settings)) return PRESET_NAME;
  return joinParts(
    [
      settings.chFormula === 'withCrPar' ? 'With (CR − Par)' : 'Without (CR − Par)',
      settings.roundCh ? 'CH rounded' : 'CH not rounded',
      calculation.course.holes === 9 &&
        (settings.roundNineHalf ? 'half index rounded' : 'half index not rounded'),
    ],
    ', ',
  );
}

/** Lists the team method and the match method, where they apply to this calculation. */
export function listMethods({ teamMethod, hasMixedTees, scoringTee, rows }: Report): string[] {
  const methods: string[] = [];
  if (hasMixedTees && teamMethod === 'average') methods.push('average of each team’s adjustments');
  if (hasMixedTees && teamMethod === 'adjustCh') methods.push(`CH moved to the ${scoringTee?.name} tee`);

  const matchMethod = rows[0].matchSteps?.method;
  if (matchMethod === 'phDifference') methods.push('strokes from the lowest PH');
  if (matchMethod === 'chDifference') methods.push('strokes from the CH difference');
  return methods;
}

/** Explains why a Mixed calculation has no adjustment. Returns null when there is nothing to explain. */
export function getAdjustmentNote({ calculation, hasMixedTees, baselineKind }: Report): string | null {
  if (calculation.mode === 'single') return null;
  if (!hasMixedTees) return 'Everyone is on the same tee, so there’s no mixed-tee adjustment.';
  if (baselineKind === 'none') {
    return 'There’s no adjustment in Stableford: each player scores points against the par of their own tee.';
  }
  return null;
}
