import { randomUUID } from 'node:crypto';
import { MAX_AMOUNT } from '@domkrat/core/common/money';
import { parseAmountCell } from '@domkrat/core/imports/cells/numberCells';
import { parseMultilineCell, parseTextCell } from '@domkrat/core/imports/cells/textCells';
import { IMPORT_FIELD_LABELS } from '@domkrat/core/imports/fields';
import {
  supplierFieldsSchema,
  type Supplier,
  type SupplierFields,
} from '@domkrat/core/suppliers/schemas';
import { eq, ne, sql } from 'drizzle-orm';
import { compact, keyBy } from 'es-toolkit';
import { z } from 'zod';
import type { TenantContext, TenantWriteContext } from '../../../context';
import { matchTenant, sumValues } from '../../../database/conditions';
import { supplierEntries, suppliers } from '../../../database/schema/suppliers';
import { getAuthorId } from '../../balances/importedOrders';
import { recordImportedDebts } from '../../suppliers/recordSupplierEntries';
import { createSupplier, updateSupplier } from '../../suppliers/supplierWrites';
import { requireValue, type FieldReader } from '../table/rowReader';
import type { Importer, ImportRow, Planner, RowPlan } from './importer';
import { planOpeningAmount } from './planOpeningAmount';
import { readPhones, readTaxId } from './readClientRow';
import {
  ARCHIVED_RECORD_NOTICE,
  createDuplicateRejection,
  createRecordIndex,
  isCompatible,
  normalizeKey,
  pickChangedValues,
} from './recordMatching';
import type { RowPatch } from './rowPatches';
import { listStoredSuppliers } from './storedRecords';

type SupplierValues = Partial<SupplierFields> & { name: string };
type StoredSupplier = SupplierValues & Pick<Supplier, 'id' | 'debt' | 'archived'>;

interface SupplierWrite extends RowPatch<Partial<SupplierFields>> {
  newSupplier?: SupplierValues;
  debt?: number;
}

/** Negative for an overpayment, which an export can hold. */
const debtSchema = z
  .int('Не больше двух знаков после запятой')
  .max(MAX_AMOUNT, 'Не больше 99 999 999,99 ₽');

function readSupplierValues(readField: FieldReader): SupplierValues {
  const { shape } = supplierFieldsSchema;

  return {
    name: requireValue(
      readField('name', parseTextCell, shape.name),
      'Не указано название поставщика',
    ),
    phone: readPhones(readField)[0],
    tax_id: readTaxId(readField),
    notes: readField('notes', parseMultilineCell, shape.notes),
  };
}

function listSupplierKeys(id: string, { name, tax_id }: SupplierValues): string[] {
  return compact([
    id && `id:${id}`,
    tax_id && `tax-id:${tax_id}`,
    `name:${normalizeKey(name.replace(/["«»]/g, ''))}`,
  ]);
}

async function listLedgerSummaries(
  context: TenantContext,
): Promise<Partial<Record<string, { openingDebt: number; otherEntryCount: number }>>> {
  const rows = await context.database
    .select({
      id: supplierEntries.supplier_id,
      openingDebt: sumValues(supplierEntries.amount, eq(supplierEntries.type, 'opening_debt')),
      otherEntryCount: sumValues(sql`1`, ne(supplierEntries.type, 'opening_debt')),
    })
    .from(supplierEntries)
    .where(matchTenant(context, supplierEntries))
    .groupBy(supplierEntries.supplier_id);
  return keyBy(rows, ({ id }) => id);
}

async function createSupplierPlanner(context: TenantContext): Promise<Planner<SupplierWrite>> {
  const index = createRecordIndex<StoredSupplier>();
  const storedSuppliers = await listStoredSuppliers(context);
  const storedIds = new Set(storedSuppliers.map(({ id }) => id));
  const summariesById = await listLedgerSummaries(context);
  const rowNumbersById = new Map<string, number>();
  storedSuppliers.forEach((supplier) =>
    index.addRecord(supplier, listSupplierKeys(supplier.id, supplier)),
  );

  function planRecord({ rowNumber, readField, readText }: ImportRow): RowPlan<SupplierWrite> {
    const values = readSupplierValues(readField);
    const keys = listSupplierKeys(readText('id'), values);
    const knownSupplier = index.findRecord(keys, values.name, (candidates) =>
      candidates.filter(({ tax_id }) => isCompatible(values.tax_id, tax_id)),
    );
    const supplier = knownSupplier ?? { ...values, id: randomUUID(), debt: 0, archived: false };
    const { id, archived, debt: currentAmount, ...storedValues } = supplier;

    const firstRowNumber = rowNumbersById.get(id);
    if (firstRowNumber) {
      throw createDuplicateRejection(firstRowNumber, 'тот же поставщик');
    }

    const { amount = 0, notice } = planOpeningAmount(
      IMPORT_FIELD_LABELS.debt,
      readField('debt', parseAmountCell, debtSchema),
      {
        openingAmount: summariesById[id]?.openingDebt ?? 0,
        currentAmount,
        isExportedBalance: readText('id') === id && !!summariesById[id]?.otherEntryCount,
      },
    );
    const debt = amount > 0 ? amount : undefined;
    const changes = pickChangedValues(values, knownSupplier);

    rowNumbersById.set(id, rowNumber);
    index.addRecord(supplier, keys);
    return {
      recordId: id,
      isNewRecord: !knownSupplier,
      name: supplier.name,
      values: pickChangedValues({ ...changes, debt }),
      storedValues: knownSupplier && storedValues,
      notices: [
        archived && !debt && ARCHIVED_RECORD_NOTICE,
        notice,
        amount < 0 && 'Переплата поставщику не загружена: переносится только долг',
        readPhones(readField).length > 1 && 'У поставщика один телефон: взят первый',
      ],
      write: { id, changes, debt, newSupplier: knownSupplier ? undefined : values },
    };
  }

  return { planRecord, hasRecord: (id) => storedIds.has(id) || rowNumbersById.has(id) };
}

async function writeSuppliers(context: TenantWriteContext, writes: SupplierWrite[]): Promise<void> {
  for (const { id, changes, newSupplier } of writes) {
    if (newSupplier) await createSupplier(context, { ...newSupplier, id });
    else if (Object.keys(changes).length > 0)
      await updateSupplier(context, id, { changed_fields: changes });
  }

  const debts = writes.flatMap(({ id, debt }) => (debt ? [{ supplier_id: id, amount: debt }] : []));
  await recordImportedDebts(context, debts, await getAuthorId(context));
}

export const supplierImporter: Importer<SupplierWrite> = {
  tables: [suppliers],
  createPlanner: createSupplierPlanner,
  writeBatch: writeSuppliers,
};
