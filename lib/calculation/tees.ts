import type { Course, Tee } from '@/lib/data/schemas/course';
import type { Draft, PlayerRow } from '@/lib/data/schemas/draft';

import { omitBlankRows } from './player-rows';

/**
 * A null `teeId` resolves only on a course with one tee. The id of a deleted tee never resolves,
 * so its players must choose again.
 */
export function resolveTee(course: Course | undefined, teeId: string | null): Tee | undefined {
  if (teeId === null && course?.tees.length === 1) return course.tees[0];
  return course?.tees.find((tee) => tee.id === teeId);
}

export function resolveRowTee(row: PlayerRow, draft: Draft, course: Course): Tee | undefined {
  return resolveTee(course, draft.mode === 'single' ? draft.sharedTeeId : row.teeId);
}

/** Returns the tees of the typed players, in the course's order. */
export function getTeesInUse(draft: Draft, course: Course): Tee[] {
  const usedTees = new Set(omitBlankRows(draft.players).map((row) => resolveRowTee(row, draft, course)));
  return course.tees.filter((tee) => usedTees.has(tee));
}
