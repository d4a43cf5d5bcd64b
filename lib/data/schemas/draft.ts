import * as v from 'valibot';

import { FORMAT_IDS, FORMATS, SCORING_METHODS } from '@/lib/handicap';

import { idSchema, timestampSchema } from './fields';

export const playerRowSchema = v.object({
  id: idSchema,
  name: v.string(),
  handicapIndexText: v.string(),
  indexEditedAt: v.nullable(timestampSchema),
  teeId: v.nullable(idSchema),
  /** The only record of team membership. Null in individual formats. */
  teamId: v.nullable(idSchema),
});

/** The calculator's inputs as typed. Its course and tee ids may refer to records that have been deleted. */
export const draftSchema = v.pipe(
  v.object({
    mode: v.picklist(['single', 'mixed']),
    courseId: v.nullable(idSchema),
    format: v.picklist(FORMAT_IDS),
    scoring: v.picklist(SCORING_METHODS),
    sharedTeeId: v.nullable(idSchema),
    scoringTeeId: v.nullable(idSchema),
    players: v.array(playerRowSchema),
  }),
  v.check(({ format, scoring }) => FORMATS[format].scoring.includes(scoring)),
);

export type PlayerRow = v.InferOutput<typeof playerRowSchema>;
export type Draft = v.InferOutput<typeof draftSchema>;
export type Mode = Draft['mode'];
