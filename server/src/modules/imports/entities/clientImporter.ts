import { randomUUID } from 'node:crypto';
import { getDefaultMessenger, type ClientFields } from '@domkrat/core/clients/schemas';
import { shortTextSchema } from '@domkrat/core/common/fieldSchemas';
import { parseTextCell } from '@domkrat/core/imports/cells/textCells';
import { compact, omit } from 'es-toolkit';
import type { TenantContext, TenantWriteContext } from '../../../context';
import { createClients, updateClients } from '../../clients/clientWrites';
import { createVehicles, updateVehicles } from '../../clients/vehicleWrites';
import { processInBatches } from '../processInBatches';
import { createClientIndex, type StoredClient } from './clientIndex';
import type { Importer, RowPlanner } from './importer';
import { planVehicle, type VehiclePlan } from './planVehicle';
import { readClientValues, readVehicleValues, type ClientValues } from './readClientRow';
import {
  ARCHIVED_RECORD_NOTICE,
  createDuplicateRejection,
  normalizeKey,
  pickChangedValues,
} from './recordMatching';
import { buildUpdateInputs, type RowPatch } from './rowPatches';
import { listStoredClients } from './storedRecords';

interface ClientWrite extends Pick<VehiclePlan, 'newVehicle' | 'vehiclePatch'> {
  newClient?: Omit<StoredClient, 'vehicles'>;
  clientPatch?: RowPatch<Partial<ClientFields>>;
}

interface AcceptedRow {
  rowNumber: number;
  values: ClientValues;
  plate: string | undefined;
}

const TEXT_FIELDS = ['name', 'phone', 'messenger', 'address', 'notes'] as const;

function buildClient(values: ClientValues): StoredClient {
  const { name, phone = null, address = '', notes = '', marketing_consent_at = null } = values;
  const { messenger = getDefaultMessenger(phone) } = values;
  const fields = { name, phone, messenger, address, notes, marketing_consent_at };
  return { ...fields, id: randomUUID(), archived: false, field_edits: {}, vehicles: [] };
}

function hasConflict(values: ClientValues, otherValues: ClientValues): boolean {
  const consents = [values.marketing_consent_at, otherValues.marketing_consent_at];
  const hasTextConflict = TEXT_FIELDS.some(
    (field) =>
      values[field] &&
      otherValues[field] &&
      normalizeKey(values[field]) !== normalizeKey(otherValues[field]),
  );
  return hasTextConflict || (consents.includes(null) && consents.some(Boolean));
}

/** A client may take several rows only to list different vehicles. */
function assertAddsVehicle(row: AcceptedRow, earlierRows: AcceptedRow[]): void {
  for (const { rowNumber, values, plate } of earlierRows) {
    if (hasConflict(row.values, values)) {
      throw createDuplicateRejection(rowNumber, 'тот же телефон или клиент, но данные отличаются');
    }
    if (!row.plate || row.plate === plate) {
      throw createDuplicateRejection(rowNumber, 'тот же клиент');
    }
  }
}

/** Keeps the time of an existing consent, and never restores one that was withdrawn. */
function planClientUpdate(
  client: StoredClient,
  values: ClientValues,
): { changes: Partial<ClientFields>; notice: string | false } {
  const changes = pickChangedValues(values, client);
  const isWithdrawn = !client.marketing_consent_at && !!client.field_edits.marketing_consent_at;
  const grantsConsent = !!changes.marketing_consent_at;

  if (grantsConsent && (client.marketing_consent_at || isWithdrawn)) {
    delete changes.marketing_consent_at;
  }
  return {
    changes,
    notice:
      grantsConsent &&
      isWithdrawn &&
      'Клиент отказался от рассылки. Новое согласие отметьте в его карточке',
  };
}

async function createClientPlanner(context: TenantContext): Promise<RowPlanner<ClientWrite>> {
  const index = createClientIndex();
  const rowsByClientId = new Map<string, AcceptedRow[]>();
  await processInBatches(await listStoredClients(context), index.addClient);

  return ({ rowNumber, readField }) => {
    const id = readField('id', parseTextCell, shortTextSchema);
    const values = readClientValues(context, readField);
    const vehicleValues = readVehicleValues(readField);
    const row = { rowNumber, values, plate: vehicleValues.plate };

    const knownClient = index.findClient({
      id,
      name: values.name,
      phone: values.phone,
      plate: row.plate,
    });
    const client = knownClient ?? buildClient(values);
    const earlierRows = rowsByClientId.get(client.id) ?? [];
    assertAddsVehicle(row, earlierRows);

    const { changes, notice } = planClientUpdate(client, {
      ...values,
      name: earlierRows[0]?.values.name ?? values.name,
    });
    const { newVehicle, vehiclePatch, ...vehiclePlan } = planVehicle(index, client, vehicleValues);
    const clientWrite = knownClient
      ? { clientPatch: { id: client.id, changes } }
      : { newClient: omit(client, ['vehicles']) };
    const plan = {
      recordId: client.id,
      isNewRecord: !knownClient,
      name: client.name,
      values: { ...(knownClient ? changes : pickChangedValues(values)), ...vehiclePlan.values },
      notices: [client.archived && ARCHIVED_RECORD_NOTICE, notice, vehiclePlan.notice],
      write: { ...clientWrite, newVehicle, vehiclePatch },
    };

    Object.assign(client, changes, { vehicles: compact([...client.vehicles, newVehicle]) });
    index.addClient(client, id);
    rowsByClientId.set(client.id, [...earlierRows, row]);
    return plan;
  };
}

async function writeClients(context: TenantWriteContext, writes: ClientWrite[]): Promise<void> {
  await createClients(context, compact(writes.map(({ newClient }) => newClient)));
  await updateClients(context, buildUpdateInputs(writes.map(({ clientPatch }) => clientPatch)));
  await createVehicles(context, compact(writes.map(({ newVehicle }) => newVehicle)));
  await updateVehicles(context, buildUpdateInputs(writes.map(({ vehiclePatch }) => vehiclePatch)));
}

export const clientImporter: Importer<ClientWrite> = {
  createPlanner: createClientPlanner,
  writeBatch: writeClients,
};
