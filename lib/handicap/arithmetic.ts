/**
 * Floating point loses whole strokes: 9.2 + (71.3 − 72) is exactly 8.5, but evaluates to 8.499999999999996.
 * The calculation therefore runs on integers. A name that ends in `Units` counts fixed fractions of a stroke.
 */

/** The Slope Rating of a course of standard difficulty. */
export const STANDARD_SLOPE = 113;

/**
 * A halved index is a multiple of 1/20, the slope divides it by 113 and an allowance by 100,
 * so every intermediate value is a whole number of 1/226,000 strokes.
 */
export const UNITS_PER_STROKE = 20 * STANDARD_SLOPE * 100;

/** Divides two integers and rounds half up, toward positive infinity. `divisor` must be positive. */
export function divideHalfUp(dividend: number, divisor: number): number {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

/** `strokes` must be a multiple of one unit, so that Math.round removes only its representation error. */
export function convertToUnits(strokes: number): number {
  return Math.round(strokes * UNITS_PER_STROKE);
}

/** Converts a value for output. Never returns negative zero. */
export function convertToStrokes(units: number): number {
  return units === 0 ? 0 : units / UNITS_PER_STROKE;
}

export function roundToStrokes(units: number): number {
  return divideHalfUp(units, UNITS_PER_STROKE);
}

/** Rounds an output value half up to two decimals. `toFixed` alone rounds ties such as 1.005 down. */
export function roundToHundredths(strokes: number): number {
  return divideHalfUp(convertToUnits(strokes) * 100, UNITS_PER_STROKE) / 100;
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
