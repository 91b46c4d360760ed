import { shiftDate } from '../../../src/domain/dates';
import { readDay, readMonth } from '../../../src/redux/thunks/calendarThunks';
import { openHistory } from '../../../src/services/history/openHistory';
import { createNodeServices } from '../../../test-utils/createNodeServices';
import { buildCompletionRecord, buildNote, buildSession } from '../../../test-utils/factories';

const LAST_DATE = '2026-12-31';

async function openHistoryOfDays(dayCount) {
  const { disk, openDatabase } = await createNodeServices();
  const history = await openHistory(openDatabase);
  const dates = Array.from({ length: dayCount }, (_, index) => shiftDate(LAST_DATE, -index));
  const records = dates.flatMap((date) => [
    buildCompletionRecord({ date }),
    buildSession({ date }),
    buildNote({ date }),
  ]);
  await history.writeEntries(records.map((record) => ({ record, syncStatus: 'synced' })));
  disk.resetCounters();
  return {
    disk,
    database: await openDatabase(),
    runThunk: (thunk) => thunk(jest.fn(), jest.fn(), { history }),
  };
}

/** Runs `thunk` and returns the steps of its query plans that read the `entries` table. */
async function explainQueries(thunk) {
  const { database, runThunk } = await openHistoryOfDays(31);
  const spies = ['getAllAsync', 'getFirstAsync'].map((name) => jest.spyOn(database, name));
  await runThunk(thunk);
  const queries = spies.flatMap((spy) => spy.mock.calls);
  const plans = await Promise.all(
    queries.map(([sql, params]) => database.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, params)),
  );
  return plans
    .flat()
    .map(({ detail }) => detail)
    .filter((detail) => detail.includes('entries'));
}

const RANGE_SEARCH =
  'SEARCH entries USING INDEX entries_by_type_and_date (type=? AND date>? AND date<?)';
const MINIMUM_SEARCH = 'SEARCH entries USING COVERING INDEX entries_by_type_and_date (type=?)';

test.each([
  ['month', readMonth('2026-12')],
  ['day', readDay(LAST_DATE)],
])('reads as many rows for a %s with five years of history as with one month', async (_, thunk) => {
  const oneMonth = await openHistoryOfDays(31);
  const fiveYears = await openHistoryOfDays(5 * 365);

  await oneMonth.runThunk(thunk);
  await fiveYears.runThunk(thunk);

  expect(fiveYears.disk.getCounters()).toEqual(oneMonth.disk.getCounters());
});

test('reads a month and the first recorded date through the index', async () => {
  expect(await explainQueries(readMonth('2026-12'))).toEqual([
    ...Array(2).fill(RANGE_SEARCH),
    ...Array(3).fill(MINIMUM_SEARCH),
  ]);
});

test('reads a day through the index', async () => {
  expect(await explainQueries(readDay(LAST_DATE))).toEqual(Array(3).fill(RANGE_SEARCH));
});
