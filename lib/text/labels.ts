import type { Tee } from '@/lib/data/schemas/course';
import { FORMATS, type FormatId, type HoleCount, type Scoring } from '@/lib/handicap';

import { formatCount, formatNumber } from './numbers';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export const SCORING_LABELS: Record<Scoring, string> = {
  medal: 'Medal',
  stableford: 'Stableford',
  match: 'Match play',
};
export const CATEGORY_LABELS: Record<Tee['category'], string> = {
  men: 'Men',
  women: 'Women',
  other: 'Other',
};

/** Omits the parts that are false, null or empty. */
export function joinParts(parts: (string | false | null | undefined)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

/** Joins short parts such as "Par 72" with non-breaking spaces, so that a line wraps only between parts. */
export function joinUnbrokenParts(parts: (string | false | null)[]): string {
  return joinParts(
    parts.map((part) => part && part.replace(/ /g, '\u00a0')),
    '\u00a0· ',
  );
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function getTeamLetters(teamIndex: number): string {
  const prefix =
    teamIndex < ALPHABET.length ? '' : getTeamLetters(Math.floor(teamIndex / ALPHABET.length) - 1);
  return prefix + ALPHABET[teamIndex % ALPHABET.length];
}

/** Team A to Team Z, then Team AA. */
export function getTeamName(teamIndex: number): string {
  return `Team ${getTeamLetters(teamIndex)}`;
}

export function getPlayerName(typedName: string, rowIndex: number): string {
  return typedName.trim() || `Player ${rowIndex + 1}`;
}

export function listTeeRatings(tee: Tee): string[] {
  return [`CR ${formatNumber(tee.courseRating, 1)}`, `Slope ${tee.slope}`, `Par ${tee.par}`];
}

export function describeTee(tee: Tee): string {
  return joinUnbrokenParts([CATEGORY_LABELS[tee.category], ...listTeeRatings(tee)]);
}

/** The category always accompanies the name, because a tee named "Red" can hold a men's rating. */
export function getTeeLabel(tee: Tee): string {
  return joinParts([tee.name, CATEGORY_LABELS[tee.category]]);
}

export function getTeeOptions(tees: Tee[]): { value: string; label: string }[] {
  return tees.map((tee) => ({ value: tee.id, label: getTeeLabel(tee) }));
}

export function describeCourseSize(course: { holes: HoleCount; tees: unknown[] }): string {
  return joinParts([`${course.holes} holes`, formatCount(course.tees.length, 'tee')]);
}

export function formatAllowance(allowance: readonly number[]): string {
  return `${allowance.join('/')}%`;
}

export function describeAllowance(format: FormatId, allowance: readonly number[]): string {
  if (FORMATS[format].ball === 'own') return `${allowance[0]}% allowance`;
  if (allowance.length === 1) return `${allowance[0]}% of the combined handicaps`;
  if (allowance.length === 2) return `${allowance[0]}% of the lower, ${allowance[1]}% of the higher`;
  return `${formatAllowance(allowance)}, lowest to highest`;
}
