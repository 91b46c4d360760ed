// The midnight rule: which date's session is current, and which registration is shown with it.
// `sessionsById` and `completionRecords` (latest first) cover yesterday and today.
import { shiftDate, toLocalDate } from './dates';
import { getSessionId, getSessionProgress } from './sessions';

const HOUR_MS = 60 * 60 * 1000;
const RECENT_PROGRESS_MS = HOUR_MS;
const LATE_REGISTRATION_DISPLAY_MS = 6 * HOUR_MS;
const CLOSING_CARRY_OVER_END_HOUR = 5;

function isRegistered(completionRecords, date, folder) {
  return completionRecords.some((record) => record.date === date && record.folder === folder);
}

function hasItemStates(session) {
  return session !== undefined && Object.keys(session.itemStates).length > 0;
}

function isBeforeCarryOverEnd(now) {
  return new Date(now).getHours() < CLOSING_CARRY_OVER_END_HOUR;
}

/** Returns a key that changes when a new day starts: at midnight, and again when carry-over ends. */
export function getDayKey(now) {
  return `${toLocalDate(now)}:${isBeforeCarryOverEnd(now) ? 'night' : 'day'}`;
}

/** Closing begins at its first check or when the day's opening is registered. */
function isClosingInProgress({ date, sessionsById, completionRecords }) {
  return (
    hasItemStates(sessionsById[getSessionId(date, 'closing')]) ||
    (isRegistered(completionRecords, date, 'opening') &&
      !isRegistered(completionRecords, date, 'closing'))
  );
}

/** Returns today, or yesterday while its unregistered session of `folder` carries over. */
export function getCurrentSessionDate({ folder, now, items, sessionsById, completionRecords }) {
  const today = toLocalDate(now);
  if (items.length === 0 || sessionsById[getSessionId(today, folder)]) return today;

  const yesterday = shiftDate(today, -1);
  const session = sessionsById[getSessionId(yesterday, folder)];
  const hasRecentProgress =
    session !== undefined &&
    now - Date.parse(session.updatedAt) < RECENT_PROGRESS_MS &&
    getSessionProgress(session, items).hasProgress;
  const isLateClosing =
    folder === 'closing' &&
    isBeforeCarryOverEnd(now) &&
    isClosingInProgress({ date: yesterday, sessionsById, completionRecords });

  return hasRecentProgress || isLateClosing ? yesterday : today;
}

/** Returns the latest registration of `sessionDate`, or a recent one made after midnight. */
export function findCurrentRegistration({ folder, sessionDate, now, completionRecords }) {
  const isRecentLateRegistration = ({ date, completedAt }) =>
    toLocalDate(completedAt) > date && now - Date.parse(completedAt) < LATE_REGISTRATION_DISPLAY_MS;

  return completionRecords.find(
    (record) =>
      record.folder === folder && (record.date === sessionDate || isRecentLateRegistration(record)),
  );
}

/** Returns the folder that Today opens on. `date` is the date of the current closing session. */
export function getDefaultFolder({ date, hasClosingItems, sessionsById, completionRecords }) {
  const hasClosingBegun =
    isClosingInProgress({ date, sessionsById, completionRecords }) ||
    isRegistered(completionRecords, date, 'closing');
  return hasClosingItems && hasClosingBegun ? 'closing' : 'opening';
}
