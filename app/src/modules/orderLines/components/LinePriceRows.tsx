import { formatMoney, formatNumber } from '@domkrat/core/common/numberFormat';
import type { ReactNode } from 'react';
import { ValueRow } from '../../../ui';
import type { LineDraft } from '../hooks/useLineForm';

/** The price and the percentage for an employee who cannot change them. */
export function LinePriceRows({ line: { price, discount_pct } }: { line: LineDraft }): ReactNode {
  return (
    <>
      {price !== undefined && <ValueRow label="Цена" value={formatMoney(price)} />}
      {!!discount_pct && <ValueRow label="Скидка" value={`${formatNumber(discount_pct)}%`} />}
    </>
  );
}
