import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { StocktakeTotals } from '@domkrat/core/stock/stocktakeSchemas';
import type { ReactNode } from 'react';
import type { ColorName } from '../../../theme';
import { FigureTile, Row } from '../../../ui';
import { formatItemCount } from '../model/stockLabels';

interface TileProps {
  label: string;
  itemCount: number;
  amount: number | undefined;
  color: ColorName;
}

function TotalTile({ label, itemCount, amount, color }: TileProps): ReactNode {
  const countText = formatItemCount(itemCount);
  const figure =
    amount === undefined
      ? { value: countText }
      : { value: formatMoney(amount), caption: countText };

  return <FigureTile label={label} valueColor={itemCount > 0 ? color : 'text'} {...figure} />;
}

export function StocktakeTotalTiles({ totals }: { totals: StocktakeTotals }): ReactNode {
  const { shortage_count, shortage_amount, surplus_count, surplus_amount } = totals;

  return (
    <Row gap={10} align="stretch">
      <TotalTile
        label="Недостача"
        itemCount={shortage_count}
        amount={shortage_amount}
        color="error"
      />
      <TotalTile
        label="Излишки"
        itemCount={surplus_count}
        amount={surplus_amount}
        color="warning"
      />
    </Row>
  );
}
