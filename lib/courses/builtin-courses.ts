import { randomUUID } from 'expo-crypto';

import builtinCourseData from '@/assets/builtin-courses.json';
import { groupItems, sortByName } from '@/lib/collections';
import type { Course, TeeDetails } from '@/lib/data/schemas/course';
import type { HoleCount } from '@/lib/handicap';
import { createSearch } from '@/lib/parsing/names';

export type BuiltinCourse = {
  key: string;
  name: string;
  /** "Town, County" or a single name. */
  region: string;
  country: string;
  holes: HoleCount;
  /** Set when the source is known to be old. */
  ratingsYear?: number;
  tees: TeeDetails[];
};

/** A test validates every entry against the course schema, so the launch does not. */
export const BUILTIN_COURSES = builtinCourseData as BuiltinCourse[];

const findCourses = createSearch(sortByName(BUILTIN_COURSES), ({ name, region }) => `${name} ${region}`);

/** Returns list sections keyed by country, with countries and courses in alphabetical order. */
export function searchBuiltinCourses(query: string): { key: string; data: BuiltinCourse[] }[] {
  return [...groupItems(findCourses(query), (course) => course.country)]
    .map(([key, data]) => ({ key, data }))
    .sort((a, b) => (a.key < b.key ? -1 : 1));
}

export function getCounty({ region }: BuiltinCourse): string {
  return region.slice(region.lastIndexOf(',') + 1).trim();
}

export function copyBuiltinCourse({ key, name, holes, tees }: BuiltinCourse, timestamp: string): Course {
  const courseId = randomUUID();
  return {
    id: courseId,
    name,
    holes,
    source: 'builtin',
    builtinKey: key,
    createdAt: timestamp,
    updatedAt: timestamp,
    tees: tees.map((tee, order) => ({ ...tee, id: randomUUID(), courseId, order })),
  };
}

/** Returns the year of the built-in ratings, for as long as any tee of `course` still has them. */
export function getRatingsYear(course: Course): number | undefined {
  const builtin = BUILTIN_COURSES.find(({ key }) => key === course.builtinKey);
  const hasBuiltinRatings = builtin?.tees.some(({ courseRating, slope }) =>
    course.tees.some((tee) => tee.courseRating === courseRating && tee.slope === slope),
  );
  return hasBuiltinRatings ? builtin?.ratingsYear : undefined;
}
