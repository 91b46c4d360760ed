import { getCalendars } from 'expo-localization';

export const locale = {
  /** Returns 0 (Sunday) to 6. expo-localization counts from 1 (Sunday). */
  getFirstWeekday: () => getCalendars()[0].firstWeekday - 1,
  uses24HourClock: () => getCalendars()[0].uses24hourClock,
};
