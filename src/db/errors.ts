/** A transaction failed and was rolled back. */
export class StorageWriteError extends Error {
  override readonly name = 'StorageWriteError';

  constructor(cause: unknown) {
    super('Database transaction failed and was rolled back', { cause });
  }
}

/** The database was written by a later release of the app. */
export class NewerSchemaError extends Error {
  override readonly name = 'NewerSchemaError';

  constructor(schemaVersion: number, supportedVersion: number) {
    super(`schemaVersion ${schemaVersion} is newer than the supported version ${supportedVersion}`);
  }
}
