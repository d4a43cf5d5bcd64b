import { BUILTIN_COURSES, copyBuiltinCourse } from '@/lib/courses/builtin-courses';
import { openStores } from '@/lib/data/stores/open-stores';
import type { Services } from '@/lib/services';
import { formatTimestamp } from '@/lib/time';

const COURSE_KEYS = ['moor-park-high', 'ganton', 'carnoustie-championship', 'lahinch-castle', 'ormeau'];

const PLAYERS = [
  { name: 'Alex', handicapIndex: 18.4, teeName: 'Yellow' },
  { name: 'Morgan', handicapIndex: 21.6, teeName: 'Red (W)' },
  { name: 'Robin', handicapIndex: -1.2, teeName: 'Yellow' },
  { name: 'Kim', handicapIndex: 14.3, teeName: 'Red (W)' },
];

/** Writes five courses and a group at Moor Park (High) through the app's own stores. */
export async function writeSampleData(services: Services): Promise<void> {
  const stores = await openStores(services);
  const timestamp = formatTimestamp(services.getCurrentTime());

  const courses = BUILTIN_COURSES.filter(({ key }) => COURSE_KEYS.includes(key)).map((builtin) =>
    copyBuiltinCourse(builtin, timestamp),
  );
  await Promise.all(courses.map(stores.courses.getState().saveCourse));

  const [course] = courses;
  const findTeeId = (teeName: string): string | null =>
    course.tees.find((tee) => tee.name === teeName)?.id ?? null;
  const { actions } = stores.calculation.getState();
  actions.selectCourse(course.id);
  actions.updateDraft({ sharedTeeId: findTeeId('Yellow') });
  actions.addPlayers(
    PLAYERS.map((player) => ({ ...player, indexEditedAt: timestamp, teeId: findTeeId(player.teeName) })),
  );
  await stores.overwriteStorage();
}
