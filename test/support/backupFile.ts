import { buildLogbook } from '../../dev/scenarios/records';
import { serializeBackup } from '../../src/domain/backup/backupFormat';

/** Makes a backup of `records`, dated 2 June 2027, the file that the next picker returns. */
export async function setPickedBackup({ fileAccess }, records) {
  fileAccess.setPickedFile(
    await serializeBackup({
      createdAt: '2027-06-02T10:00:00.000Z',
      logbook: buildLogbook(records),
    }),
  );
}
