/** Fake regional settings. By default weeks start on Monday and the clock has 24 hours. */
export function createFakeLocale({ firstWeekday = 1, is24HourClock = true } = {}) {
  return {
    getFirstWeekday: () => firstWeekday,
    uses24HourClock: () => is24HourClock,
  };
}
