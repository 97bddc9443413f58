import { randomUUID } from 'node:crypto';
import { applyClientDefaults, listClientPhones } from '@domkrat/core/clients/clientFields';
import type { ClientFields, VehicleFields } from '@domkrat/core/clients/schemas';
import { compact } from 'es-toolkit';
import type { TenantContext } from '../../../context';
import type { ClientRow, VehicleRow } from '../../../database/schema/clients';
import { processInBatches } from '../../../spreadsheets/processInBatches';
import type { ClientValues, VehicleValues } from './readClientRow';
import { createRecordIndex, isCompatible, normalizeKey } from './recordMatching';
import { listStoredClients } from './storedRecords';

export type StoredVehicle = VehicleFields &
  Pick<VehicleRow, 'id' | 'client_id' | 'archived' | 'merged_plates'>;

export type StoredClient = ClientFields &
  Pick<
    ClientRow,
    | 'id'
    | 'archived'
    | 'field_edits'
    | 'merged_ids'
    | 'merged_names'
    | 'last_visit_at'
    | 'advance_balance'
    | 'loyalty_points'
  > & { vehicles: StoredVehicle[] };

export type ClientIdentity = ClientValues & Pick<VehicleValues, 'plate' | 'vin'> & { id?: string };

export interface ClientIndex {
  /** Called again after each change. `fileId` is the client's id in an export of another shop. */
  addClient: (client: StoredClient, fileId?: string) => void;
  addVehicle: (client: StoredClient, vehicle: StoredVehicle) => void;
  /** Accepts the id of a client or of a vehicle. */
  hasRecord: (id: string) => boolean;
  findClient: (identity: ClientIdentity) => StoredClient | undefined;
  /** Searches by the plate, or without one by the VIN. */
  findVehicleOwner: (vehicle: VehicleValues) => StoredClient | undefined;
}

const COMPANY_NAME_PATTERN = /(^|\s)(ООО|ИП|[ЗОП]?АО|[МГ]УП|ФГУП)(\s|$)/;
const COMPANY_TAX_ID_LENGTH = 10;

/** Without a `kind`, the legal form in the name or the length of the INN identifies a company. */
export function buildClient(values: ClientValues): StoredClient {
  const isCompany =
    COMPANY_NAME_PATTERN.test(values.name) || values.tax_id?.length === COMPANY_TAX_ID_LENGTH;

  return {
    ...applyClientDefaults({ ...values, kind: values.kind ?? (isCompany ? 'company' : 'person') }),
    id: randomUUID(),
    archived: false,
    field_edits: {},
    merged_ids: [],
    merged_names: [],
    last_visit_at: null,
    advance_balance: 0,
    loyalty_points: 0,
    vehicles: [],
  };
}

export function hasMergedName({ merged_names }: StoredClient, name: string): boolean {
  return merged_names.some((mergedName) => normalizeKey(mergedName) === normalizeKey(name));
}

function listNameKeys({ name, merged_names }: StoredClient): string[] {
  return [name, ...merged_names].map(normalizeKey);
}

/** An extra phone matches only with the name, because it can be the main phone of a relative. */
function listClientKeys(client: StoredClient): string[] {
  const { phone, tax_id, vehicles } = client;

  return compact([
    tax_id && `tax-id:${tax_id}`,
    phone && `phone:${phone}`,
    ...listNameKeys(client).flatMap((nameKey) => [
      ...listClientPhones(client).map((anyPhone) => `contact:${anyPhone}:${nameKey}`),
      !phone && vehicles.length === 0 && `name-only:${nameKey}`,
      `name:${nameKey}`,
    ]),
  ]);
}

/** A name alone matches only when one side has no phone or vehicle: many clients share a name. */
function listRowKeys({ name, tax_id, phone, extra_phones, plate, vin }: ClientIdentity): string[] {
  const nameKey = normalizeKey(name);
  const phones = listClientPhones({ phone, extra_phones });

  return compact([
    tax_id && `tax-id:${tax_id}`,
    ...phones.map((anyPhone) => `contact:${anyPhone}:${nameKey}`),
    phone && `phone:${phone}`,
    ...compact([plate, vin]).map((code) => `owner:${normalizeKey(code)}:${nameKey}`),
    `name-only:${nameKey}`,
    !phone && !plate && !vin && `name:${nameKey}`,
  ]);
}

function isSameTaxpayer(client: StoredClient, { name, tax_id, kpp }: ClientIdentity): boolean {
  return (
    (isCompatible(tax_id, client.tax_id) && isCompatible(kpp, client.kpp)) ||
    hasMergedName(client, name)
  );
}

/** Finds a client by id, INN, phone, or name and vehicle, also by those of a merged duplicate. */
export async function loadClientIndex(context: TenantContext): Promise<ClientIndex> {
  const index = createRecordIndex<StoredClient>();
  const clientsById = new Map<string, StoredClient>();
  const ownersByCode = new Map<string, StoredClient>();
  const vehicleIds = new Set<string>();

  function addClient(client: StoredClient, fileId = client.id): void {
    [client.id, fileId, ...client.merged_ids].forEach((id) => clientsById.set(id, client));
    index.addRecord(client, listClientKeys(client));
  }

  function addVehicle(client: StoredClient, vehicle: StoredVehicle): void {
    vehicleIds.add(vehicle.id);
    for (const code of compact([vehicle.plate, vehicle.vin, ...vehicle.merged_plates]).map(
      normalizeKey,
    )) {
      if (!vehicle.archived) ownersByCode.set(code, client);
      index.addRecord(
        client,
        listNameKeys(client).map((nameKey) => `owner:${code}:${nameKey}`),
      );
    }
  }

  await processInBatches(await listStoredClients(context), (client) => {
    addClient(client);
    client.vehicles.forEach((vehicle) => addVehicle(client, vehicle));
  });

  return {
    addClient,
    addVehicle(client, vehicle) {
      client.vehicles.push(vehicle);
      addVehicle(client, vehicle);
    },
    hasRecord: (id) => clientsById.has(id) || vehicleIds.has(id),
    findClient: (identity) =>
      clientsById.get(identity.id ?? '') ??
      index.findRecord(listRowKeys(identity), identity.name, (candidates) =>
        candidates.filter((client) => isSameTaxpayer(client, identity)),
      ),
    findVehicleOwner: ({ plate, vin = '' }) => ownersByCode.get(normalizeKey(plate || vin)),
  };
}
