import * as v from 'valibot';

import { timestampSchema } from './fields';

export const entitlementSchema = v.object({
  trialStart: timestampSchema,
  unlocked: v.boolean(),
  /** When the store last confirmed `unlocked`. Equal to `trialStart` until the store first answers. */
  lastVerified: timestampSchema,
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;
