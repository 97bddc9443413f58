import { appStorage } from '../../../common/appStorage';
import { listKeys } from '../../../sync/keyValueStorage';
import { readUnconfirmedWrites } from '../../../sync/onlineWrites';
import { readOperations } from '../../../sync/outboxStorage';
import { getPhotoKeyPrefix } from '../../media/services/createPhotoQueue';

/** Counts the stored operations, money writes and photos of an employee with no running session. */
export async function countUnsentEdits(employeeId: string): Promise<number> {
  const location = { storage: appStorage, employeeId };
  const operations = await readOperations(location);
  const unconfirmedWrites = await readUnconfirmedWrites(location);
  const photoKeys = await listKeys(appStorage, getPhotoKeyPrefix(employeeId));

  const unsentOperations = operations.filter(({ status }) => status !== 'accepted');
  return unsentOperations.length + unconfirmedWrites.length + photoKeys.length;
}
