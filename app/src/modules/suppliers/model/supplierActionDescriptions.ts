import type { Details } from '@domkrat/core/api/envelope';
import type { ActionDescriptions } from '../../../common/actionDescriptions';
import { getLabel } from '../../../common/detailValues';

const SUPPLIER_ENTRY_LABELS = {
  goods_receipt: 'Поставка',
  return: 'Возврат',
  payment: 'Оплата',
  opening_debt: 'Долг на начало учёта',
};

function describeSupplierEntry({ name, type, invoice_no }: Details): (string | false)[] {
  return [
    `${getLabel(SUPPLIER_ENTRY_LABELS, type)}: ${String(name)}`,
    Boolean(invoice_no) && `Документ № ${String(invoice_no)}`,
  ];
}

export const supplierActionDescriptions: ActionDescriptions = {
  'supplier_entry.created': ['Операция с поставщиком', describeSupplierEntry],
  'supplier_entry.reversed': ['Отменена операция с поставщиком', describeSupplierEntry],
  'supplier_order.deleted': ['Удалён заказ поставщику', ({ number }) => [`№ ${String(number)}`]],
};
