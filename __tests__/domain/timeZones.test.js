/** @jest-environment ./test-utils/TimeZoneEnvironment.js */
import { findCurrentRegistration, getCurrentSessionDate } from '../../src/domain/carryOver';
import { findClosedDay } from '../../src/domain/closedDays';
import { formatCsvRows, getExportRanges } from '../../src/domain/csv';
import {
  formatLongDate,
  formatRelativeTime,
  formatShortDate,
  parseLocalDate,
  shiftDate,
  toInstant,
  toLocalDate,
} from '../../src/domain/dates';
import { getMonthRange, getMonthWeeks, shiftMonth, toMonth } from '../../src/domain/months';
import { buildCompletionRecord, buildItem, buildSession } from '../../test-utils/factories';

// For each date: the date before it, its weekday, and its UTC offsets at 00:00 and from 04:00.
const createFixedDates = (offset) => [
  ['2027-01-01', '2026-12-31', 'Friday', offset, offset],
  ['2028-02-29', '2028-02-28', 'Tuesday', offset, offset],
  ['2028-03-01', '2028-02-29', 'Wednesday', offset, offset],
];

const DATES_BY_TIME_ZONE = {
  'America/Los_Angeles': [
    ...createFixedDates('-08:00'),
    ['2027-03-14', '2027-03-13', 'Sunday', '-08:00', '-07:00'],
    ['2027-11-07', '2027-11-06', 'Sunday', '-07:00', '-08:00'],
  ],
  'Pacific/Auckland': [
    ...createFixedDates('+13:00'),
    ['2027-04-04', '2027-04-03', 'Sunday', '+13:00', '+12:00'],
    ['2027-09-26', '2027-09-25', 'Sunday', '+12:00', '+13:00'],
  ],
  'Asia/Tokyo': createFixedDates('+09:00'),
};

describe.each(Object.entries(DATES_BY_TIME_ZONE))('in %s', (timeZone, dates) => {
  beforeAll(() => globalThis.setTimeZone(timeZone));

  test('the process uses the time zone', () => {
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
  });

  test.each([
    ['2027-02', '2027-02-28'],
    ['2028-02', '2028-02-29'],
    ['2026-12', '2026-12-31'],
  ])('%s ends on %s', (month, endDate) => {
    expect(getMonthRange(month)).toEqual({ startDate: `${month}-01`, endDate });
  });

  test('months shift across New Year', () => {
    expect([shiftMonth('2027-01', -1), shiftMonth('2026-12', 1)]).toEqual(['2026-12', '2027-01']);
  });

  test('last month is December on 1 January', () => {
    expect(getExportRanges('2027-01-01')[1]).toMatchObject({
      startDate: '2026-12-01',
      endDate: '2026-12-31',
    });
  });

  describe.each(dates)('on %s', (date, previousDate, weekday, midnightOffset, daytimeOffset) => {
    const midnight = Date.parse(`${date}T00:00:00${midnightOffset}`);
    const getTimestamp = (time) => Date.parse(`${date}T${time}:00${daytimeOffset}`);
    const item = buildItem({ folder: 'closing' });

    function getSessionDate({ folder, updatedAt, now }) {
      const session = buildSession({ date: previousDate, folder, updatedAt, doneItems: [item] });
      const sessionsById = { [session.id]: session };
      return getCurrentSessionDate({
        folder,
        now,
        items: [item],
        sessionsById,
        completionRecords: [],
      });
    }

    test('the date begins at local midnight', () => {
      expect([toLocalDate(midnight - 1), toLocalDate(midnight)]).toEqual([previousDate, date]);
    });

    test('the date lasts until 23:59', () => {
      expect(toLocalDate(toInstant(getTimestamp('23:59')))).toBe(date);
    });

    test('the date parses to local midnight', () => {
      expect(parseLocalDate(date).getTime()).toBe(midnight);
    });

    test('dates shift by calendar days', () => {
      expect([shiftDate(date, -1), shiftDate(previousDate, 1)]).toEqual([previousDate, date]);
      expect(shiftDate(shiftDate(date, 1), -2)).toBe(previousDate);
    });

    test('the date is formatted with its own weekday', () => {
      expect(formatLongDate(date)).toContain(weekday);
      expect(formatShortDate(date)).toContain(weekday.slice(0, 3));
    });

    test('times are formatted in local time', () => {
      expect(formatRelativeTime(midnight - 60_000, date, true)).toBe('Yesterday 23:59');
      expect(formatRelativeTime(getTimestamp('20:42'), date, false)).toBe('8:42 PM');
    });

    test('a weekly closed Sunday applies to Sundays only', () => {
      const closedDay = findClosedDay(date, { weeklyClosed: [0], closedDates: [] });

      expect(closedDay !== null).toBe(weekday === 'Sunday');
    });

    test('the month grid has whole weeks with each date once', () => {
      const gridDates = getMonthWeeks(toMonth(date), 1).flat();

      expect(gridDates).toEqual(gridDates.map((_date, index) => shiftDate(gridDates[0], index)));
      expect(formatLongDate(gridDates[0])).toContain('Monday');
      expect(formatLongDate(gridDates.at(-1))).toContain('Sunday');
      expect(gridDates).toContain(date);
    });

    test('the CSV has the local time with the offset of that moment', () => {
      const csv = formatCsvRows([
        buildCompletionRecord({ date, completedAt: toInstant(midnight) }),
        buildCompletionRecord({ date, completedAt: toInstant(getTimestamp('08:42')) }),
      ]);

      expect(csv).toContain(`"${date}T00:00:00${midnightOffset}"`);
      expect(csv).toContain(`"${date}T08:42:00${daytimeOffset}"`);
    });

    test('closing carries over until 05:00 local time', () => {
      const session = { folder: 'closing', updatedAt: toInstant(midnight - 60_000) };

      expect(getSessionDate({ ...session, now: getTimestamp('04:59') })).toBe(previousDate);
      expect(getSessionDate({ ...session, now: getTimestamp('05:00') })).toBe(date);
    });

    test('opening carries over for one elapsed hour after its last change', () => {
      const changedAt = midnight + 90 * 60_000;
      const session = { folder: 'opening', updatedAt: toInstant(changedAt) };

      expect(getSessionDate({ ...session, now: changedAt + 59 * 60_000 })).toBe(previousDate);
      expect(getSessionDate({ ...session, now: changedAt + 60 * 60_000 })).toBe(date);
    });

    test('a registration made after midnight shows for six elapsed hours', () => {
      const record = buildCompletionRecord({
        date: previousDate,
        completedAt: toInstant(midnight),
      });
      const query = { folder: 'opening', sessionDate: date, completionRecords: [record] };

      expect(findCurrentRegistration({ ...query, now: midnight + 359 * 60_000 })).toBe(record);
      expect(findCurrentRegistration({ ...query, now: midnight + 360 * 60_000 })).toBeUndefined();
    });
  });
});
