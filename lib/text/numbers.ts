import { roundToHundredths } from '../handicap';

export const MINUS_SIGN = '−';

/** Prints with a true minus sign. Without `decimalCount`, prints only the decimals that the value has. */
export function formatNumber(value: number, decimalCount?: number): string {
  const rounded = roundToHundredths(value);
  const text = decimalCount === undefined ? String(rounded) : rounded.toFixed(decimalCount);
  return text.replace('-', MINUS_SIGN);
}

export function formatIndex(handicapIndex: number): string {
  return formatNumber(handicapIndex, 1);
}

export function formatCh(ch: number, isRounded: boolean): string {
  return formatNumber(ch, isRounded ? 0 : 2);
}

export function formatSigned(value: number): string {
  return value > 0 ? `+${formatNumber(value)}` : formatNumber(value);
}

/** Returns "plus 3" for a handicap of −3, and null when `handicap` is not negative. */
export function formatPlusHandicap(handicap: number): string | null {
  return handicap < 0 ? `plus ${-handicap}` : null;
}

/** Returns "1 tee" or "4 tees". */
export function formatCount(count: number, singular: string): string {
  return `${count} ${singular}${count === 1 ? '' : 's'}`;
}
