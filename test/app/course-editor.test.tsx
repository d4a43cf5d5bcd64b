import { screen } from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import {
  dispatchEvent,
  fillField,
  fillTee,
  getFieldValues,
  launchApp,
  openTab,
  pressButton,
  pressControl,
} from '../app-driver';
import { buildCourse, MOOR_PARK, RED_TEE, WHITE_TEE } from '../builders';
import { failStorageCalls, readStoredValue } from '../storage-helpers';

const { strokeIndexes: STROKE_INDEXES } = MOOR_PARK.tees[1];
const NINE_HOLE_TEE = { ...WHITE_TEE, courseRating: 35, par: 36 };
const TWO_TEES = { tees: [{ ...WHITE_TEE, strokeIndexes: STROKE_INDEXES }, RED_TEE] };

async function openEditor(courseOverrides) {
  const app = await launchApp({ courses: [buildCourse(courseOverrides)] });
  await openTab('Courses');
  await pressButton(/^Test Links/);
  return app;
}

async function saveAndReadTees() {
  await pressButton('Save');
  return (await readStoredValue('courses'))[0].tees;
}

describe('validation', () => {
  it.each([
    ['Course name', ' ', 'Enter a course name'],
    ['Course name', 'x'.repeat(61), 'Name up to 60 characters'],
    ['Tee 1 name', 'x'.repeat(31), 'Name up to 30 characters'],
    ['Tee 1 Rating', '49.9', 'Rating 50.0–85.0'],
    ['Tee 1 Rating', '71.25', 'One decimal place'],
    ['Tee 1 Slope', '', 'Slope 55–155'],
    ['Tee 1 Par', '71.5', 'Par 54–80'],
  ])('rejects %s %j with %j', async (label, text, message) => {
    await openEditor();

    await fillField(label, text);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('accepts a decimal comma in the Course Rating', async () => {
    await openEditor();

    await fillField('Tee 1 Rating', '70,5');

    expect(await saveAndReadTees()).toMatchObject([{ courseRating: 70.5 }]);
  });

  it('suggests "(W)" for a tee name that differs only in case', async () => {
    await openEditor({ tees: [{ ...WHITE_TEE, name: 'RED' }, WHITE_TEE] });

    await fillField('Tee 2 name', 'Red');

    expect(screen.getByRole('alert')).toHaveTextContent(/try “Red \(W\)”/);
  });

  it('clears a duplicate name error when the other tee is renamed', async () => {
    await openEditor(TWO_TEES);
    await fillField('Tee 1 name', 'Red');

    await fillField('Tee 2 name', 'Red (W)');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('revalidates the ratings when the hole count changes', async () => {
    await openEditor();

    await pressControl('radio', '9 holes');

    expect(screen.getByText('Rating 25.0–42.5')).toBeOnTheScreen();
    expect(getFieldValues('Tee 1 Rating')).toEqual(['71.2']);
  });
});

describe('tees', () => {
  const REORDERED_TEES = [
    { ...RED_TEE, id: 'Red', order: 0 },
    { ...WHITE_TEE, id: 'White', order: 1, strokeIndexes: STROKE_INDEXES },
  ];

  it('adds a tee', async () => {
    await openEditor();
    await pressButton('Add tee');

    await fillTee(2, RED_TEE);

    expect(await saveAndReadTees()).toMatchObject([WHITE_TEE, { name: 'Red', par: 74 }]);
  });

  it('keeps the values of the remaining tee after a deletion', async () => {
    await openEditor(TWO_TEES);

    await pressButton('Delete Tee 1');

    expect(await saveAndReadTees()).toEqual(buildCourse({ tees: [RED_TEE] }).tees);
  });

  it('blocks the deletion of the only tee', async () => {
    await openEditor();

    await pressButton('Delete Tee 1');

    expect(screen.getByText('A course needs at least one tee.')).toBeOnTheScreen();
  });

  it('reorders by dragging', async () => {
    await openEditor(TWO_TEES);

    await dispatchEvent(screen.UNSAFE_getByType(DraggableFlatList), 'dragEnd', { from: 0, to: 1 });

    expect(await saveAndReadTees()).toMatchObject(REORDERED_TEES);
  });

  it('reorders through an accessibility action', async () => {
    await openEditor(TWO_TEES);

    await dispatchEvent(screen.getByLabelText('Reorder Tee 2'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });

    expect(await saveAndReadTees()).toMatchObject(REORDERED_TEES);
  });

  it('names the limit at 16 tees', async () => {
    await openEditor({
      tees: Array.from({ length: 16 }, (_, index) => ({ ...WHITE_TEE, name: `T${index}` })),
    });

    expect(screen.getByText('A course can have up to 16 tees.')).toBeOnTheScreen();
  });

  it('says that there are no women’s ratings until a tee has that category', async () => {
    await openEditor();
    expect(screen.getByText(/no women’s ratings/)).toBeOnTheScreen();

    await pressControl('radio', 'Women');

    expect(screen.queryByText(/no women’s ratings/)).toBeNull();
  });
});

describe('stroke indexes', () => {
  async function enterStrokeIndexes(strokeIndexes) {
    await openEditor({ holes: 9, tees: [NINE_HOLE_TEE] });
    await pressButton(/^Tee 1 stroke index/);
    for (const strokeIndex of strokeIndexes) await pressButton(`Stroke index ${strokeIndex}`);
  }

  it('advances to the next hole after each entry', async () => {
    await enterStrokeIndexes([7, 3, 15, 5, 9, 11, 13, 1, 17]);
    await pressButton('Done');

    expect(await saveAndReadTees()).toMatchObject([{ strokeIndexes: [7, 3, 15, 5, 9, 11, 13, 1, 17] }]);
  });

  it('marks both holes of a duplicate', async () => {
    await enterStrokeIndexes([7, 3, 7]);

    expect(screen.getAllByLabelText(/^Hole [13], stroke index 7, duplicate$/)).toHaveLength(2);
  });

  it('blocks Save while a hole has none', async () => {
    await enterStrokeIndexes([1, 2, 3, 4, 5, 6, 7, 8]);
    await pressButton('Done');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Hole 9 has no stroke index');
  });

  it('copies from another tee', async () => {
    await openEditor(TWO_TEES);
    await pressButton(/^Tee 2 stroke index/);

    await pressButton('Copy from White');
    await pressButton('Done');

    expect((await saveAndReadTees())[1].strokeIndexes).toEqual(STROKE_INDEXES);
  });

  it.each([
    [true, undefined],
    [false, STROKE_INDEXES],
  ])('that no longer fit are dropped only if confirmed: %s', async (isConfirmed, expected) => {
    const { services } = await openEditor({ tees: TWO_TEES.tees.slice(0, 1) });
    services.requestConfirmation.mockResolvedValue(isConfirmed);
    await pressControl('radio', '9 holes');
    await fillTee(1, NINE_HOLE_TEE);

    expect((await saveAndReadTees())[0].strokeIndexes).toEqual(expected);
  });
});

describe('leaving', () => {
  it('does not ask when nothing has changed', async () => {
    const { services } = await openEditor(TWO_TEES);

    await pressButton('Back');

    expect(services.requestConfirmation).not.toHaveBeenCalled();
  });

  it.each([
    [false, ['Renamed']],
    [true, []],
  ])('with unsaved changes closes the editor only if confirmed: %s', async (isConfirmed, expected) => {
    const { services } = await openEditor();
    services.requestConfirmation.mockResolvedValue(isConfirmed);
    await fillField('Course name', 'Renamed');

    await pressButton('Back');

    expect(getFieldValues('Course name')).toEqual(expected);
  });

  it('keeps the draft open when the write fails', async () => {
    await openEditor();
    await fillField('Course name', 'Renamed');
    failStorageCalls('setItem', 'courses');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
    expect(getFieldValues('Course name')).toEqual(['Renamed']);
    expect(await readStoredValue('courses')).toEqual([buildCourse()]);
  });

  it('returns to Courses after Delete course', async () => {
    await openEditor();

    await pressButton('Delete course');

    expect(screen.getByText('No courses yet')).toBeOnTheScreen();
  });
});
