import * as v from 'valibot';

import { MAX_PLAYER_NAME_LENGTH, type Range } from '@/constants/limits';
import { parseDecimal } from '@/lib/parsing/decimal';

export const idSchema = v.pipe(v.string(), v.nonEmpty());

export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((timestamp) => !Number.isNaN(Date.parse(timestamp))),
);

export function createNameSchema(maxLength: number, emptyMessage?: string): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(emptyMessage),
    v.maxLength(maxLength, `Name up to ${maxLength} characters`),
  );
}

export const playerNameSchema = createNameSchema(MAX_PLAYER_NAME_LENGTH);

/** The error message is `label` followed by the range, such as "Slope 55–155". */
export function createIntegerSchema(label: string, { min, max }: Range): v.GenericSchema<number> {
  return v.message(
    v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max)),
    `${label} ${min}–${max}`,
  );
}

/** Applies `schema` to the number typed in a text field. */
export function createNumberTextSchema(schema: v.GenericSchema<number>): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.transform((text) => parseDecimal(text) ?? NaN),
    schema,
  );
}

export function getValidationMessage(schema: v.GenericSchema, value: unknown): string | null {
  return v.safeParse(schema, value).issues?.[0].message ?? null;
}
