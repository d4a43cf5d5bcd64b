import { createStore, type StoreApi } from 'zustand';

import { MAX_COURSE_COUNT } from '@/constants/limits';
import { createTaskQueue } from '@/lib/async';
import { sortByName } from '@/lib/collections';
import type { Course } from '@/lib/data/schemas/course';
import type { Storage } from '@/lib/data/storage';

export type SaveOutcome = 'saved' | 'limitReached' | 'writeFailed';

export type CoursesState = {
  /** Sorted by name. Changes only after the write has succeeded. */
  courses: Course[];
  /** Adds the course, or replaces the one with the same id. */
  saveCourse: (course: Course) => Promise<SaveOutcome>;
  deleteCourse: (courseId: string) => Promise<SaveOutcome>;
};

export function createCoursesStore(initialCourses: Course[], storage: Storage): StoreApi<CoursesState> {
  // Each change must start from the result of the previous write.
  const enqueueTask = createTaskQueue();

  return createStore<CoursesState>((set, get) => {
    function omitCourse(courseId: string): Course[] {
      return get().courses.filter((course) => course.id !== courseId);
    }

    async function commitCourses(courses: Course[]): Promise<SaveOutcome> {
      try {
        await storage.writeValue('courses', courses);
      } catch {
        return 'writeFailed';
      }
      set({ courses });
      return 'saved';
    }

    return {
      courses: initialCourses,

      saveCourse: (course) =>
        enqueueTask(async () => {
          const otherCourses = omitCourse(course.id);
          if (otherCourses.length >= MAX_COURSE_COUNT) return 'limitReached';
          return commitCourses(sortByName([...otherCourses, course]));
        }),

      deleteCourse: (courseId) => enqueueTask(() => commitCourses(omitCourse(courseId))),
    };
  });
}
