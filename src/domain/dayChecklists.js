// A "checklist" is a completion record or a session as history shows it:
// `{ id, date, folder, dotState, changedAt, items }`, where `items` are snapshot items.
// A registered one also has `staffName`, and one from a session in SQLite has `isArchived`.
import { formatShortDate, formatTime, toLocalDate } from './dates';
import { compareLatestFirst } from './records';
import { countProgress, describeProgress, FOLDERS, getSessionId } from './sessions';
import { joinDetails } from './text';

export function createSessionChecklist({ id, date, folder, updatedAt }, items) {
  return { id, date, folder, dotState: 'partial', changedAt: updatedAt, items };
}

function createRegisteredChecklist({ id, date, folder, completedAt, staffName, items }) {
  return { id, date, folder, dotState: 'registered', changedAt: completedAt, staffName, items };
}

function createUnstartedChecklist(date, folder) {
  const id = getSessionId(date, folder);
  return { id, date, folder, dotState: 'none', changedAt: null, items: [] };
}

/**
 * Returns the registrations of `date` and its sessions that have progress, latest first.
 * An element of `currentChecklists` replaces the element of `archivedChecklists` with its id.
 */
export function getDayChecklists(
  date,
  { completionRecords, currentChecklists, archivedChecklists = [] },
) {
  const sessionChecklistsById = new Map(
    [...archivedChecklists, ...currentChecklists].map((checklist) => [checklist.id, checklist]),
  );
  return [...completionRecords.map(createRegisteredChecklist), ...sessionChecklistsById.values()]
    .filter((checklist) => checklist.date === date && countProgress(checklist.items).hasProgress)
    .sort(compareLatestFirst('changedAt'));
}

/** Returns one checklist a folder: its latest registration, else its session, else an empty one. */
export function summarizeFolders(date, dayChecklists) {
  return FOLDERS.map((folder) => {
    const checklists = dayChecklists.filter((checklist) => checklist.folder === folder);
    return (
      checklists.find(({ dotState }) => dotState === 'registered') ??
      checklists[0] ??
      createUnstartedChecklist(date, folder)
    );
  });
}

function describeRegistration({ date, changedAt, staffName }, uses24HourClock) {
  const completionDate = toLocalDate(changedAt);
  const datePrefix = completionDate === date ? '' : `${formatShortDate(completionDate)} `;
  return `${datePrefix}${formatTime(changedAt, uses24HourClock)} by ${staffName}`;
}

/** An archived session holds only the items that were checked, so its total is unknown. */
function describeSession({ items, isArchived }) {
  const { doneCount, totalCount, attentionCount } = countProgress(items);
  return joinDetails(
    isArchived ? `${doneCount} done` : `${doneCount} of ${totalCount} done`,
    describeProgress({ attentionCount, unconfirmedCount: 0, isComplete: false }),
  );
}

/** Returns "08:42 by A. Staff", "3 of 10 done · 1 needs attention" or "Not started". */
export function describeChecklist(checklist, uses24HourClock) {
  if (checklist.dotState === 'none') return 'Not started';
  return checklist.dotState === 'registered'
    ? describeRegistration(checklist, uses24HourClock)
    : describeSession(checklist);
}
