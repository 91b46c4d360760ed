import { createSessionChecklist } from '../../domain/dayChecklists';
import { getMonthRange } from '../../domain/months';
import { compareLatestFirst } from '../../domain/records';
import { createSnapshotItem } from '../../domain/sessions';
import { selectItem, selectLocationName } from '../selectors/recordSelectors';

export const readMonth =
  (month) =>
  async (_dispatch, _getState, { history }) => {
    const range = getMonthRange(month);
    const [registeredIds, partialIds, firstRecordedDate] = await Promise.all([
      history.readRegisteredSessionIds(range),
      history.readPartialSessionIds(range),
      history.readFirstRecordedDate(),
    ]);
    return { registeredIds, partialIds, firstRecordedDate };
  };

/**
 * Every state of an archived session counts, whatever its `revisionId`, so that later edits do not
 * change a past day's progress. A session stores no titles, so the items have their current ones.
 */
function createArchivedChecklist(state, session) {
  const items = Object.entries(session.itemStates)
    .map(([id, itemState]) => {
      const item = selectItem(state, id) ?? { id, title: 'Unknown item', locationId: null };
      return createSnapshotItem(item, itemState, selectLocationName(state, item.locationId));
    })
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
  return { ...createSessionChecklist(session, items), isArchived: true };
}

export const readDay =
  (date) =>
  async (_dispatch, getState, { history }) => {
    const [completionRecords, sessions, notes] = await Promise.all(
      ['completionRecord', 'session', 'handoverNote'].map(async (type) => {
        const entries = await history.readEntriesByDate(type, date, date);
        return entries.map(({ record }) => record);
      }),
    );
    return {
      completionRecords,
      archivedChecklists: sessions.map((session) => createArchivedChecklist(getState(), session)),
      notes: notes.sort(compareLatestFirst('createdAt')),
    };
  };
