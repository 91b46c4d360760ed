import {
  buildClosedDate,
  buildCompletionRecord,
  buildInstant,
  buildItems,
  buildNote,
  buildSession,
  buildSnapshotItem,
  YESTERDAY,
} from '../../test-utils/factories';
import { callService } from '../support/app';
import { expect, test } from '../support/screenshotTest';

const LONGEST_NAME = 'Maximiliana Wolfeschlegelsteinhausen Jr.';
const LONGEST_TITLE = 'Check that the walk-in fridge and both freezers are all shut';
const LONG_TEXT = 'The seal on the left door is loose again and the engineer comes on Friday. ';

const pressButton = (page, name) => page.getByRole('button', { name }).click();
const openCalendar = (page) => page.getByRole('tab', { name: 'Calendar' }).click();

async function openDay(page, name) {
  await openCalendar(page);
  await pressButton(page, name);
}

async function scrollList(page, distance) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width * 0.75, height / 2);
  await page.mouse.wheel(0, distance);
}

async function openExport(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  for (const digit of '1234') await pressButton(page, new RegExp(`^${digit}$`));
  await pressButton(page, /^Export CSV/);
}

function buildLongRegistration(overrides) {
  const items = Array.from({ length: 200 }, (_, index) =>
    buildSnapshotItem({
      title: LONGEST_TITLE,
      location: 'The storeroom behind the upstairs office',
      confirmationMethod: index % 2 === 0 ? 'scan' : 'manual',
      comment: index === 0 ? LONG_TEXT.repeat(3).slice(0, 200) : null,
    }),
  );
  return buildCompletionRecord({ date: YESTERDAY, staffName: LONGEST_NAME, items, ...overrides });
}

test('calendar', async ({ page, open, capture }) => {
  await open({ data: 'cafe' });
  await openCalendar(page);
  await capture('history-calendar');
  await pressButton(page, 'Previous month');
  await capture('history-calendar-past-month');

  await callService(page, 'disk', 'failReads', 'database');
  await pressButton(page, 'Previous month');
  await expect(page.getByText('Could not read this month')).toBeVisible();
  await capture('history-calendar-error');

  await callService(page, 'disk', 'blockReads', 'database');
  await pressButton(page, 'Try again');
  await capture('history-calendar-loading');
});

test('calendar without history', async ({ page, open, capture }) => {
  await open({ role: 'child', records: [] });
  await openCalendar(page);
  await capture('history-calendar-empty');
});

for (const [name, dayName] of Object.entries({
  registered: /^Monday 11 January/,
  today: /^Tuesday 12 January/,
  closed: /^Wednesday 6 January/,
  future: /^Thursday 14 January/,
})) {
  test(`day detail: ${name}`, async ({ page, open, capture }) => {
    await open({ data: 'cafe' });
    await openDay(page, dayName);
    await capture(`history-day-${name}`);
  });
}

test('day detail: never registered', async ({ page, open, capture }) => {
  const items = buildItems(6);
  const session = buildSession({
    date: '2027-01-05',
    doneItems: items.slice(0, 2),
    attentionItems: [items[2]],
  });
  await open({ records: [...items, session, buildNote({ date: session.date })] });
  await openDay(page, /^Tuesday 5 January/);
  await capture('history-day-partial');
});

test('day detail: empty', async ({ page, open, capture }) => {
  await open({ records: [] });
  await openDay(page, /^Tuesday 5 January/);
  await capture('history-day-empty');
});

test('day detail: error and loading', async ({ page, open, capture }) => {
  await open({ records: [] });
  await openCalendar(page);
  await callService(page, 'disk', 'failReads', 'database');
  await pressButton(page, /^Tuesday 5 January/);
  await capture('history-day-error');

  await callService(page, 'disk', 'blockReads', 'database');
  await pressButton(page, 'Try again');
  await capture('history-day-loading');
});

test('day detail: longest text and 200 items', async ({ page, open, capture }) => {
  const records = [
    buildLongRegistration(),
    buildLongRegistration({ folder: 'closing', completedAt: buildInstant('00:20') }),
    buildClosedDate({ date: YESTERDAY, label: 'Annual deep clean and full stock-taking' }),
    buildNote({
      date: YESTERDAY,
      staffName: LONGEST_NAME,
      text: LONG_TEXT.repeat(7).slice(0, 500),
    }),
  ];
  await open({ records });
  await openDay(page, /^Monday 11 January/);
  await capture('history-day-longest');
  await page.getByRole('button', { name: 'Show all 200 items' }).first().click();
  await scrollList(page, 100_000);
  await capture('history-day-longest-expanded');
});

test('CSV export', async ({ page, open, capture }) => {
  await open({ data: 'cafe' });
  await openExport(page);
  await capture('history-export');

  await callService(page, 'files', 'setFailingWrites', true);
  await pressButton(page, 'Export and share');
  await expect(page.getByText('Could not export')).toBeVisible();
  await capture('history-export-failed');
});

test('CSV export in progress', async ({ page, open, capture }) => {
  await open({ data: 'cafe' });
  await openExport(page);
  await page.getByRole('radio', { name: /^Everything/ }).click();
  await callService(page, 'disk', 'blockReads', 'database');
  await pressButton(page, 'Export and share');
  await capture('history-export-progress');
});

test('CSV export of an empty range', async ({ page, open, capture }) => {
  await open({ records: [] });
  await openExport(page);
  await capture('history-export-empty');
});
