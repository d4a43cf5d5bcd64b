import { screen } from '@testing-library/react-native';

import { dispatchEvent, fillField, getFieldValues, launchApp, openTab, pressButton } from '../app-driver';
import { buildCourse, buildCourses, MOOR_PARK } from '../builders';
import { readStoredValue } from '../storage-helpers';

async function openCourses(courses) {
  const app = await launchApp({ courses });
  await openTab('Courses');
  return app;
}

async function searchBuiltinCourses(query, savedCourses = []) {
  await openCourses(savedCourses);
  await pressButton('Add from list');
  await fillField('Search by name or region', query);
}

describe('the list', () => {
  it('filters by the search text', async () => {
    await openCourses([MOOR_PARK, buildCourse()]);

    await fillField('Search your courses', 'MOOR high');

    expect(screen.getByRole('button', { name: /holes/ })).toHaveTextContent(/^Moor Park/);
  });

  it('keeps a course when its deletion is not confirmed', async () => {
    const { services } = await openCourses([MOOR_PARK]);
    services.requestConfirmation.mockResolvedValue(false);

    await pressButton('Delete Moor Park (High)');

    expect(await readStoredValue('courses')).toEqual([MOOR_PARK]);
  });

  it('deletes a course through its accessibility action', async () => {
    await openCourses([MOOR_PARK]);

    await dispatchEvent(screen.getByLabelText(/^Moor Park/), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });

    expect(await readStoredValue('courses')).toEqual([]);
  });

  it('names the limit at 300 courses', async () => {
    await openCourses(buildCourses(300));

    expect(screen.getByText('You can keep up to 300 courses. Delete one to add another.')).toBeOnTheScreen();
  });
});

describe('the built-in picker', () => {
  it('searches by region', async () => {
    await searchBuiltinCourses('rickmansworth');

    expect(screen.getAllByRole('button', { name: /holes/ })).toHaveLength(2);
  });

  it('keeps the stroke indexes of a copied course through Save', async () => {
    await searchBuiltinCourses('moor high');
    await pressButton(/^Moor Park/);

    await pressButton('Save');

    const [course] = await readStoredValue('courses');
    expect(course.tees.map((tee) => tee.strokeIndexes)).toEqual(
      MOOR_PARK.tees.map((tee) => tee.strokeIndexes),
    );
  });

  it('opens the saved copy of a course that is already added', async () => {
    await searchBuiltinCourses('moor high', [{ ...MOOR_PARK, name: 'Home' }]);

    await pressButton(/already added$/);

    expect(getFieldValues('Course name')).toEqual(['Home']);
  });

  it('offers Add course with the typed name when nothing matches', async () => {
    await searchBuiltinCourses('Test Links');

    await pressButton('Add course');

    expect(getFieldValues('Course name')).toEqual(['Test Links']);
  });

  it('dates old ratings in the editor’s banner', async () => {
    await searchBuiltinCourses('ormeau');

    await pressButton(/^Ormeau/);

    expect(screen.getByText('Check ratings are current. These date from about 2020.')).toBeOnTheScreen();
  });
});
