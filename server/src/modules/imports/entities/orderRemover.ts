import { pick } from 'es-toolkit';
import { getToday, type TenantContext } from '../../../context';
import { removePastOrders } from '../../balances/removePastOrders';
import type { Importer, Planner } from './importer';
import { buildImportKey, loadImportKeyFinder } from './importKeys';
import { createOrderKeyReader, readOrderRows } from './readOrderRows';

const REMOVAL_REASON = 'Загрузка файла отменена';

async function createRemovalPlanner(context: TenantContext): Promise<Planner<string>> {
  const today = getToday(context);
  const findStoredKey = await loadImportKeyFinder(context);

  return {
    hasRecord: () => true,

    planRecord(row, laterRows) {
      const values = readOrderRows(row, laterRows, today);
      const importKey = buildImportKey(values);
      const storedKey = findStoredKey(row, importKey);

      return {
        recordId: importKey,
        isNewRecord: false,
        name: values.name ?? '',
        values: storedKey ? pick(values, ['order_number', 'date'] as const) : {},
        write: storedKey ?? importKey,
      };
    },
  };
}

/** Removes the stored past orders that a file lists. Each write is an `import_key`. */
export const orderRemover: Importer<string> = {
  tables: [],
  createKeyReader: createOrderKeyReader,
  createPlanner: createRemovalPlanner,
  writeBatch: (context, importKeys) => removePastOrders(context, importKeys, REMOVAL_REASON),
};
