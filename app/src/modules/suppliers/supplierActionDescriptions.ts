import type { Details } from '@domkrat/core/api/envelope';
import type { ActionDescriptions } from '../audit/actionDescriptions';
import { getLabel } from '../audit/detailValues';
import { ENTRY_TITLES } from './supplierLabels';

function describeEntry({ name, type, invoice_no }: Details): (string | false)[] {
  return [
    `${getLabel(ENTRY_TITLES, type)}: ${String(name)}`,
    Boolean(invoice_no) && `Накладная № ${String(invoice_no)}`,
  ];
}

export const supplierActionDescriptions: ActionDescriptions = {
  'supplier_entry.created': ['Операция с поставщиком', describeEntry],
  'supplier_entry.reversed': ['Отменена операция с поставщиком', describeEntry],
  'supplier_order.deleted': ['Удалён заказ поставщику', ({ number }) => [`№ ${String(number)}`]],
};
