import { convertToRoubles } from '@domkrat/core/common/money';
import type { DateRange } from '@domkrat/core/finance/dateRanges';
import { calculateDebtChange } from '@domkrat/core/suppliers/supplierRules';
import type { TenantContext } from '../../../context';
import type { WorkbookSheet } from '../../../spreadsheets/writeWorkbook';
import { listDeliveries, listRevenueTransfers } from '../ledgerQueries';
import { DATE_COLUMN, defineMoneyColumn, TAX_ID_COLUMN } from './outflowSheet';

function formatOperation(label: string, reversedId: string | null): string {
  return reversedId ? `${label}: отмена` : label;
}

export async function buildTransferSheet(
  context: TenantContext,
  range: DateRange,
): Promise<WorkbookSheet> {
  const transfers = await listRevenueTransfers(context, range);

  return {
    name: 'Переводы',
    columns: [
      DATE_COLUMN,
      { title: '№ поручения' },
      { title: 'Клиент', width: 32 },
      TAX_ID_COLUMN,
      { title: 'Операция', width: 24 },
      defineMoneyColumn('Сумма'),
      { title: 'Назначение', width: 60 },
    ],
    rows: transfers.map((transfer) => [
      transfer.date,
      transfer.number,
      transfer.client_name,
      transfer.client_tax_id,
      formatOperation(
        transfer.kind === 'repayment' ? 'Возврат аванса' : 'Поступление',
        transfer.reversed_transfer_id,
      ),
      convertToRoubles(transfer.amount),
      transfer.purpose,
    ]),
  };
}

export async function buildDeliverySheet(
  context: TenantContext,
  range: DateRange,
): Promise<WorkbookSheet> {
  const entries = await listDeliveries(context, range);

  return {
    name: 'Поставки',
    columns: [
      DATE_COLUMN,
      { title: 'Поставщик', width: 32 },
      TAX_ID_COLUMN,
      { title: 'Операция', width: 18 },
      { title: '№ накладной', width: 16 },
      { title: 'Дата накладной', isDate: true },
      defineMoneyColumn('Сумма'),
    ],
    rows: entries.map((entry) => [
      entry.local_date,
      entry.supplier_name,
      entry.supplier_tax_id,
      formatOperation(entry.type === 'return' ? 'Возврат' : 'Приход', entry.reversed_entry_id),
      entry.invoice_no,
      entry.invoice_date,
      convertToRoubles(calculateDebtChange(entry)),
    ]),
  };
}
