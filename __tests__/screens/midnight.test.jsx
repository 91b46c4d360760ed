import { screen } from '@testing-library/react-native';
import {
  buildCompletionRecord,
  buildInstant,
  buildItems,
  buildSession,
  buildStaff,
  YESTERDAY,
} from '../../test-utils/factories';
import { advanceTime, renderApp, restartApp, setAppState } from '../../test-utils/renderApp';
import {
  getItemRow,
  press,
  pressButton,
  pressSheetButton,
  tapItem,
} from '../../test-utils/userActions';

const YESTERDAY_HEADER = 'Monday 11 January';
const TODAY_HEADER = 'Tuesday 12 January';
const LATE_REGISTRATION = 'Registered 00:30 by A. Staff for Mon 11 Jan';

/** Renders a two-item list whose first item was checked yesterday at 23:30. */
function renderLateList({ folder = 'closing', now }) {
  const items = buildItems(2, { folder });
  const updatedAt = buildInstant('23:30', YESTERDAY);
  const session = buildSession({ date: YESTERDAY, folder, updatedAt, doneItems: [items[0]] });
  return renderApp({ records: [...items, session, buildStaff()], now });
}

async function returnToAppAt(instant) {
  await setAppState('background');
  jest.setSystemTime(new Date(instant));
  await setAppState('active');
  await advanceTime(0);
}

async function registerAtHalfPastMidnight() {
  const services = await renderLateList({ now: buildInstant('00:30') });
  await tapItem('Item 2');
  await pressButton('Register completion');
  await press('radio', 'A. Staff');
  await pressButton('Confirm');
  return services;
}

test.each([
  { folder: 'opening', time: '00:29', expectedHeader: YESTERDAY_HEADER },
  { folder: 'opening', time: '00:30', expectedHeader: TODAY_HEADER },
  { folder: 'closing', time: '04:59', expectedHeader: YESTERDAY_HEADER },
  { folder: 'closing', time: '05:00', expectedHeader: TODAY_HEADER },
])('shows $expectedHeader at $time for $folder last checked at 23:30', async (testCase) => {
  await renderLateList({ folder: testCase.folder, now: buildInstant(testCase.time) });

  expect(screen.getByText(testCase.expectedHeader)).toBeOnTheScreen();
});

test('carries over a closing with no checks once opening was registered', async () => {
  const records = [
    ...buildItems(1, { folder: 'closing' }),
    buildCompletionRecord({ date: YESTERDAY }),
  ];

  await renderApp({ records, now: buildInstant('01:00') });

  expect(screen.getByText(YESTERDAY_HEADER)).toBeOnTheScreen();
});

test('does not carry over a registered closing', async () => {
  const registrations = ['opening', 'closing'].map((folder) =>
    buildCompletionRecord({ date: YESTERDAY, folder }),
  );
  const records = [...buildItems(1, { folder: 'closing' }), ...registrations];
  await renderApp({ records, now: buildInstant('01:00') });

  await press('radio', 'Closing');

  expect(screen.getByText(TODAY_HEADER)).toBeOnTheScreen();
});

test('keeps the checks of a list that is open at midnight', async () => {
  await renderLateList({ now: buildInstant('23:59', YESTERDAY) });

  await advanceTime(2 * 60_000);

  expect(screen.getByText('Still on yesterday’s list')).toBeOnTheScreen();
  expect(getItemRow('Item 1')).toBeChecked();
});

test('moves an idle screen to the new date by itself', async () => {
  await renderApp({ records: buildItems(1), now: buildInstant('23:59', YESTERDAY) });

  await advanceTime(60_000);

  expect(screen.getByText(TODAY_HEADER)).toBeOnTheScreen();
});

test('shows Opening in the morning after a night on Closing', async () => {
  await renderLateList({ now: buildInstant('00:30') });

  await returnToAppAt(buildInstant('07:00'));

  expect(screen.getByRole('radio', { name: 'Opening' })).toBeChecked();
});

test('ends the carry-over for good on Start today’s list', async () => {
  const services = await renderLateList({ now: buildInstant('00:30') });

  await pressButton('Start today’s list');
  await pressSheetButton('Leave it unregistered');
  await restartApp(services);
  await press('radio', 'Closing');

  expect(getItemRow('Item 1')).not.toBeChecked();
});

test('keeps yesterday’s checks when Start today’s list was a stray tap', async () => {
  await renderLateList({ now: buildInstant('00:30') });

  await pressButton('Start today’s list');
  await pressSheetButton('Cancel');

  expect(getItemRow('Item 1')).toBeChecked();
});

test('registers after midnight for the date on which the session began', async () => {
  await registerAtHalfPastMidnight();

  expect(screen.getByText(LATE_REGISTRATION)).toBeOnTheScreen();
});

test.each([
  { time: '06:29', expectedCount: 1 },
  { time: '06:30', expectedCount: 0 },
])('shows a registration of 00:30 $expectedCount times at $time', async (testCase) => {
  await registerAtHalfPastMidnight();

  await returnToAppAt(buildInstant(testCase.time));
  await press('radio', 'Closing');

  expect(screen.queryAllByText(LATE_REGISTRATION)).toHaveLength(testCase.expectedCount);
});

test('shows today’s checks again after the clock was set days ahead and corrected', async () => {
  await renderApp({ records: buildItems(2) });
  await tapItem('Item 1');

  await returnToAppAt(buildInstant('09:00', '2027-02-01'));
  await returnToAppAt(buildInstant('09:05'));

  expect(getItemRow('Item 1')).toBeChecked();
});
