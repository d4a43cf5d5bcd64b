import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import { getSides, getSideSize, omitBlankRows } from '@/lib/calculation/player-rows';
import { validateDraft } from '@/lib/calculation/validate-draft';
import { BUILTIN_COURSES, copyBuiltinCourse } from '@/lib/courses/builtin-courses';
import { FORMAT_IDS, SCORING_METHODS } from '@/lib/handicap';
import { buildReport } from '@/lib/results/report';
import { buildPlayers, buildStoredRound, MOOR_PARK, START_TIMESTAMP } from '@/test/builders';
import { createFakeServices } from '@/test/fake-services';
import { seedStorage } from '@/test/storage-helpers';

import { openStores } from './open-stores';

const SETTING_CHANGES = [
  { roundCh: true },
  { chFormula: 'withoutCrPar' },
  { teamMethod: 'adjustCh' },
  { matchMethod: 'chDifference' },
];

const pickItem = (items, seed) => items[seed % items.length];

async function saveCourse({ stores, model }, course) {
  await stores.courses.getState().saveCourse(course);
  model.courses.set(course.id, course);
}

// Each action updates the stores and `model`, which holds the courses and player names that must exist.
const ACTIONS = {
  addCourse: (context, seed) =>
    saveCourse(context, copyBuiltinCourse(pickItem(BUILTIN_COURSES, seed), START_TIMESTAMP)),
  async editTees({ course, ...context }, seed) {
    if (course)
      await saveCourse(context, {
        ...course,
        tees: course.tees.map((tee) => ({ ...tee, slope: 55 + (seed % 100) })),
      });
  },
  async deleteTee({ course, ...context }, seed) {
    if (course?.tees.length > 1)
      await saveCourse(context, {
        ...course,
        tees: course.tees.filter((tee) => tee !== pickItem(course.tees, seed)),
      });
  },
  async deleteCourse({ stores, model }, seed) {
    const courseId = pickItem([...model.courses.keys()], seed);
    await stores.courses.getState().deleteCourse(courseId);
    model.courses.delete(courseId);
  },
  selectCourse: ({ actions, model }, seed) =>
    model.courses.size > 0 && actions.selectCourse(pickItem([...model.courses.keys()], seed)),
  selectTees({ actions, draft, course }, seed) {
    if (!course) return;
    actions.updateDraft({
      sharedTeeId: pickItem(course.tees, seed).id,
      scoringTeeId: pickItem(course.tees, seed).id,
    });
    draft.players.forEach((row, index) =>
      actions.updatePlayer(row.id, { teeId: pickItem(course.tees, seed + index).id }),
    );
  },
  selectFormat: ({ actions }, seed) => actions.selectFormat(pickItem(FORMAT_IDS, seed)),
  selectScoring: ({ actions }, seed) => actions.selectScoring(pickItem(SCORING_METHODS, seed)),
  selectMode: ({ actions }, seed) => actions.updateDraft({ mode: pickItem(['single', 'mixed'], seed) }),
  changeSetting: ({ stores }, seed) =>
    stores.settings.getState().updateSettings(pickItem(SETTING_CHANGES, seed)),
  addSide: ({ actions }) => actions.addSide(),
  addPlayer({ stores, actions, model }, seed) {
    const name = `Guest ${seed}`;
    actions.addPlayers([{ name, handicapIndex: seed % 54, indexEditedAt: START_TIMESTAMP, teeId: null }]);
    if (!stores.calculation.getState().error) model.playerNames.push(name);
  },
  swapPlayers: ({ actions, draft }, seed) =>
    actions.swapPlayers(draft.players[0].id, pickItem(draft.players, seed).id),
  movePlayer: ({ actions, draft }, seed) =>
    actions.movePlayer(draft.players[0].id, pickItem(draft.players, seed).teamId),
  async relaunch({ session }) {
    await jest.advanceTimersByTimeAsync(0);
    session.stores = await openStores(createFakeServices().services);
  },
};

function getContext(session) {
  const { draft, actions } = session.stores.calculation.getState();
  const { courses } = session.stores.courses.getState();
  return {
    ...session,
    session,
    draft,
    actions,
    courses,
    course: courses.find(({ id }) => id === draft.courseId),
  };
}

function assertInvariant(checkInvariant) {
  const sequences = fc.array(fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(1000)), {
    minLength: 10,
    maxLength: 40,
  });

  return fc.assert(
    fc.asyncProperty(sequences, async (sequence) => {
      const players = buildPlayers(4);
      await AsyncStorage.clear();
      await seedStorage(buildStoredRound({ players }));
      const session = {
        model: { courses: new Map([[MOOR_PARK.id, MOOR_PARK]]), playerNames: players.map(([name]) => name) },
      };
      await ACTIONS.relaunch({ session });

      for (const [actionName, seed] of sequence) {
        await ACTIONS[actionName](getContext(session), seed);
        checkInvariant(getContext(session));
      }
      await jest.advanceTimersByTimeAsync(0);
    }),
  );
}

it('never loses a saved course', () =>
  assertInvariant(({ courses, model }) => {
    expect(new Map(courses.map((course) => [course.id, course]))).toEqual(model.courses);
  }));

it('never loses a typed player', () =>
  assertInvariant(({ draft, model }) => {
    expect(
      omitBlankRows(draft.players)
        .map((row) => row.name)
        .sort(),
    ).toEqual([...model.playerNames].sort());
  }));

it('never exceeds the team size', () =>
  assertInvariant(({ draft }) => {
    expect(getSides(draft).filter((side) => side.length > getSideSize(draft))).toEqual([]);
  }));

it('gives results only for chosen tees that still exist', () =>
  assertInvariant(({ stores, draft, course, model }) => {
    const { calculation } = validateDraft(draft, course);
    if (!calculation) return;

    const savedTees = model.courses.get(draft.courseId).tees;
    for (const member of buildReport(calculation, stores.settings.getState().settings).rows.flatMap(
      (row) => row.members,
    )) {
      const chosenTeeId = draft.mode === 'single' ? draft.sharedTeeId : member.row.teeId;
      expect(savedTees.filter((tee) => chosenTeeId === null || tee.id === chosenTeeId)).toEqual([member.tee]);
    }
  }));
