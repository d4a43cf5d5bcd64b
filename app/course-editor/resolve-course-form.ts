import { set, type ResolverResult } from 'react-hook-form';
import * as v from 'valibot';

import {
  createCourseFormSchema,
  type CourseFormOutput,
  type CourseFormValues,
} from '@/lib/courses/course-form';

/** Replaces @hookform/resolvers, which makes Metro bundle second copies of valibot and react-hook-form. */
export function resolveCourseForm(
  values: CourseFormValues,
): ResolverResult<CourseFormValues, CourseFormOutput> {
  const result = v.safeParse(createCourseFormSchema(values), values, { abortPipeEarly: true });
  if (result.success) return { values: result.output, errors: {} };

  const errors = {};
  for (const issue of result.issues) {
    set(errors, v.getDotPath(issue) ?? 'root', { type: issue.type, message: issue.message });
  }
  return { values: {}, errors };
}
