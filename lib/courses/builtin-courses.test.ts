import * as v from 'valibot';

import { courseSchema } from '@/lib/data/schemas/course';
import { START_TIMESTAMP } from '@/test/builders';

import { BUILTIN_COURSES, copyBuiltinCourse } from './builtin-courses';

it('has 75 courses with distinct keys', () => {
  expect(new Set(BUILTIN_COURSES.map((course) => course.key)).size).toBe(75);
});

it('copies every built-in course to a valid stored course', () => {
  expect(
    BUILTIN_COURSES.filter((builtin) => !v.is(courseSchema, copyBuiltinCourse(builtin, START_TIMESTAMP))),
  ).toEqual([]);
});
