import type { Messenger } from '@domkrat/core/clients/schemas';
import { formatNumericDate } from '@domkrat/core/common/dateFormat';
import { getLocalDate } from '@domkrat/core/common/localTime';
import { convertToRoubles } from '@domkrat/core/common/money';
import { UNIT_LABELS } from '@domkrat/core/common/quantity';
import {
  DATE_FIELDS,
  getFieldLabel,
  IMPORT_ENTITY_LABELS,
  listPermittedFields,
  MONEY_FIELDS,
  type ImportEntityType,
  type ImportField,
  type ImportScope,
} from '@domkrat/core/imports/fields';
import { difference } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { mapInBatches } from '../../spreadsheets/processInBatches';
import type { WorkbookSheet } from '../../spreadsheets/writeWorkbook';
import { sumDebtsByClient } from '../finance/analytics/balances';
import {
  listStoredClients,
  listStoredItems,
  listStoredServices,
  listStoredSuppliers,
} from './entities/storedRecords';
import { listPastOrderRows, type ExportRow } from './listPastOrderRows';

const MESSENGER_CELLS: Record<Messenger, string> = {
  whatsapp: 'WhatsApp',
  telegram: 'Telegram',
  none: 'нет',
};
const COLUMN_WIDTHS: Partial<Record<ImportField, number>> = {
  name: 45,
  sku: 18,
  barcode: 16,
  category: 22,
  phone: 15,
  extra_phones: 28,
  tax_id: 14,
  line_name: 45,
  vin: 21,
  address: 35,
  notes: 35,
  id: 38,
};

const IMPORT_ONLY_FIELDS: ImportField[] = [
  'last_name',
  'middle_name',
  'total_cost',
  'warehouse',
  'currency',
  'discount_pct',
  'due_date',
];

function isActive({ archived }: { archived: boolean }): boolean {
  return !archived;
}

async function listItemRows(context: TenantContext): Promise<ExportRow[]> {
  return mapInBatches((await listStoredItems(context)).filter(isActive), (item) => ({
    ...item,
    unit: UNIT_LABELS[item.unit],
    price: convertToRoubles(item.price),
    cost: convertToRoubles(item.cost),
  }));
}

async function listServiceRows(context: TenantContext): Promise<ExportRow[]> {
  return mapInBatches((await listStoredServices(context)).filter(isActive), (service) => ({
    ...service,
    unit: UNIT_LABELS[service.unit],
    price: convertToRoubles(service.price),
  }));
}

/** Returns a row for each vehicle, and one row for a client without any. */
async function listClientRows(context: TenantContext): Promise<ExportRow[]> {
  const { time_zone } = context.organisation;

  const debtsByClientId = await sumDebtsByClient(context);
  const activeClients = (await listStoredClients(context)).filter(isActive);
  const rowGroups = await mapInBatches(activeClients, (client) => {
    const consentAt = client.marketing_consent_at;
    const clientRow = {
      ...client,
      kind: client.kind === 'company' ? 'организация' : 'физлицо',
      extra_phones: client.extra_phones.join(', '),
      debt: convertToRoubles(debtsByClientId.get(client.id) ?? 0),
      advance: convertToRoubles(client.advance_balance),
      points: client.loyalty_points,
      messenger: MESSENGER_CELLS[client.messenger],
      marketing_consent_at: consentAt && formatNumericDate(getLocalDate(consentAt, time_zone)),
    };
    const vehicleRows = client.vehicles
      .filter(isActive)
      .map((vehicle) => ({ ...vehicle, ...clientRow }));
    return vehicleRows.length > 0 ? vehicleRows : [clientRow];
  });
  return rowGroups.flat();
}

async function listSupplierRows(context: TenantContext): Promise<ExportRow[]> {
  return mapInBatches((await listStoredSuppliers(context)).filter(isActive), (supplier) => ({
    ...supplier,
    debt: convertToRoubles(supplier.debt),
  }));
}

const ROW_LOADERS: Record<ImportEntityType, (context: TenantContext) => Promise<ExportRow[]>> = {
  items: listItemRows,
  services: listServiceRows,
  clients: listClientRows,
  suppliers: listSupplierRows,
  orders: listPastOrderRows,
};

export async function buildExportSheet(
  context: TenantContext,
  scope: ImportScope,
): Promise<WorkbookSheet> {
  const fields = difference(listPermittedFields(scope), IMPORT_ONLY_FIELDS);
  const rows = await ROW_LOADERS[scope.entityType](context);

  return {
    name: IMPORT_ENTITY_LABELS[scope.entityType],
    columns: fields.map((field) => ({
      title: getFieldLabel(scope.entityType, field),
      width: COLUMN_WIDTHS[field],
      isMoney: MONEY_FIELDS.includes(field),
      isDate: DATE_FIELDS.includes(field),
    })),
    rows: await mapInBatches(rows, (row) => fields.map((field) => row[field] ?? null)),
  };
}
