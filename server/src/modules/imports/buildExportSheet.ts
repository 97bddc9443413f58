import type { Messenger } from '@domkrat/core/clients/schemas';
import { formatNumericDate } from '@domkrat/core/common/dateFormat';
import { getLocalDate } from '@domkrat/core/common/localTime';
import { convertToRoubles } from '@domkrat/core/common/money';
import { UNIT_LABELS } from '@domkrat/core/common/quantity';
import {
  getFieldLabel,
  IMPORT_ENTITY_LABELS,
  listImportFields,
  type ImportEntityType,
  type ImportField,
  type ImportScope,
} from '@domkrat/core/imports/fields';
import { without } from 'es-toolkit';
import type { TenantContext } from '../../context';
import type { WorkbookSheet, WorkbookValue } from '../../spreadsheets/writeWorkbook';
import { listStoredClients, listStoredItems, listStoredServices } from './entities/storedRecords';
import { mapInBatches } from './processInBatches';

type ExportRow = Partial<Record<ImportField, WorkbookValue>>;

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
  vin: 21,
  address: 35,
  notes: 35,
  id: 38,
};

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

  const activeClients = (await listStoredClients(context)).filter(isActive);
  const rowGroups = await mapInBatches(activeClients, (client) => {
    const consentAt = client.marketing_consent_at;
    const clientRow = {
      ...client,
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

const ROW_LOADERS: Record<ImportEntityType, (context: TenantContext) => Promise<ExportRow[]>> = {
  items: listItemRows,
  services: listServiceRows,
  clients: listClientRows,
};

export async function buildExportSheet(
  context: TenantContext,
  scope: ImportScope,
): Promise<WorkbookSheet> {
  const fields = without(listImportFields(scope), 'last_name', 'middle_name', 'total_cost');
  const rows = await ROW_LOADERS[scope.entityType](context);

  return {
    name: IMPORT_ENTITY_LABELS[scope.entityType],
    columns: fields.map((field) => ({
      title: getFieldLabel(scope.entityType, field),
      width: COLUMN_WIDTHS[field],
      isMoney: field === 'price' || field === 'cost',
    })),
    rows: await mapInBatches(rows, (row) => fields.map((field) => row[field] ?? null)),
  };
}
