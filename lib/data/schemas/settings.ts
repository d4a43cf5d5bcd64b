import * as v from 'valibot';

import { ALLOWANCE_RANGE } from '@/constants/limits';
import { FORMAT_IDS, FORMATS, type Settings } from '@/lib/handicap';

import { createIntegerSchema } from './fields';

export const PRESET_NAME = 'GB&I 2024';
export const PRESET_SETTINGS = { chFormula: 'withCrPar', roundCh: false, roundNineHalf: true } as const;

export const DEFAULT_SETTINGS: Settings = {
  ...PRESET_SETTINGS,
  teamMethod: 'average',
  matchMethod: 'phDifference',
  allowances: {},
};

export function isPresetInUse({ chFormula, roundCh, roundNineHalf }: Settings): boolean {
  return (
    chFormula === PRESET_SETTINGS.chFormula &&
    roundCh === PRESET_SETTINGS.roundCh &&
    roundNineHalf === PRESET_SETTINGS.roundNineHalf
  );
}

export const allowancePercentSchema = createIntegerSchema('Whole numbers', ALLOWANCE_RANGE);

export const allowancesSchema = v.object(
  Object.fromEntries(
    FORMAT_IDS.map((format) => [
      format,
      v.optional(v.pipe(v.array(allowancePercentSchema), v.length(FORMATS[format].allowance.length))),
    ]),
  ),
);

export const settingsSchema = v.object({
  chFormula: v.picklist(['withCrPar', 'withoutCrPar']),
  roundCh: v.boolean(),
  roundNineHalf: v.boolean(),
  teamMethod: v.picklist(['average', 'adjustCh']),
  matchMethod: v.picklist(['phDifference', 'chDifference']),
  allowances: allowancesSchema,
});
