import * as v from 'valibot';

import {
  COURSE_RATING_RANGES,
  MAX_COURSE_NAME_LENGTH,
  MAX_TEE_COUNT,
  MAX_TEE_NAME_LENGTH,
  PAR_RANGES,
  SLOPE_RANGE,
  STROKE_INDEX_RANGE,
} from '@/constants/limits';
import type { HoleCount } from '@/lib/handicap';
import { hasAtMostOneDecimal } from '@/lib/parsing/decimal';
import { getNameKey } from '@/lib/parsing/names';

import { createIntegerSchema, createNameSchema, idSchema, timestampSchema } from './fields';

export const TEE_CATEGORIES = ['men', 'women', 'other'] as const;

/** The fields of a tee that are printed on a scorecard. */
export type TeeDetails = {
  name: string;
  category: (typeof TEE_CATEGORIES)[number];
  courseRating: number;
  slope: number;
  par: number;
  /** In hole order. */
  strokeIndexes?: number[];
};

export type Tee = TeeDetails & { id: string; courseId: string; order: number };

export type Course = {
  id: string;
  name: string;
  holes: HoleCount;
  source: 'user' | 'builtin';
  builtinKey: string | null;
  createdAt: string;
  updatedAt: string;
  /** Sorted by `order`. */
  tees: Tee[];
};

type TeeFieldSchemas = {
  [Field in keyof Omit<TeeDetails, 'strokeIndexes'>]: v.GenericSchema<TeeDetails[Field]>;
};

export const courseNameSchema = createNameSchema(MAX_COURSE_NAME_LENGTH, 'Enter a course name');

/** The rules for a tee's fields, shared by the editor form, storage and the built-in list. */
export function createTeeFieldSchemas(holes: HoleCount): TeeFieldSchemas {
  const { min, max } = COURSE_RATING_RANGES[holes];
  const ratingMessage = `Rating ${min.toFixed(1)}–${max.toFixed(1)}`;
  return {
    name: createNameSchema(MAX_TEE_NAME_LENGTH, 'Enter a tee name'),
    category: v.picklist(TEE_CATEGORIES),
    courseRating: v.pipe(
      v.number(ratingMessage),
      v.minValue(min, ratingMessage),
      v.maxValue(max, ratingMessage),
      v.check(hasAtMostOneDecimal, 'One decimal place'),
    ),
    slope: createIntegerSchema('Slope', SLOPE_RANGE),
    par: createIntegerSchema('Par', PAR_RANGES[holes]),
  };
}

export function isValidStrokeIndexes(value: unknown, holes: HoleCount): value is number[] {
  const { min, max } = STROKE_INDEX_RANGE;
  return (
    Array.isArray(value) &&
    value.length === holes &&
    new Set(value).size === holes &&
    value.every((strokeIndex) => Number.isInteger(strokeIndex) && strokeIndex >= min && strokeIndex <= max)
  );
}

/** Returns the name keys that more than one tee uses. */
export function findDuplicateTeeNames(tees: { name: string }[]): string[] {
  const nameKeys = tees.map((tee) => getNameKey(tee.name));
  return nameKeys.filter((nameKey, index) => nameKeys.indexOf(nameKey) !== index);
}

export function createTeeSchema(holes: HoleCount): v.GenericSchema<Tee> {
  return v.object({
    id: idSchema,
    courseId: idSchema,
    ...createTeeFieldSchemas(holes),
    order: v.number(),
    strokeIndexes: v.optional(v.custom<number[]>((value) => isValidStrokeIndexes(value, holes))),
  });
}

function createCourseSchema(holes: HoleCount): v.GenericSchema<unknown, Course> {
  return v.object({
    holes: v.literal(holes),
    id: idSchema,
    name: courseNameSchema,
    source: v.picklist(['user', 'builtin']),
    builtinKey: v.nullish(v.string(), null),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    tees: v.pipe(
      v.array(createTeeSchema(holes)),
      v.nonEmpty(),
      v.maxLength(MAX_TEE_COUNT),
      v.check((tees) => findDuplicateTeeNames(tees).length === 0),
    ),
  });
}

export const courseSchema = v.union([createCourseSchema(18), createCourseSchema(9)]);
