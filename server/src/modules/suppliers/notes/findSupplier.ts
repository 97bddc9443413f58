import { buildSearchKey } from '@domkrat/core/common/search';
import type { PrintedNote } from '@domkrat/core/deliveryNotes/schemas';
import type { SupplierRow } from '../../../database/schema/suppliers';

const LEGAL_FORM_PATTERN =
  /(?<!\p{L})(ООО|[ЗОП]?АО|ИП|общество с ограниченной ответственностью|(\p{L}+ое )?акционерное общество|индивидуальный предприниматель)(?!\p{L})/giu;

function buildNameKey(name: string): string {
  return buildSearchKey([name.replace(LEGAL_FORM_PATTERN, '')]);
}

/** Matches by INN, then by name. A supplier with another INN is another company. */
export function findSupplier(
  { supplier_name, supplier_tax_id }: PrintedNote,
  suppliers: readonly SupplierRow[],
  defaultSupplier: SupplierRow | undefined,
): SupplierRow | undefined {
  const nameKey = buildNameKey(supplier_name);
  const candidates = [
    ...suppliers.filter(({ tax_id }) => tax_id !== '' && tax_id === supplier_tax_id),
    ...suppliers.filter(({ name }) => nameKey !== '' && buildNameKey(name) === nameKey),
    defaultSupplier,
  ];

  return candidates.find(
    (supplier) => !supplier?.tax_id || !supplier_tax_id || supplier.tax_id === supplier_tax_id,
  );
}
