import { randomUUID } from 'node:crypto';
import { serviceFieldsSchema, type ServiceFields } from '@domkrat/core/catalogue/schemas';
import { shortTextSchema } from '@domkrat/core/common/fieldSchemas';
import { parseAmountCell, parseQuantityCell } from '@domkrat/core/imports/cells/numberCells';
import { parseTextCell, parseUnitCell } from '@domkrat/core/imports/cells/textCells';
import { compact, omit } from 'es-toolkit';
import type { TenantContext, TenantWriteContext } from '../../../context';
import { catalogueServices } from '../../../database/schema/catalogue';
import { processInBatches } from '../../../spreadsheets/processInBatches';
import { createServices, updateServices } from '../../catalogue/serviceWrites';
import { requireValue, type FieldReader } from '../table/rowReader';
import type { Importer, ImportRow, Planner, RowPlan } from './importer';
import {
  ARCHIVED_RECORD_NOTICE,
  createDuplicateRejection,
  createRecordIndex,
  normalizeKey,
  pickChangedValues,
} from './recordMatching';
import { buildUpdateInputs, type RowPatch } from './rowPatches';
import { listStoredServices } from './storedRecords';

type StoredService = ServiceFields & { id: string; archived: boolean };

interface ServiceWrite {
  newService?: StoredService;
  patch?: RowPatch<Partial<ServiceFields>>;
}

const SERVICE_DEFAULTS = { unit: 'piece', labour_hours: 0, archived: false } as const;

function readServiceValues(readField: FieldReader): Partial<ServiceFields> & { name: string } {
  const { shape } = serviceFieldsSchema;

  return {
    name: requireValue(readField('name', parseTextCell, shape.name), 'Не указано наименование'),
    price: readField('price', parseAmountCell, shape.price),
    unit: readField('unit', parseUnitCell, shape.unit),
    labour_hours: readField('labour_hours', parseQuantityCell, shape.labour_hours),
  };
}

function listServiceKeys(id: string | undefined, name: string): string[] {
  return compact([id && `id:${id}`, `name:${normalizeKey(name)}`]);
}

async function createServicePlanner(context: TenantContext): Promise<Planner<ServiceWrite>> {
  const index = createRecordIndex<StoredService>();
  const rowNumbersByServiceId = new Map<string, number>();
  const storedServices = await listStoredServices(context);
  const storedIds = new Set(storedServices.map(({ id }) => id));
  await processInBatches(storedServices, (service) =>
    index.addRecord(service, listServiceKeys(service.id, service.name)),
  );

  function planRecord({ rowNumber, readField }: ImportRow): RowPlan<ServiceWrite> {
    const values = readServiceValues(readField);
    const { name } = values;
    const keys = listServiceKeys(readField('id', parseTextCell, shortTextSchema), name);
    const service = index.findRecord(keys, name);
    const changes = pickChangedValues(values, service ?? SERVICE_DEFAULTS);

    if (!service) {
      const price = requireValue(values.price, 'Для новой работы нужна цена');
      const newService = { ...SERVICE_DEFAULTS, ...changes, id: randomUUID(), name, price };
      index.addRecord(newService, keys);
      rowNumbersByServiceId.set(newService.id, rowNumber);
      return {
        recordId: newService.id,
        isNewRecord: true,
        name,
        values: changes,
        write: { newService },
      };
    }

    const firstRowNumber = rowNumbersByServiceId.get(service.id);
    if (firstRowNumber) {
      throw createDuplicateRejection(firstRowNumber, 'та же работа');
    }
    rowNumbersByServiceId.set(service.id, rowNumber);
    return {
      recordId: service.id,
      isNewRecord: false,
      name: service.name,
      values: changes,
      storedValues: omit(service, ['archived']),
      notices: [service.archived && ARCHIVED_RECORD_NOTICE],
      write: { patch: { id: service.id, changes } },
    };
  }

  return { planRecord, hasRecord: (id) => storedIds.has(id) || rowNumbersByServiceId.has(id) };
}

async function writeServices(context: TenantWriteContext, writes: ServiceWrite[]): Promise<void> {
  await createServices(context, compact(writes.map(({ newService }) => newService)));
  await updateServices(context, buildUpdateInputs(writes.map(({ patch }) => patch)));
}

export const serviceImporter: Importer<ServiceWrite> = {
  tables: [catalogueServices],
  createPlanner: createServicePlanner,
  writeBatch: writeServices,
};
