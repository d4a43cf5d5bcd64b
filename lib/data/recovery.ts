import * as v from 'valibot';

import { conformToFormat, EMPTY_DRAFT } from '@/lib/calculation/draft';
import type { Settings } from '@/lib/handicap';

import { courseSchema, createTeeSchema, isValidStrokeIndexes, type Course } from './schemas/course';
import { draftSchema, playerRowSchema, type Draft } from './schemas/draft';
import { allowancesSchema, DEFAULT_SETTINGS, settingsSchema } from './schemas/settings';

function readFields(data: unknown): Record<string, unknown> {
  return typeof data === 'object' ? { ...data } : {};
}

function readItems(data: unknown): unknown[] {
  return Array.isArray(data) ? data : [];
}

/** Returns the items of `data` that satisfy `schema`. */
export function recoverItems<T>(schema: v.GenericSchema<unknown, T>, data: unknown): T[] {
  return readItems(data).flatMap((item) => {
    const result = v.safeParse(schema, item);
    return result.success ? [result.output] : [];
  });
}

/** Returns `defaults`, overridden by each field of `data` that satisfies its entry in `schema`. */
export function recoverFields<T extends object>(
  schema: { entries: v.ObjectEntries },
  data: unknown,
  defaults: T,
): T {
  const fields = readFields(data);
  const validEntries = Object.entries(schema.entries).flatMap(([name, fieldSchema]) => {
    const result = v.safeParse(fieldSchema, fields[name]);
    return name in fields && result.success ? [[name, result.output]] : [];
  });
  return { ...defaults, ...Object.fromEntries(validEntries) };
}

/** Drops the smallest invalid part: a tee's stroke indexes, else the tee, else the course. */
export function recoverCourses(data: unknown): Course[] {
  const candidates = readItems(data)
    .map(readFields)
    .map((course) => {
      const holes = course.holes === 9 ? 9 : 18;
      const tees = readItems(course.tees)
        .map(readFields)
        .map(({ strokeIndexes, ...tee }) =>
          isValidStrokeIndexes(strokeIndexes, holes) ? { ...tee, strokeIndexes } : tee,
        );
      return { ...course, tees: recoverItems(createTeeSchema(holes), tees) };
    });
  return recoverItems(courseSchema, candidates);
}

export function recoverSettings(data: unknown): Settings {
  return {
    ...recoverFields(settingsSchema, data, DEFAULT_SETTINGS),
    allowances: recoverFields(allowancesSchema, readFields(data).allowances, {}),
  };
}

export function recoverDraft(data: unknown): Draft {
  const players = recoverItems(playerRowSchema, readFields(data).players);
  return conformToFormat({ ...recoverFields(draftSchema, data, EMPTY_DRAFT), players });
}
