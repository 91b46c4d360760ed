import { screen } from '@testing-library/react-native';
import { getDayCell, openDay } from '../../test-utils/calendarActions';
import {
  buildClosedDate,
  buildCompletionRecord,
  buildInstant,
  buildItem,
  buildItems,
  buildLocation,
  buildNote,
  buildSession,
  buildSnapshotItem,
  buildStaff,
  TODAY,
} from '../../test-utils/factories';
import { renderApp } from '../../test-utils/renderApp';
import { openTab, pressButton } from '../../test-utils/userActions';
import { setWindowSize } from '../../test-utils/windowSize';

const DATE = '2027-01-05';

const buildRegistration = (overrides) => buildCompletionRecord({ date: DATE, ...overrides });

const buildSnapshotItems = (count) =>
  Array.from({ length: count }, (_, index) => buildSnapshotItem({ title: `Item ${index + 1}` }));

const getTexts = (pattern) => screen.getAllByText(pattern).map((element) => element.props.children);

async function openDayWithRecords(records, date = DATE) {
  await renderApp({ records });
  await openDay(date);
}

test.each(['parent', 'child'])('shows a %s the registrations, latest first', async (role) => {
  const records = [
    buildRegistration({ staffName: 'Ben', completedAt: buildInstant('09:15', DATE) }),
    buildRegistration({ staffName: 'Cy', completedAt: buildInstant('00:20', '2027-01-06') }),
    buildRegistration({ staffName: 'Ana', completedAt: buildInstant('08:00', DATE) }),
  ];
  await renderApp({ role, records });

  await openDay(DATE);

  expect(getTexts(/^Registered .* by/)).toEqual([
    'Registered Wed 6 Jan 00:20 by Cy',
    'Registered 09:15 by Ben',
    'Registered 08:00 by Ana',
  ]);
});

test.each([
  ['scan', 'Scanned'],
  ['manual', 'Typed'],
])('shows an item confirmed by %s as %s', async (confirmationMethod, expectedLabel) => {
  const item = buildSnapshotItem({ confirmationMethod, location: 'Hall', comment: 'Stiff lock' });
  await openDayWithRecords([buildRegistration({ items: [item] })]);

  expect(
    screen.getByLabelText(`Unlock the door, Done, Hall · ${expectedLabel} 08:00, Stiff lock`),
  ).toBeOnTheScreen();
});

test('keeps the registered names after a rename and a deletion', async () => {
  const staffMember = buildStaff({ name: 'New name', archived: true });
  const location = buildLocation({ name: 'New location', deleted: true });
  const item = buildItem({ title: 'New title', locationId: location.id, deleted: true });
  const items = [buildSnapshotItem({ itemId: item.id, title: 'Old title', location: 'Hall' })];
  const record = buildRegistration({ staffId: staffMember.id, staffName: 'Old name', items });
  await openDayWithRecords([staffMember, location, item, record]);

  expect(screen.getByText('Registered 08:10 by Old name')).toBeOnTheScreen();
  expect(screen.getByLabelText('Old title, Done, Hall · 08:00')).toBeOnTheScreen();
});

test('previews the first items and every item that has a comment', async () => {
  const items = [...buildSnapshotItems(6), buildSnapshotItem({ title: 'Item 7', comment: 'Low' })];
  await openDayWithRecords([buildRegistration({ items })]);

  expect(getTexts(/^Item \d$/)).toEqual(['Item 1', 'Item 2', 'Item 3', 'Item 7']);
});

test('shows all items on request', async () => {
  await openDayWithRecords([buildRegistration({ items: buildSnapshotItems(6) })]);

  await pressButton('Show all 6 items');

  expect(getTexts(/^Item \d$/)).toHaveLength(6);
});

test('mounts only the rows near the viewport of a 200-item registration', async () => {
  await openDayWithRecords([buildRegistration({ items: buildSnapshotItems(200) })]);

  await pressButton('Show all 200 items');

  expect(getTexts(/^Item \d+$/).length).toBeLessThan(30);
});

test('shows what was checked in a past session that was never registered', async () => {
  const [doneItem, flaggedItem] = buildItems(2, { deleted: true });
  const session = buildSession({
    date: DATE,
    doneItems: [doneItem],
    attentionItems: [flaggedItem],
  });
  await openDayWithRecords([doneItem, flaggedItem, session]);

  expect(screen.getByText('1 done · 1 needs attention')).toBeOnTheScreen();
  expect(screen.getByLabelText('Item 2, Needs attention, 08:00')).toBeOnTheScreen();
});

test("shows the unconfirmed items of today's session", async () => {
  const items = buildItems(2);
  await openDayWithRecords([...items, buildSession({ doneItems: [items[0]] })], TODAY);

  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
  expect(screen.getByLabelText('Item 2, Unconfirmed')).toBeOnTheScreen();
});

test('says that a folder was not started on an open day', async () => {
  await openDayWithRecords([buildRegistration()]);

  expect(screen.getByText('Not started')).toBeOnTheScreen();
});

test('does not flag a missing folder on a closed day', async () => {
  await openDayWithRecords([buildRegistration(), buildClosedDate({ date: DATE })]);

  expect(screen.getByText('Closed day')).toBeOnTheScreen();
  expect(screen.queryByText('Not started')).not.toBeOnTheScreen();
});

test('shows the notes of the day only, latest first', async () => {
  await openDayWithRecords([
    buildNote({ date: DATE, text: 'Note A', createdAt: buildInstant('09:00', DATE) }),
    buildNote({ date: DATE, text: 'Note B', createdAt: buildInstant('17:00', DATE) }),
    buildNote({ date: '2027-01-04', text: 'Note C' }),
  ]);

  expect(getTexts(/^Note /)).toEqual(['Note B', 'Note A']);
});

test.each([
  [DATE, 'Nothing recorded'],
  ['2027-01-06', 'Training'],
  [TODAY, 'Nothing yet today'],
  ['2027-01-20', 'Still to come'],
])('explains the lack of records on %s with "%s"', async (date, expectedText) => {
  await openDayWithRecords([buildClosedDate({ date: '2027-01-06', label: 'Training' })], date);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('names the year of a day in another year', async () => {
  await renderApp();
  await openTab('Calendar');
  await pressButton('Previous month');

  await pressButton('Thursday 31 December');

  expect(screen.getByRole('heading', { name: 'Thursday 31 December 2026' })).toBeOnTheScreen();
});

test('reads the day again after a failure', async () => {
  const { disk } = await renderApp({ records: [buildRegistration()] });
  disk.failReads('database');
  await openDay(DATE);
  expect(screen.getByText('Could not read the history')).toBeOnTheScreen();

  disk.clearFaults();
  await pressButton('Try again');

  expect(screen.getByText('Registered 08:10 by A. Staff')).toBeOnTheScreen();
});

test('shows the day beside the grid on a tablet', async () => {
  setWindowSize({ width: 1180, height: 820 });

  await openDayWithRecords([buildRegistration()]);

  expect(getDayCell(DATE)).toBeSelected();
  expect(screen.getByText('Registered 08:10 by A. Staff')).toBeOnTheScreen();
});
