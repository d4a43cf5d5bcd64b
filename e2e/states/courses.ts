import { buildCourses } from '../../test/builders';
import { failStorageCalls, getControl, startDrag, swipeLeft } from '../fixtures';
import { buildLongNameData, SAVED_COURSES } from './data';
import { scrollToText, tapButton, tapControl, tapTab, typeQuery, typeText } from './steps';

const data = { courses: SAVED_COURSES };
const openMoorPark = tapButton(/^Moor Park/);

/** Each state starts on the Courses tab. */
export const COURSE_STATES = [
  { name: 'courses-empty', expectedText: 'No courses yet' },
  {
    name: 'courses-swiped',
    data,
    steps: [(page) => swipeLeft(page, getControl(page, 'button', /^Lahinch/))],
    expectedText: '5 saved',
  },
  { name: 'courses-no-match', data, steps: [typeQuery('Augusta')], expectedText: 'No match' },
  { name: 'courses-limit', data: { courses: buildCourses(300) }, expectedText: /up to 300 courses/ },
  { name: 'courses-long-names', data: buildLongNameData(), expectedText: '1 saved' },
  { name: 'builtin-list', steps: [tapButton('Add from list')], expectedText: 'England' },
  {
    name: 'builtin-search',
    data,
    steps: [tapButton('Add from list'), typeQuery('castle')],
    expectedText: 'Added',
  },
  {
    name: 'builtin-no-match',
    steps: [tapButton('Add from list'), typeQuery('Augusta')],
    expectedText: 'No match',
  },
  { name: 'editor-new', steps: [tapButton('Add course')], expectedText: 'New course' },
  {
    name: 'editor-empty-fields',
    steps: [tapButton('Add course'), tapButton('Delete Tee 1'), tapButton('Save')],
    expectedText: 'A course needs at least one tee.',
  },
  {
    name: 'editor-slope-error',
    data,
    steps: [openMoorPark, typeText('Tee 1 Slope', '200'), tapButton('Save')],
    expectedText: 'Slope 55–155',
  },
  {
    name: 'editor-duplicate-name',
    data,
    steps: [openMoorPark, typeText('Tee 5 name', 'Red'), tapButton('Save')],
    expectedText: /try “Red \(W\)”/,
  },
  {
    name: 'editor-nine-holes',
    data,
    steps: [openMoorPark, tapControl('radio', '9 holes')],
    expectedText: 'Par 27–40',
  },
  {
    name: 'editor-old-ratings',
    data,
    steps: [tapButton(/^Lahinch/)],
    expectedText: /These date from about 2020/,
  },
  {
    name: 'editor-dragging',
    data,
    steps: [
      openMoorPark,
      (page) => startDrag(page, getControl(page, 'button', 'Reorder Tee 1'), { deltaY: 90, holdMs: 400 }),
    ],
    expectedText: 'Edit course',
  },
  {
    name: 'editor-delete',
    data,
    steps: [openMoorPark, scrollToText('Delete course')],
    expectedText: 'Delete course',
  },
  {
    name: 'editor-unsaved',
    data,
    steps: [openMoorPark, typeText('Course name', 'Moor'), tapButton('Back')],
    expectedText: 'Discard changes?',
  },
  {
    name: 'editor-failed-save',
    data,
    steps: [
      openMoorPark,
      (page) => page.evaluate(failStorageCalls, ['setItem', 'courses']),
      tapButton('Save'),
    ],
    expectedText: /couldn’t be saved/,
  },
  {
    name: 'editor-long-names',
    data: buildLongNameData(),
    steps: [tapButton(/^The Royal/)],
    expectedText: 'Edit course',
  },
  {
    name: 'stroke-index-empty',
    data,
    steps: [openMoorPark, tapButton(/^Tee 1 stroke index/)],
    expectedText: 'Copy Yellow',
  },
  {
    name: 'stroke-index-duplicate',
    data,
    steps: [
      openMoorPark,
      tapButton(/^Tee 1 stroke index/),
      ...[7, 3, 15, 5, 9, 3].map((value) => tapButton(`Stroke index ${value}`)),
    ],
    expectedText: 'Stroke index 3 is used more than once',
  },
  {
    name: 'stroke-index-nine-holes',
    data,
    steps: [tapButton(/^Ormeau/), tapButton(/^Tee 1 stroke index/), tapButton('Stroke index 5')],
    expectedText: '8 holes have no stroke index',
  },
].map(({ steps = [], ...state }) => ({ ...state, steps: [tapTab('Courses'), ...steps] }));
