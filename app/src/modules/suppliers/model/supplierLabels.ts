import { formatCount, formatMoney } from '@domkrat/core/common/numberFormat';
import type { SupplierEntry, SupplierEntryType } from '@domkrat/core/suppliers/schemas';

const ENTRY_TITLES: Record<SupplierEntryType, string> = {
  goods_receipt: 'Приход',
  return: 'Возврат',
  payment: 'Оплата',
};

const REVERSAL_TITLES: Record<SupplierEntryType, string> = {
  goods_receipt: 'Отмена прихода',
  return: 'Отмена возврата',
  payment: 'Отмена оплаты',
};

export function getSupplierEntryTitle({ type, reversed_entry_id }: SupplierEntry): string {
  return reversed_entry_id ? REVERSAL_TITLES[type] : ENTRY_TITLES[type];
}

export function describeDebt(debt: number): string {
  if (debt === 0) return 'долга нет';
  return `${debt > 0 ? 'долг' : 'аванс'} ${formatMoney(Math.abs(debt))}`;
}

export function formatLineCount(count: number): string {
  return formatCount(count, ['позиция', 'позиции', 'позиций']);
}
