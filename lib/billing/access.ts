import type { Entitlement } from '@/lib/data/schemas/entitlement';
import { countElapsedDays } from '@/lib/time';

export const TRIAL_DAY_COUNT = 7;
/** How long an unlock stays valid after `lastVerified`. */
export const CACHED_UNLOCK_DAY_COUNT = 7;

/** `verificationExpired` is a buyer whose store has not confirmed the unlock for 7 days. */
export type AccessState = 'unlocked' | 'trial' | 'trialEnded' | 'verificationExpired';

/** A part of a day counts as a day, so the result is 0 only when the trial has ended. */
export function countTrialDaysLeft(entitlement: Entitlement, currentTime: number): number {
  return Math.max(0, TRIAL_DAY_COUNT - countElapsedDays(entitlement.trialStart, currentTime));
}

export function getAccessState(entitlement: Entitlement, currentTime: number): AccessState {
  const isVerified = countElapsedDays(entitlement.lastVerified, currentTime) < CACHED_UNLOCK_DAY_COUNT;
  if (entitlement.unlocked && isVerified) return 'unlocked';
  if (countTrialDaysLeft(entitlement, currentTime) > 0) return 'trial';
  return entitlement.unlocked ? 'verificationExpired' : 'trialEnded';
}

export function canCalculate(accessState: AccessState): boolean {
  return accessState === 'unlocked' || accessState === 'trial';
}
