import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatMoney, formatQuantity } from '@domkrat/core/common/numberFormat';
import type { OrderLine } from '@domkrat/core/orders/schemas';
import { getReturnableQty } from '@domkrat/core/payments/refunds/lineRefund';
import type { ReturnedLine } from '@domkrat/core/payments/requestSchemas';
import type { ReactNode } from 'react';
import { Card, NumberField, SwitchField } from '../../../../ui';

interface Props {
  line: OrderLine;
  /** The settlement receipt value of the quantity that is not returned yet. */
  returnableAmount: number;
  /** Undefined while the line is not selected. */
  value: ReturnedLine | undefined;
  qtyError: string | undefined;
  onChange: (value: ReturnedLine | undefined) => void;
}

export function RefundLineCard({
  line,
  returnableAmount,
  value,
  qtyError,
  onChange,
}: Props): ReactNode {
  const returnableQty = getReturnableQty(line);
  const isStockItem = line.item_id !== null;
  const wholeLine = { line_id: line.id, qty: returnableQty, restock: isStockItem };

  return (
    <Card>
      <SwitchField
        label={line.name}
        hint={joinDetails([
          formatQuantity(returnableQty, line.unit),
          formatMoney(returnableAmount),
        ])}
        value={value !== undefined}
        onChange={(isSelected) => onChange(isSelected ? wholeLine : undefined)}
      />
      {value && (
        <NumberField
          label="Количество"
          suffix={`из ${formatQuantity(returnableQty, line.unit)}`}
          value={value.qty}
          error={qtyError}
          onChange={(qty) => onChange({ ...value, qty: qty ?? NaN })}
        />
      )}
      {value && isStockItem && (
        <SwitchField
          label="Вернуть на склад"
          hint="Выключите, если запчасть нельзя продать"
          value={value.restock}
          onChange={(restock) => onChange({ ...value, restock })}
        />
      )}
    </Card>
  );
}
