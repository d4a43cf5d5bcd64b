import { START_TIME, START_TIMESTAMP } from '@/test/builders';

import { countTrialDaysLeft, getAccessState } from './access';

const HOUR_MS = 3_600_000;
const TRIAL = { trialStart: START_TIMESTAMP, unlocked: false, lastVerified: START_TIMESTAMP };
const PURCHASED = { trialStart: '2026-01-01T00:00:00.000Z', unlocked: true, lastVerified: START_TIMESTAMP };

it('keeps the trial until 1 ms before 168 hours', () => {
  expect(getAccessState(TRIAL, START_TIME + 168 * HOUR_MS - 1)).toBe('trial');
});

it('ends the trial at 168 hours', () => {
  expect(getAccessState(TRIAL, START_TIME + 168 * HOUR_MS)).toBe('trialEnded');
});

it('keeps an unlock until 1 ms before 168 hours from lastVerified', () => {
  expect(getAccessState(PURCHASED, START_TIME + 168 * HOUR_MS - 1)).toBe('unlocked');
});

it('expires an unlock at 168 hours from lastVerified', () => {
  expect(getAccessState(PURCHASED, START_TIME + 168 * HOUR_MS)).toBe('verificationExpired');
});

it('counts a future trialStart as no time elapsed', () => {
  expect(countTrialDaysLeft(TRIAL, START_TIME - 1000 * HOUR_MS)).toBe(7);
});

it('counts the last hour of the trial as 1 day left', () => {
  expect(countTrialDaysLeft(TRIAL, START_TIME + 167 * HOUR_MS)).toBe(1);
});
