import { screen } from '@testing-library/react-native';
import { shiftDate } from '../../src/domain/dates';
import {
  buildCompletionRecord,
  buildInstant,
  buildSnapshotItem,
  TODAY,
} from '../../test-utils/factories';
import { advanceTime, renderApp } from '../../test-utils/renderApp';
import { openSettings, press, pressButton } from '../../test-utils/userActions';

const EXPORT_BUTTON = 'Export and share';
const EXPORT_DURATION_MS = 100;
const SLOW_READ_MS = 100;

const buildDailyRecords = (dayCount) =>
  Array.from({ length: dayCount }, (_, index) =>
    buildCompletionRecord({ date: shiftDate(TODAY, index + 1 - dayCount) }),
  );

const readText = (file) => Buffer.from(file.bytes).toString('utf8');

function readColumn(file, columnIndex) {
  const rows = readText(file).split('\r\n').slice(1, -1);
  return rows.map((row) => JSON.parse(row.split(',')[columnIndex]));
}

async function openExport(records, rangeTitle = 'This month') {
  const services = await renderApp({ records });
  await openSettings('Export CSV');
  await press('radio', new RegExp(`^${rangeTitle},`));
  return services;
}

/** Starts an export of several pages on a slow database, and returns while it is running. */
async function startSlowExport() {
  const services = await openExport(buildDailyRecords(100), 'Everything');
  const database = await services.openDatabase();
  const { getAllAsync } = database;
  database.getAllAsync = async (...args) => {
    await new Promise((resolve) => setTimeout(resolve, SLOW_READ_MS));
    return getAllAsync(...args);
  };
  await pressButton(EXPORT_BUTTON);
  await advanceTime(4.5 * SLOW_READ_MS);
  return services;
}

async function runExport() {
  await pressButton(EXPORT_BUTTON);
  await advanceTime(EXPORT_DURATION_MS);
}

test('shares UTF-8 with a byte order mark, the columns in order and one row an item', async () => {
  const items = [
    buildSnapshotItem({ title: '冷蔵庫', location: 'Kitchen', comment: 'Says "4", fine' }),
    buildSnapshotItem({ title: 'Lights' }),
  ];
  const { sharing } = await openExport([buildCompletionRecord({ items })]);

  await runExport();

  const [file] = sharing.sharedFiles;
  const recordCells = '"2027-01-12","Opening","2027-01-12T08:10:00-05:00","A. Staff"';
  expect(file).toMatchObject({ name: 'flipsign-history-2027-01.csv', mimeType: 'text/csv' });
  expect(readText(file).split('\r\n')).toEqual([
    '\uFEFFdate,folder,completedAt,staff,item,location,status,comment',
    `${recordCells},"冷蔵庫","Kitchen","Done","Says ""4"", fine"`,
    `${recordCells},"Lights",,"Done",`,
    '',
  ]);
});

test.each([
  ['This month', ['2027-01-01']],
  ['Last month', ['2026-12-01', '2026-12-31']],
  ['Everything', ['2026-11-30', '2026-12-01', '2026-12-31', '2027-01-01']],
])('exports the dates of "%s"', async (rangeTitle, expectedDates) => {
  const dates = ['2027-01-01', '2026-12-31', '2026-12-01', '2026-11-30'];
  const records = dates.map((date) => buildCompletionRecord({ date }));
  const { sharing } = await openExport(records, rangeTitle);

  await runExport();

  expect(readColumn(sharing.sharedFiles[0], 0)).toEqual(expectedDates);
});

test('orders the registrations of a day by time', async () => {
  const { sharing } = await openExport([
    buildCompletionRecord({ staffName: 'Second', completedAt: buildInstant('08:30') }),
    buildCompletionRecord({ staffName: 'First', completedAt: buildInstant('07:00') }),
  ]);

  await runExport();

  expect(readColumn(sharing.sharedFiles[0], 3)).toEqual(['First', 'Second']);
});

test('writes each record once across pages', async () => {
  const records = buildDailyRecords(45);
  const { sharing } = await openExport(records, 'Everything');

  await runExport();

  expect(readColumn(sharing.sharedFiles[0], 0)).toEqual(records.map(({ date }) => date));
});

test('shows progress between pages', async () => {
  await startSlowExport();

  expect(screen.getByRole('progressbar', { name: 'Preparing the file' })).toHaveAccessibilityValue({
    now: 30,
  });
});

test.each(['Cancel', 'Back'])('shares and keeps nothing after %s', async (buttonName) => {
  const { files, sharing } = await startSlowExport();

  await pressButton(buttonName);
  await advanceTime(10 * SLOW_READ_MS);

  expect(sharing.sharedFiles).toEqual([]);
  expect(files.listUris()).toEqual([]);
});

test('reports a full disk and deletes the incomplete file', async () => {
  const { files } = await openExport([buildCompletionRecord()]);
  files.setFailingWrites(true);

  await runExport();

  expect(screen.getByText('Could not export')).toBeOnTheScreen();
  expect(files.listUris()).toEqual([]);
});

test('says that an empty range has nothing to export', async () => {
  await openExport([buildCompletionRecord()], 'Last month');

  expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: EXPORT_BUTTON })).toBeDisabled();
});

test('says that the file cannot be restored', async () => {
  await openExport([]);

  expect(screen.getByText(/cannot be restored/)).toBeOnTheScreen();
});
