import * as v from 'valibot';

import { isValidHandicapIndex } from '@/lib/parsing/handicap-index';

import { idSchema, playerNameSchema, timestampSchema } from './fields';

export const recentPlayerSchema = v.object({
  name: playerNameSchema,
  handicapIndex: v.pipe(v.number(), v.check(isValidHandicapIndex)),
  indexEditedAt: timestampSchema,
  teeId: v.nullable(idSchema),
});

export type RecentPlayer = v.InferOutput<typeof recentPlayerSchema>;
