import { calculatePercentage, distributeAmount } from '@domkrat/core/common/money';
import type { PrintedNote } from '@domkrat/core/deliveryNotes/schemas';
import { sum } from 'es-toolkit';
import { VAT_RATES, type SheetLine } from './readLines';
import type { PrintedTotals } from './readTotals';

function isGross({ moneyField }: SheetLine): boolean {
  return moneyField === 'grossAmount' || moneyField === 'grossPrice';
}

function isNet({ moneyField }: SheetLine): boolean {
  return moneyField === 'netAmount' || moneyField === 'netPrice';
}

/** Returns the VAT of each line, supposing that its amount has none, or undefined when unknown. */
function listAddedVat(lines: readonly SheetLine[], totals: PrintedTotals): number[] | undefined {
  const amounts = lines.map((sheetLine) => (isGross(sheetLine) ? 0 : sheetLine.line.total));
  if (sum(amounts) === 0) {
    return amounts;
  }

  if (lines.some(({ vat, vatRate }) => (vat ?? vatRate) !== undefined)) {
    return lines.map(({ line, vat, vatRate = 0 }, index) =>
      amounts[index] ? (vat ?? calculatePercentage(line.total, vatRate)) : 0,
    );
  }
  return totals.vat === null ? undefined : distributeAmount(totals.vat, amounts);
}

/**
 * Makes each line's total what the shop pays for it. A plain «Сумма» can include VAT or not, so
 * the printed totals and the arithmetic decide. A discount on the whole document is distributed.
 */
export function resolveLineTotals(
  lines: readonly SheetLine[],
  totals: PrintedTotals,
): Pick<PrintedNote, 'lines' | 'printed_total' | 'warnings'> {
  /** Each line can be rounded by a kopeck. */
  function isNear(amount: number | null, expectedAmount: number): boolean {
    return amount !== null && Math.abs(amount - expectedAmount) <= lines.length;
  }

  const lineSum = sum(lines.map(({ line }) => line.total));
  const addedVat = listAddedVat(lines, totals);
  const vatSum = sum(addedVat ?? []);
  const isVatAdded =
    lines.some(isNet) ||
    isNear(totals.total, lineSum + vatSum) ||
    // VAT that was derived from a rate would always pass this test.
    ((totals.vat !== null || lines.some(({ vat }) => vat)) &&
      VAT_RATES.some((rate) => isNear(totals.vat ?? vatSum, calculatePercentage(lineSum, rate))));

  let amounts = lines.map(
    ({ line }, index) => line.total + ((isVatAdded && addedVat?.[index]) || 0),
  );
  const total = isVatAdded && totals.total === lineSum ? lineSum + vatSum : totals.total;
  if (total && totals.discount && sum(amounts) - totals.discount === total) {
    amounts = distributeAmount(total, amounts);
  }

  return {
    lines: lines.map(({ line }, index) => ({ ...line, total: amounts[index] ?? 0 })),
    printed_total: total,
    warnings: lines.some(isNet) && !addedVat ? ['vat_unknown'] : [],
  };
}
