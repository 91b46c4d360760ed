import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createFakeLocale } from '../../dev/fakes/createFakeLocale';
import { addNote, getDayCell } from '../../test-utils/calendarActions';
import { createTestServices } from '../../test-utils/createTestServices';
import {
  buildClosedDate,
  buildCompletionRecord,
  buildInstant,
  buildItem,
  buildItems,
  buildNote,
  buildSession,
  buildStaff,
  TODAY,
  YESTERDAY,
} from '../../test-utils/factories';
import { advanceTime, renderApp } from '../../test-utils/renderApp';
import { openTab, pressButton, tapItem } from '../../test-utils/userActions';

const PAST_DATE = '2027-01-05';

async function openCalendar(options) {
  const services = await renderApp(options);
  await openTab('Calendar');
  return services;
}

function expectMonth(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

describe('dots', () => {
  const item = buildItem();
  const editedItem = { ...item, revisionId: buildItem().revisionId };

  test.each([
    ['a registration', [buildCompletionRecord({ date: PAST_DATE })], 'Registered'],
    ['a done item', [buildSession({ date: PAST_DATE, doneItems: [item] })], 'Partial'],
    ['a flagged item', [buildSession({ date: PAST_DATE, attentionItems: [item] })], 'Partial'],
    ['an empty session', [buildSession({ date: PAST_DATE })], 'None'],
    ['only a note', [buildNote({ date: PAST_DATE })], 'None'],
    [
      'a second pass after a registration',
      [
        buildCompletionRecord({ date: PAST_DATE }),
        buildSession({ date: PAST_DATE, doneItems: [item] }),
      ],
      'Registered',
    ],
    [
      'a done item that was edited since',
      [editedItem, buildSession({ date: PAST_DATE, doneItems: [item] })],
      'Partial',
    ],
  ])('marks a past day that has %s', async (_description, records, expectedState) => {
    await openCalendar({ records });

    expect(getDayCell(PAST_DATE)).toHaveAccessibleName(
      `Tuesday 5 January, Opening: ${expectedState}, Closing: None`,
    );
  });

  test("marks yesterday's unregistered closing as partial", async () => {
    const closingItem = buildItem({ folder: 'closing' });
    const session = buildSession({ date: YESTERDAY, folder: 'closing', doneItems: [closingItem] });
    await openCalendar({ records: [closingItem, session] });

    expect(getDayCell(YESTERDAY)).toHaveAccessibleName(/Opening: None, Closing: Partial$/);
  });

  test("ignores today's check of an item that was edited since", async () => {
    await openCalendar({ records: [editedItem, buildSession({ doneItems: [item] })] });

    expect(getDayCell(TODAY)).toHaveAccessibleName(/Opening: None/);
  });

  test.each([
    ['before the first recorded day', '2027-01-04', 'Monday 4 January'],
    ['on a closed day', '2027-01-06', 'Wednesday 6 January, Closed day, Training'],
    ['on a future day', '2027-01-13', 'Wednesday 13 January'],
  ])('draws none %s', async (_description, date, expectedLabel) => {
    const closedDate = buildClosedDate({ date: '2027-01-06', label: 'Training' });
    await openCalendar({ records: [buildCompletionRecord({ date: PAST_DATE }), closedDate] });

    expect(getDayCell(date)).toHaveAccessibleName(expectedLabel);
  });

  test('shows a registration made on a closed day', async () => {
    const records = [buildClosedDate(), buildCompletionRecord()];
    await openCalendar({ records });

    expect(getDayCell(TODAY)).toHaveAccessibleName(/Closed day, Opening: Registered$/);
  });
});

describe('paging', () => {
  test('shows the records of the previous month', async () => {
    await openCalendar({ records: [buildCompletionRecord({ date: '2026-12-31' })] });

    await pressButton('Previous month');

    expect(getDayCell('2026-12-31')).toHaveAccessibleName(/Opening: Registered/);
  });

  test('returns to this month', async () => {
    await openCalendar();
    await pressButton('Next month');
    await pressButton('Next month');

    await pressButton('Go to this month');

    expectMonth('January');
  });

  test.each([
    [-120, 'February'],
    [120, 'December'],
    [30, 'January'],
  ])('after a swipe of %i pt shows %s', async (translationX, expectedMonth) => {
    await openCalendar();

    await act(async () =>
      fireGestureHandler(getByGestureTestId('month-swipe'), [{ translationX }]),
    );

    expectMonth(expectedMonth);
  });

  test('moves to the new month at midnight', async () => {
    await openCalendar({ now: buildInstant('23:59', '2026-12-31') });

    await advanceTime(2 * 60_000);

    expect(getDayCell('2027-01-01')).toHaveAccessibleName(/Today/);
  });
});

test.each([
  [0, 'Sun'],
  [1, 'Mon'],
  [6, 'Sat'],
])('with first weekday %i starts the week on %s', async (firstWeekday, expectedName) => {
  const services = await createTestServices({ locale: createFakeLocale({ firstWeekday }) });
  await openCalendar({ services });

  const [firstName] = screen.getAllByText(/^(Sat|Sun|Mon)$/, { includeHiddenElements: true });

  expect(firstName).toHaveTextContent(expectedName);
});

test('summarises today with the latest registration and the progress', async () => {
  const items = buildItems(3, { folder: 'closing' });
  const records = [
    ...items,
    buildCompletionRecord({ staffName: 'Early', completedAt: buildInstant('07:00') }),
    buildCompletionRecord({ staffName: 'Late', completedAt: buildInstant('08:30') }),
    buildSession({ folder: 'closing', doneItems: [items[0]], attentionItems: [items[1]] }),
  ];
  await openCalendar({ records });

  expect(screen.getByLabelText('Opening, Registered, 08:30 by Late')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Closing, Partial, 1 of 3 done · 1 needs attention'),
  ).toBeOnTheScreen();
});

test('reads the month again after a failure', async () => {
  const { disk } = await renderApp({ records: [buildCompletionRecord({ date: PAST_DATE })] });
  disk.failReads('database');
  await openTab('Calendar');
  expect(screen.getByText('Could not read this month')).toBeOnTheScreen();

  disk.clearFaults();
  await pressButton('Try again');

  expect(getDayCell(PAST_DATE)).toHaveAccessibleName(/Opening: Registered/);
});

describe('behind Today', () => {
  async function tapItemAfterVisitingCalendar() {
    await openCalendar({ records: buildItems(2) });
    await openTab('Today');
    await tapItem('Item 1');
  }

  test('does not render on a tap', async () => {
    await tapItemAfterVisitingCalendar();

    expect(
      screen.getByLabelText(/Today, Opening: None/, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test('catches up when it is focused again', async () => {
    await tapItemAfterVisitingCalendar();

    await openTab('Calendar');

    expect(getDayCell(TODAY)).toHaveAccessibleName(/Opening: Partial/);
  });
});

test('keeps the dots on screen while the month reloads after a write', async () => {
  const records = [buildStaff(), buildCompletionRecord({ date: PAST_DATE })];
  const { disk } = await openCalendar({ records });
  await openTab('Today');
  await addNote('Oat milk is low');
  disk.blockReads('database');

  await openTab('Calendar');

  expect(getDayCell(PAST_DATE)).toHaveAccessibleName(/Opening: Registered/);
});
