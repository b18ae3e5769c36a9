import type { SqlConnection } from '../../src/db/database';

const STALL_POLL_INTERVAL_MS = 100;

export type StorageMode = 'working' | 'failingWrites' | 'failingReads' | 'stalled';

export interface PreviewStorage {
  /** Returns the connection for the app, which is subject to the storage mode. */
  attachConnection: (connection: SqlConnection) => SqlConnection;
  setMode: (mode: StorageMode) => Promise<void>;
}

/** Sets `data-writing` on the body during a transaction, so that a browser test can wait for it. */
async function executeWithMarker(connection: SqlConnection, source: string): Promise<void> {
  if (source === 'BEGIN') document.body.dataset.writing = '';
  await connection.execAsync(source).finally(() => {
    if (source === 'COMMIT' || source === 'ROLLBACK') delete document.body.dataset.writing;
  });
}

export function createPreviewStorage(): PreviewStorage {
  let attachedConnection: SqlConnection | undefined;
  let mode: StorageMode = 'working';

  async function applyReadFault(source: string): Promise<void> {
    while (mode === 'stalled')
      await new Promise((resolve) => setTimeout(resolve, STALL_POLL_INTERVAL_MS));
    // The integrity check still passes, so the app does not treat the file as damaged.
    if (mode === 'failingReads' && !source.startsWith('PRAGMA'))
      throw new Error('Simulated read error');
  }

  return {
    attachConnection: (connection) => {
      attachedConnection = connection;
      return {
        execAsync: (source) => executeWithMarker(connection, source),
        runAsync: (source, params) => connection.runAsync(source, params),
        getAllAsync: (source, params) =>
          applyReadFault(source).then(() => connection.getAllAsync(source, params)),
        closeAsync: () => connection.closeAsync(),
      };
    },
    setMode: async (nextMode) => {
      mode = nextMode;
      await attachedConnection?.execAsync(`PRAGMA query_only = ${mode === 'failingWrites'}`);
    },
  };
}
