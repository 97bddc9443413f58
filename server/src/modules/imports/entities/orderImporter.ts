import { hasVehicleIdentity } from '@domkrat/core/clients/schemas';
import { notesSchema } from '@domkrat/core/common/fieldSchemas';
import { compact, pick } from 'es-toolkit';
import { getToday, type TenantContext, type TenantWriteContext } from '../../../context';
import { clients, vehicles } from '../../../database/schema/clients';
import { recordPastOrders, type PastOrder } from '../../balances/pastOrders';
import { createClients } from '../../clients/clientWrites';
import { createVehicles } from '../../clients/vehicleWrites';
import { requireValue, validateValue } from '../table/rowReader';
import {
  buildClient,
  loadClientIndex,
  type ClientIndex,
  type StoredClient,
  type StoredVehicle,
} from './clientIndex';
import type { Importer, ImportRow, Planner, RowPlan } from './importer';
import { buildImportKey, loadImportKeyFinder } from './importKeys';
import { buildVehicle, findVehicle } from './planVehicle';
import { createOrderKeyReader, readOrderRows, type OrderValues } from './readOrderRows';
import { createDuplicateRejection, isCompatible, pickChangedValues } from './recordMatching';

interface OrderWrite {
  order?: PastOrder;
  newClient?: StoredClient;
  newVehicle?: StoredVehicle;
}

/** Order journals rarely have phones, so a row without one also matches by its vehicle or its full name. */
function findOrderClient(
  index: ClientIndex,
  { name = '', phones: [phone], vehicle }: OrderValues,
): StoredClient | undefined {
  const client = index.findClient({ ...vehicle, name, phone });
  if (client || (phone && name)) {
    return client;
  }
  return (
    index.findVehicleOwner(vehicle) ?? (name.includes(' ') ? index.findClient({ name }) : undefined)
  );
}

/** A sold vehicle stays with its current owner, and the order with its own client. */
function planNewOrder(
  index: ClientIndex,
  values: OrderValues,
  importKey: string,
): RowPlan<OrderWrite> {
  const {
    order_number,
    name,
    phones: [phone, ...extra_phones],
    vehicle,
  } = values;
  const notes = validateValue(
    compact([order_number && `Номер в прежней программе: ${order_number}`, values.notes]).join(
      '\n',
    ),
    notesSchema,
  );

  const knownClient = findOrderClient(index, values);
  const client =
    knownClient ??
    buildClient({
      name: requireValue(name, 'Клиент не найден. Укажите его имя'),
      phone,
      extra_phones,
    });
  const owner = index.findVehicleOwner(vehicle);
  const knownVehicle = findVehicle(client, vehicle) ?? (owner && findVehicle(owner, vehicle));
  const newVehicle =
    !knownVehicle && hasVehicleIdentity(vehicle) ? buildVehicle(client, vehicle) : undefined;

  if (newVehicle) index.addVehicle(client, newVehicle);
  if (!knownClient) index.addClient(client);
  return {
    recordId: importKey,
    isNewRecord: true,
    name: client.name,
    values: pickChangedValues({
      ...pick(values, ['order_number', 'date', 'total'] as const),
      ...vehicle,
      line_name: values.lines.map((line) => line.name).join(', ') || undefined,
    }),
    notices: [
      !knownClient && `Новый клиент «${client.name}»`,
      !isCompatible(name, client.name) &&
        `Заказ записан клиенту «${client.name}»: совпал телефон или автомобиль`,
    ],
    write: {
      newClient: knownClient ? undefined : client,
      newVehicle,
      order: {
        ...pick(values, ['date', 'complaint', 'lines'] as const),
        import_key: importKey,
        client_id: client.id,
        vehicle_id: (knownVehicle ?? newVehicle)?.id,
        mileage: vehicle.mileage,
        notes,
      },
    },
  };
}

async function createOrderPlanner(context: TenantContext): Promise<Planner<OrderWrite>> {
  const today = getToday(context);
  const index = await loadClientIndex(context);
  const findStoredKey = await loadImportKeyFinder(context);
  const rowNumbersByKey = new Map<string, number>();

  function planRecord(row: ImportRow, laterRows: ImportRow[]): RowPlan<OrderWrite> {
    const values = readOrderRows(row, laterRows, today);
    const importKey = buildImportKey(values);

    const firstRowNumber = rowNumbersByKey.get(importKey);
    if (firstRowNumber) {
      throw createDuplicateRejection(
        firstRowNumber,
        'тот же заказ, но клиент или автомобиль записан иначе',
      );
    }

    const plan = findStoredKey(row, importKey)
      ? {
          recordId: importKey,
          isNewRecord: false,
          name: values.name ?? '',
          values: {},
          write: {},
        }
      : planNewOrder(index, values, importKey);
    rowNumbersByKey.set(importKey, row.rowNumber);
    return plan;
  }

  return { planRecord, hasRecord: index.hasRecord };
}

async function writeOrders(context: TenantWriteContext, writes: OrderWrite[]): Promise<void> {
  await createClients(context, compact(writes.map(({ newClient }) => newClient)));
  await createVehicles(context, compact(writes.map(({ newVehicle }) => newVehicle)));
  await recordPastOrders(context, compact(writes.map(({ order }) => order)));
}

export const orderImporter: Importer<OrderWrite> = {
  tables: [clients, vehicles],
  createKeyReader: createOrderKeyReader,
  createPlanner: createOrderPlanner,
  writeBatch: writeOrders,
};
