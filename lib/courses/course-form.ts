import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';

import {
  courseNameSchema,
  createTeeFieldSchemas,
  findDuplicateTeeNames,
  isValidStrokeIndexes,
  type Course,
  type TeeDetails,
} from '@/lib/data/schemas/course';
import { createNumberTextSchema } from '@/lib/data/schemas/fields';
import type { HoleCount } from '@/lib/handicap';
import { getNameKey } from '@/lib/parsing/names';

import { getEntriesError, hasWrongHoleCount, type StrokeIndexEntries } from './stroke-index-entries';

export type TeeFormValues = {
  id: string;
  name: string;
  category: TeeDetails['category'];
  courseRating: string;
  slope: string;
  par: string;
  strokeIndexes: StrokeIndexEntries;
};

export type CourseFormValues = { name: string; holes: HoleCount; tees: TeeFormValues[] };
export type CourseFormOutput = { name: string; holes: HoleCount; tees: (TeeDetails & { id: string })[] };

export function createBlankTee(): TeeFormValues {
  return {
    id: randomUUID(),
    name: '',
    category: 'men',
    courseRating: '',
    slope: '',
    par: '',
    strokeIndexes: [],
  };
}

/** The record that the editor starts from for a new course. It is not valid until the form is applied. */
export function createBlankCourse(name: string, timestamp: string): Course {
  return {
    id: randomUUID(),
    name,
    holes: 18,
    source: 'user',
    builtinKey: null,
    createdAt: timestamp,
    updatedAt: timestamp,
    tees: [],
  };
}

export function getFormValues({ name, holes, tees }: Course): CourseFormValues {
  const teeValues = tees.map((tee) => ({
    id: tee.id,
    name: tee.name,
    category: tee.category,
    courseRating: tee.courseRating.toFixed(1),
    slope: String(tee.slope),
    par: String(tee.par),
    strokeIndexes: tee.strokeIndexes ?? [],
  }));
  return { name, holes, tees: teeValues.length > 0 ? teeValues : [createBlankTee()] };
}

export function applyFormOutput(course: Course, output: CourseFormOutput, timestamp: string): Course {
  const tees = output.tees.map((tee, order) => ({ ...tee, courseId: course.id, order }));
  return { ...course, ...output, tees, updatedAt: timestamp };
}

function getDuplicateNameMessage(name: string): string {
  const suggestion = /\(w\)$/i.test(name) ? '' : ` For a women’s rating, try “${name} (W)”.`;
  return `Two tees have this name.${suggestion}`;
}

/** Takes the current values, because the ranges depend on the hole count and a tee's name on the other tees. */
export function createCourseFormSchema({
  holes,
  tees,
}: CourseFormValues): v.GenericSchema<CourseFormValues, CourseFormOutput> {
  const fields = createTeeFieldSchemas(holes);
  const duplicateNames = findDuplicateTeeNames(tees);

  const teeSchema = v.object({
    id: v.string(),
    name: v.pipe(
      fields.name,
      v.check(
        (name) => !duplicateNames.includes(getNameKey(name)),
        (issue) => getDuplicateNameMessage(issue.input),
      ),
    ),
    category: fields.category,
    courseRating: createNumberTextSchema(fields.courseRating),
    slope: createNumberTextSchema(fields.slope),
    par: createNumberTextSchema(fields.par),
    strokeIndexes: v.pipe(
      v.array(v.nullable(v.number())),
      v.check(
        (entries) => hasWrongHoleCount(entries, holes) || getEntriesError(entries) === null,
        (issue) => getEntriesError(issue.input) ?? '',
      ),
      v.transform((entries) => (isValidStrokeIndexes(entries, holes) ? entries : undefined)),
    ),
  });

  return v.object({ name: courseNameSchema, holes: v.literal(holes), tees: v.array(teeSchema) });
}
