import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatMoney, formatQuantity } from '@domkrat/core/common/numberFormat';
import { sumQuantities } from '@domkrat/core/common/quantity';
import { isMeasuredUnit, listReturnableCodes } from '@domkrat/core/marking/lineMarking';
import { getMarkingSerial } from '@domkrat/core/marking/markingCode';
import type { OrderLine } from '@domkrat/core/orders/schemas';
import { getReturnableQty } from '@domkrat/core/payments/refunds/lineRefund';
import type { ReturnedLine } from '@domkrat/core/payments/requestSchemas';
import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Card, Divider, NumberField, SwitchField, Text } from '../../../../ui';

interface Props {
  line: OrderLine;
  /** The settlement receipt value of the quantity that is not returned yet. */
  returnableAmount: number;
  /** Undefined while the line is not selected. */
  value: ReturnedLine | undefined;
  qtyError: string | undefined;
  onChange: (value: ReturnedLine | undefined) => void;
}

/** The quantity follows the selected units. Returns undefined when none is left. */
function toggleUnit(returnedLine: ReturnedLine, code: string): ReturnedLine | undefined {
  const marking_codes = xor(returnedLine.marking_codes ?? [], [code]);
  const qty = Number.isNaN(returnedLine.qty)
    ? marking_codes.length
    : sumQuantities([returnedLine.qty, marking_codes.includes(code) ? 1 : -1]);

  return qty > 0 ? { ...returnedLine, qty, marking_codes } : undefined;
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
  const unitCodes = isMeasuredUnit(line.unit) ? [] : listReturnableCodes(line);
  const wholeLine = {
    line_id: line.id,
    qty: returnableQty,
    restock: isStockItem,
    marking_codes: unitCodes,
  };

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
      {value && unitCodes.length > 0 && (
        <>
          <Divider />
          <Text variant="detail" color="secondary">
            Какие штуки возвращают? Номер напечатан рядом с кодом маркировки.
          </Text>
          {unitCodes.map((code) => (
            <SwitchField
              key={code}
              label={getMarkingSerial(code)}
              value={value.marking_codes?.includes(code) ?? false}
              onChange={() => onChange(toggleUnit(value, code))}
            />
          ))}
          <Divider />
        </>
      )}
      {value && unitCodes.length < returnableQty && (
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
