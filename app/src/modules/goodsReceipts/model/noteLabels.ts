import { formatDate } from '@domkrat/core/common/dateFormat';
import type { LocalDate } from '@domkrat/core/common/localTime';
import { formatMoney, formatNumber } from '@domkrat/core/common/numberFormat';
import { sumQuantities } from '@domkrat/core/common/quantity';
import { convertPackQuantity } from '@domkrat/core/deliveryNotes/convertPackQuantity';
import { calculateSupplyTotal } from '@domkrat/core/suppliers/supplyTotal';
import { compact } from 'es-toolkit';
import { getEnumEntry } from '../../../common/getEnumEntry';
import type { NoteDraft } from './noteDraft';

const KIND_LABELS: Record<NoteDraft['kind'], string> = {
  delivery_note: 'Накладная',
  upd: 'УПД',
  invoice: 'Счёт',
};

export const NOTE_WARNINGS: Record<NoteDraft['warnings'][number], string> = {
  vat_unknown:
    'Суммы в файле без НДС, а ставки нет. Если поставщик начисляет НДС, исправьте суммы.',
  replaces_earlier_document:
    'Это исправленный документ. Если прежний уже принят, сначала отмените тот приход.',
};

export function formatNoteTitle({ kind, heading }: NoteDraft, today: LocalDate): string {
  return compact([
    getEnumEntry(KIND_LABELS, kind, 'Документ'),
    heading.invoice_no ? `№\u00A0${heading.invoice_no}` : 'без номера',
    heading.invoice_date && `от ${formatDate(heading.invoice_date, today)}`,
  ]).join(' ');
}

export function describeTotalCheck({ lines, printed_total, printed_qty }: NoteDraft): {
  text: string;
  color: 'success' | 'warning' | 'error';
} {
  if (printed_total === null) {
    return { text: 'В файле нет итога. Сверьте сумму с накладной', color: 'warning' };
  }

  const difference = calculateSupplyTotal(lines) - printed_total;
  if (difference !== 0) {
    const comparison = `${formatMoney(Math.abs(difference))} ${difference > 0 ? 'больше' : 'меньше'}`;
    return {
      text: `На ${comparison} итога накладной: ${formatMoney(printed_total)}`,
      color: 'error',
    };
  }

  const qty = sumQuantities(lines.map((line) => convertPackQuantity(line.qty, line.pack_size, 1)));
  return printed_qty && printed_qty !== qty
    ? {
        text: `Сумма совпадает, но количество ${formatNumber(qty)}, а в накладной ${formatNumber(printed_qty)}`,
        color: 'warning',
      }
    : { text: 'Совпадает с итогом накладной', color: 'success' };
}
