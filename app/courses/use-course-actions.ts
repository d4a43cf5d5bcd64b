import { useState } from 'react';

import { useAppContext, useAppStore, useDraftActions, useSelectedCourse } from '@/app/app-context';
import { MAX_COURSE_COUNT } from '@/constants/limits';
import type { Course } from '@/lib/data/schemas/course';
import type { SaveOutcome } from '@/lib/data/stores/courses-store';

export const COURSE_LIMIT_MESSAGE = `You can keep up to ${MAX_COURSE_COUNT} courses. Delete one to add another.`;

const OUTCOME_MESSAGES: Record<SaveOutcome, string | null> = {
  saved: null,
  limitReached: COURSE_LIMIT_MESSAGE,
  writeFailed: 'That change couldn’t be saved. Free some space on your phone and try again.',
};

/** Each action resolves to whether it succeeded. */
type CourseActions = {
  saveCourse: (course: Course) => Promise<boolean>;
  confirmAndDeleteCourse: (course: Course) => Promise<boolean>;
  /** Why the last action failed. */
  errorMessage: string | null;
};

export function useCourseActions(): CourseActions {
  const { services } = useAppContext();
  const { selectCourse } = useDraftActions();
  const hasSelectedCourse = useSelectedCourse() !== undefined;
  const writeCourse = useAppStore('courses', (state) => state.saveCourse);
  const deleteCourse = useAppStore('courses', (state) => state.deleteCourse);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function reportOutcome(outcome: SaveOutcome): boolean {
    setErrorMessage(OUTCOME_MESSAGES[outcome]);
    return outcome === 'saved';
  }

  async function saveCourse(course: Course): Promise<boolean> {
    const isSaved = reportOutcome(await writeCourse(course));
    if (isSaved && !hasSelectedCourse) selectCourse(course.id);
    return isSaved;
  }

  async function confirmAndDeleteCourse(course: Course): Promise<boolean> {
    const isConfirmed = await services.requestConfirmation({
      title: `Delete ${course.name}?`,
      message: 'Its tees and ratings will be removed from this phone.',
      confirmLabel: 'Delete',
    });
    return isConfirmed && reportOutcome(await deleteCourse(course.id));
  }

  return { saveCourse, confirmAndDeleteCourse, errorMessage };
}
