export const DAY_MS = 24 * 60 * 60 * 1000;

export function formatTimestamp(time: number): string {
  return new Date(time).toISOString();
}

/** Counts whole 24-hour periods. A future `timestamp` counts as no time elapsed. */
export function countElapsedDays(timestamp: string, currentTime: number): number {
  return Math.floor(Math.max(0, currentTime - Date.parse(timestamp)) / DAY_MS);
}
