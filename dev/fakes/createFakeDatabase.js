/**
 * The subset of expo-sqlite's database that the app uses, on a sql.js `Database`. `execAsync` and
 * `runAsync` count as writes on `disk`, and resolve after `onWrite` has.
 */
export function createFakeDatabase({ disk, sqlDatabase, onWrite }) {
  function queryRows(sql, params) {
    const statement = sqlDatabase.prepare(sql, params);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  const getAllAsync = (sql, params = []) => disk.read('database', () => queryRows(sql, params));

  return {
    getAllAsync,

    async getFirstAsync(sql, params) {
      const [row] = await getAllAsync(sql, params);
      return row ?? null;
    },

    async execAsync(sql) {
      await disk.write('database', sql, () => sqlDatabase.exec(sql));
      await onWrite?.();
    },

    async runAsync(sql, params = []) {
      const result = await disk.write('database', params.join(''), () => {
        sqlDatabase.run(sql, params);
        return queryRows('SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId')[0];
      });
      await onWrite?.();
      return result;
    },
  };
}
