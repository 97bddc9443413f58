import type { OrderLine } from '@domkrat/core/orders/schemas';
import type { ReactNode } from 'react';
import { Notice } from '../../../ui';

export function UnpricedPartsNotice({ lines }: { lines: readonly OrderLine[] }): ReactNode {
  const names = lines.map((line) => line.name).join(', ');

  return (
    lines.length > 0 && (
      <Notice
        tone="error"
        title="В сумму не вошли запчасти без цены"
        message={`${names}. Выдать заказ можно, когда администратор укажет цену. Если запчасть бесплатная, к цене нужна скидка 100%.`}
      />
    )
  );
}
