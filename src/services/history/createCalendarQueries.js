import { getSessionId } from '../../domain/sessions';

const toSessionIds = (rows) => rows.map(({ date, folder }) => getSessionId(date, folder));

// Every query searches the (type, date) index, and none returns a snapshot to JavaScript.
// Date ranges are inclusive.
export function createCalendarQueries(database) {
  return {
    /** Returns the session id of each date and folder that has a completion record. */
    async readRegisteredSessionIds({ startDate, endDate }) {
      const rows = await database.getAllAsync(
        `SELECT DISTINCT date, record ->> 'folder' AS folder FROM entries
         WHERE type = 'completionRecord' AND date BETWEEN ? AND ?`,
        [startDate, endDate],
      );
      return toSessionIds(rows);
    },

    /** Returns the ids of the archived sessions in which an item is Done or needs attention. */
    async readPartialSessionIds({ startDate, endDate }) {
      const rows = await database.getAllAsync(
        `SELECT date, record ->> 'folder' AS folder FROM entries
         WHERE type = 'session' AND date BETWEEN ? AND ? AND EXISTS (
           SELECT 1 FROM json_each(record, '$.itemStates') WHERE value ->> 'status' != 'unconfirmed'
         )`,
        [startDate, endDate],
      );
      return toSessionIds(rows);
    },

    /** Returns `null` when history is empty. `min(date)` is one index seek only within a type. */
    async readFirstRecordedDate() {
      const row = await database.getFirstAsync(
        `SELECT min(date) AS date FROM (
           SELECT min(date) AS date FROM entries WHERE type = 'completionRecord'
           UNION ALL SELECT min(date) FROM entries WHERE type = 'handoverNote'
           UNION ALL SELECT min(date) FROM entries WHERE type = 'session'
         )`,
        [],
      );
      return row.date;
    },

    /** Returns the dates that have a completion record, in ascending order. */
    async readRegistrationDates({ startDate, endDate }) {
      const rows = await database.getAllAsync(
        `SELECT DISTINCT date FROM entries
         WHERE type = 'completionRecord' AND date BETWEEN ? AND ? ORDER BY date`,
        [startDate, endDate],
      );
      return rows.map(({ date }) => date);
    },

    async countRegistrations({ startDate, endDate }) {
      const row = await database.getFirstAsync(
        `SELECT count(*) AS count FROM entries
         WHERE type = 'completionRecord' AND date BETWEEN ? AND ?`,
        [startDate, endDate],
      );
      return row.count;
    },
  };
}
