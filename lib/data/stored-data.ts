import * as v from 'valibot';

import type { Settings } from '@/lib/handicap';
import { formatTimestamp } from '@/lib/time';

import { recoverCourses, recoverDraft, recoverFields, recoverItems, recoverSettings } from './recovery';
import { courseSchema, type Course } from './schemas/course';
import { draftSchema, type Draft } from './schemas/draft';
import { entitlementSchema, type Entitlement } from './schemas/entitlement';
import { recentPlayerSchema, type RecentPlayer } from './schemas/recent-player';
import { settingsSchema } from './schemas/settings';
import type { Storage } from './storage';

export type StoredData = {
  courses: Course[];
  settings: Settings;
  entitlement: Entitlement;
  lastSession: Draft;
  recentPlayers: RecentPlayer[];
};

/** Reads every key. Without a stored entitlement, the trial starts at `currentTime`. */
export async function readStoredData({ readValue }: Storage, currentTime: number): Promise<StoredData> {
  const timestamp = formatTimestamp(currentTime);
  const newEntitlement: Entitlement = { trialStart: timestamp, unlocked: false, lastVerified: timestamp };

  const [courses, settings, entitlement, lastSession, recentPlayers] = await Promise.all([
    readValue('courses', v.array(courseSchema), recoverCourses),
    readValue<Settings>('settings', settingsSchema, recoverSettings),
    readValue('entitlement', entitlementSchema, (data) =>
      recoverFields(entitlementSchema, data, newEntitlement),
    ),
    readValue('lastSession', draftSchema, recoverDraft),
    readValue('recentPlayers', v.array(recentPlayerSchema), (data) => recoverItems(recentPlayerSchema, data)),
  ]);
  return { courses, settings, entitlement, lastSession, recentPlayers };
}
