import initSqlJs from 'sql.js';

let sqlite;
beforeAll(async () => {
  sqlite = await initSqlJs();
});

/** A real SQLite database file, held in memory. It outlives its connections, as a file would. */
export class TestStorage {
  database = new sqlite.Database();
  /** Runs before each of the app's statements. It may delay the statement, or throw to fail it. */
  beforeStatement = (_source) => undefined;

  openConnection() {
    const { database } = this;
    let isClosed = false;
    const execute = async (source, runStatement) => {
      await this.beforeStatement(source);
      if (isClosed) throw new Error('Connection is closed');
      return runStatement();
    };
    // This setting belongs to the connection, and is off in a new one.
    database.exec('PRAGMA foreign_keys = OFF');
    return {
      execAsync: (source) => execute(source, () => void database.exec(source)),
      runAsync: (source, params) => execute(source, () => void database.run(source, params)),
      getAllAsync: (source, params) => execute(source, () => this.selectRows(source, params)),
      closeAsync: async () => {
        isClosed = true;
      },
    };
  }

  selectRows(source, params = []) {
    const rows = [];
    this.database.each(source, params, (row) => rows.push(row));
    return rows;
  }

  countRows(fromClause) {
    return this.selectRows(`SELECT count(*) AS rowCount FROM ${fromClause}`)[0].rowCount;
  }

  setWritesFailing(isFailing) {
    this.database.exec(`PRAGMA query_only = ${isFailing}`);
  }

  /** From now on, a write that needs a new page fails with SQLITE_FULL. */
  fillDisk() {
    this.database.exec('PRAGMA max_page_count = 1');
  }

  freeDisk() {
    this.database.exec('PRAGMA max_page_count = 1000000');
  }

  readBytes() {
    return this.database.export();
  }

  /** `bytes` becomes the file itself, so SQLite's writes to it show in the array. */
  replaceFile(bytes) {
    this.database = new sqlite.Database(bytes);
  }
}
