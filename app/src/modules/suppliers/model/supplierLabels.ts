import { formatCount, formatMoney } from '@domkrat/core/common/numberFormat';
import type { SupplierEntry, SupplierEntryType } from '@domkrat/core/suppliers/schemas';
import { getEnumEntry } from '../../../common/getEnumEntry';

const ENTRY_TITLES: Record<SupplierEntryType, string> = {
  goods_receipt: 'Приход',
  return: 'Возврат',
  payment: 'Оплата',
  opening_debt: 'Начальный долг',
};

const REVERSAL_TITLES: Record<SupplierEntryType, string> = {
  goods_receipt: 'Отмена прихода',
  return: 'Отмена возврата',
  payment: 'Отмена оплаты',
  opening_debt: 'Отмена долга',
};

export function getSupplierEntryTitle({
  type,
  reversed_entry_id,
}: Pick<SupplierEntry, 'type' | 'reversed_entry_id'>): string {
  return reversed_entry_id
    ? getEnumEntry(REVERSAL_TITLES, type, 'Отмена операции')
    : getEnumEntry(ENTRY_TITLES, type, 'Другая операция');
}

export function describeDebt(debt: number): string {
  if (debt === 0) return 'долга нет';
  return `${debt > 0 ? 'долг' : 'аванс'} ${formatMoney(Math.abs(debt))}`;
}

export function formatLineCount(count: number): string {
  return formatCount(count, ['позиция', 'позиции', 'позиций']);
}
