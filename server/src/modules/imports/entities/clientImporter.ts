import { applyClientDefaults } from '@domkrat/core/clients/clientFields';
import type { ClientFields } from '@domkrat/core/clients/schemas';
import type { RecordChange } from '@domkrat/core/imports/schemas';
import { compact, omit } from 'es-toolkit';
import type { TenantContext, TenantWriteContext } from '../../../context';
import { clients, vehicles } from '../../../database/schema/clients';
import { recordOpeningBalances } from '../../balances/openingBalances';
import { createClients, recordPastVisits, updateClients } from '../../clients/clientWrites';
import { createVehicles, updateVehicles } from '../../clients/vehicleWrites';
import type { Table } from '../table/tableRows';
import { createBalancePlanner, omitRepeatedBalances, type BalanceValues } from './clientBalances';
import { buildClient, loadClientIndex } from './clientIndex';
import type { Importer, ImportRow, Planner, RowPlan } from './importer';
import { isMergedDuplicate, planClientUpdate } from './planClientUpdate';
import { planVehicle, type VehiclePlan } from './planVehicle';
import { readClientValues, readVehicleValues, type ClientValues } from './readClientRow';
import {
  ARCHIVED_RECORD_NOTICE,
  createDuplicateRejection,
  isCompatible,
  pickChangedValues,
} from './recordMatching';
import { buildUpdateInputs, type RowPatch } from './rowPatches';

interface ClientWrite
  extends RowPatch<Partial<ClientFields>>, Pick<VehiclePlan, 'newVehicle' | 'vehiclePatch'> {
  newClient?: ClientFields;
  balances: BalanceValues;
}

/** What the earlier rows of one client have planned. */
interface AcceptedRows {
  firstRowNumber: number;
  values: Partial<ClientValues>;
  balances: BalanceValues;
  vehicleIds: Set<string | undefined>;
}

const TEXT_FIELDS = ['name', 'phone', 'messenger', 'address'] as const;

function hasConflict(values: ClientValues, otherValues: Partial<ClientValues>): boolean {
  const consents = [values.marketing_consent_at, otherValues.marketing_consent_at];
  const hasTextConflict = TEXT_FIELDS.some(
    (field) => !isCompatible(values[field], otherValues[field]),
  );
  return hasTextConflict || (consents.includes(null) && consents.some(Boolean));
}

/** A client may take several rows only to list different vehicles. Returns the row's new balances. */
function acceptLaterRow(
  earlier: AcceptedRows,
  values: ClientValues,
  balances: BalanceValues,
  vehicleId: string | undefined,
): BalanceValues {
  if (hasConflict(values, earlier.values)) {
    throw createDuplicateRejection(
      earlier.firstRowNumber,
      'тот же телефон или клиент, но данные отличаются',
    );
  }
  const addedBalances = omitRepeatedBalances(balances, earlier.balances);
  if (!addedBalances) {
    throw createDuplicateRejection(
      earlier.firstRowNumber,
      'тот же клиент, но другой долг, аванс или баллы. Укажите общую сумму в одной строке',
    );
  }
  if (!vehicleId || earlier.vehicleIds.has(vehicleId)) {
    throw createDuplicateRejection(earlier.firstRowNumber, 'тот же клиент');
  }
  return pickChangedValues(addedBalances);
}

function describeFields({
  extra_phones,
  ...fields
}: Partial<ClientFields>): RecordChange['values'] {
  return extra_phones?.length ? { ...fields, extra_phones: extra_phones.join(', ') } : fields;
}

async function createClientPlanner(
  context: TenantContext,
  table: Table,
): Promise<Planner<ClientWrite>> {
  const index = await loadClientIndex(context);
  const planBalances = await createBalancePlanner(context, table);
  const acceptedRowsById = new Map<string, AcceptedRows>();

  function planRecord(row: ImportRow): RowPlan<ClientWrite> {
    const values = readClientValues(context, row.readField);
    const vehicleValues = readVehicleValues(row.readField);
    const identity = { ...values, ...vehicleValues, id: row.readText('id') || undefined };

    const knownClient = index.findClient(identity);
    const client = knownClient ?? buildClient(values);
    const { id, name } = client;
    if (isMergedDuplicate(client, identity)) {
      const notices = [`Строка пропущена: этот клиент объединён с «${name}»`];
      return {
        recordId: id,
        isNewRecord: false,
        name,
        values: {},
        notices,
        write: { id, changes: {}, balances: {} },
      };
    }

    const earlier = acceptedRowsById.get(id);
    const { storedVehicle, newVehicle, vehiclePatch, ...vehiclePlan } = planVehicle(
      index,
      client,
      vehicleValues,
    );
    const vehicleId = (storedVehicle ?? newVehicle)?.id;
    const balancePlan = planBalances(client, row);
    const balances = earlier
      ? acceptLaterRow(earlier, values, balancePlan.values, vehicleId)
      : balancePlan.values;
    const { changes, notice } = planClientUpdate(client, values, !!earlier);
    const fields = applyClientDefaults(client);
    const writtenFields = knownClient
      ? changes
      : pickChangedValues({ ...values, kind: client.kind }, { kind: 'person' });

    Object.assign(client, changes);
    if (newVehicle) index.addVehicle(client, newVehicle);
    index.addClient(client, identity.id);
    acceptedRowsById.set(id, {
      firstRowNumber: earlier?.firstRowNumber ?? row.rowNumber,
      values: { ...pickChangedValues(values), ...earlier?.values },
      balances: { ...earlier?.balances, ...balances },
      vehicleIds: (earlier?.vehicleIds ?? new Set<string | undefined>()).add(vehicleId),
    });

    return {
      recordId: id,
      isNewRecord: !knownClient,
      name,
      values: { ...describeFields(writtenFields), ...vehiclePlan.values, ...balances },
      storedValues: knownClient && {
        ...describeFields(fields),
        last_visit_at: client.last_visit_at,
        ...(storedVehicle && omit(storedVehicle, ['archived', 'merged_plates'])),
      },
      notices: [
        client.archived && ARCHIVED_RECORD_NOTICE,
        notice,
        vehiclePlan.notice,
        ...balancePlan.notices,
      ],
      write: {
        id,
        changes,
        newClient: knownClient ? undefined : fields,
        newVehicle,
        vehiclePatch,
        balances,
      },
    };
  }

  return { planRecord, hasRecord: index.hasRecord };
}

async function writeClients(context: TenantWriteContext, writes: ClientWrite[]): Promise<void> {
  await createClients(
    context,
    compact(writes.map(({ id, newClient }) => newClient && { ...newClient, id })),
  );
  await updateClients(context, buildUpdateInputs(writes));
  await createVehicles(context, compact(writes.map(({ newVehicle }) => newVehicle)));
  await updateVehicles(context, buildUpdateInputs(writes.map(({ vehiclePatch }) => vehiclePatch)));
  await recordOpeningBalances(
    context,
    writes.map(({ id, balances }) => ({ ...balances, client_id: id })),
  );
  await recordPastVisits(
    context,
    writes.flatMap(({ id, balances: { last_visit_at: date } }) => (date ? [{ id, date }] : [])),
  );
}

export const clientImporter: Importer<ClientWrite> = {
  tables: [clients, vehicles],
  createPlanner: createClientPlanner,
  writeBatch: writeClients,
};
