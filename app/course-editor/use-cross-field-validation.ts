import { useEffect } from 'react';
import { useFormContext, type FieldPath } from 'react-hook-form';

import type { CourseFormValues } from '@/lib/courses/course-form';

/**
 * The form revalidates only the field that changed. This hook also revalidates the fields that depend on it:
 * ratings and pars after a change of hole count, and the other tees' names after a rename or a deletion.
 */
export function useCrossFieldValidation(): void {
  const { subscribe, trigger, getFieldState } = useFormContext<CourseFormValues>();

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, name: changedPath }) => {
          const paths: FieldPath<CourseFormValues>[] = [];
          values.tees.forEach((tee, index) => {
            if (changedPath === 'holes' && tee.courseRating !== '') paths.push(`tees.${index}.courseRating`);
            if (changedPath === 'holes' && tee.par !== '') paths.push(`tees.${index}.par`);
            if (getFieldState(`tees.${index}.name`).invalid) paths.push(`tees.${index}.name`);
          });
          if (paths.length > 0) trigger(paths);
        },
      }),
    [subscribe, trigger, getFieldState],
  );
}
