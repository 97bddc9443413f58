export interface StoredAmount {
  /** The opening balance, net of cancellations. */
  openingAmount: number;
  currentAmount: number;
  /** The row is from this shop's export, and the record has entries that can explain the value. */
  isExportedBalance: boolean;
}

/** An opening balance is posted once, so neither a repeated import nor an export adds it again. */
export function planOpeningAmount(
  label: string,
  amount: number | undefined,
  { openingAmount, currentAmount, isExportedBalance }: StoredAmount,
): { amount?: number; notice: string | false } {
  if (amount === undefined || amount === openingAmount || amount === currentAmount) {
    return { notice: false };
  }
  if (openingAmount !== 0 || isExportedBalance) {
    return {
      notice: `${label}: значение из файла не загружено, потому что расчёты уже ведутся. Исправить его можно в карточке`,
    };
  }
  return { amount, notice: false };
}
