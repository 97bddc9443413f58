import { joinDetails } from '@domkrat/core/common/joinDetails';
import { divideAmount, prorateAmount } from '@domkrat/core/common/money';
import { formatMoney, formatQuantity } from '@domkrat/core/common/numberFormat';
import { getUnitLabel } from '@domkrat/core/common/quantity';
import { convertPackQuantity } from '@domkrat/core/deliveryNotes/convertPackQuantity';
import { calculateSalePrice } from '@domkrat/core/stock/markup';
import { useState, type ReactNode } from 'react';
import { findRow } from '../../../../sync/findRow';
import { useOrganisation, useRow, useTable } from '../../../../sync/useCache';
import {
  Button,
  FormChipField,
  FormMoneyField,
  FormNumberField,
  FormSelectField,
  FormTextField,
  Notice,
  PickerField,
  Row,
  Sheet,
} from '../../../../ui';
import { formatVehicleLabel } from '../../../clients/model/clientLabels';
import { formatOrderNumber } from '../../../orders/model/orderLabels';
import { ItemPickerSheet } from '../../../stock/components/ItemPickerSheet';
import { formatItemDetails, ITEM_UNIT_OPTIONS } from '../../../stock/model/stockLabels';
import { useNoteLineForm } from '../../hooks/useNoteLineForm';
import type { NoteLine } from '../../model/noteDraft';
import type { AwaitedLine } from '../../model/noteGroups';

interface Props {
  line: NoteLine;
  awaitedLines: readonly AwaitedLine[];
  onSave: (line: NoteLine) => void;
  onClose: () => void;
}

export function NoteLineSheet({ line, awaitedLines, onSave, onClose }: Props): ReactNode {
  const { control, values, ...form } = useNoteLineForm(line, (editedLine) => {
    onSave(editedLine);
    onClose();
  });
  const { target, pack_qty, pack_size, total } = values;
  const { markup_tiers } = useOrganisation();
  const vehicles = useTable('vehicles');
  const item = useRow('items', target === 'item' ? values.item_id : null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  // A number that is being typed can be null or NaN.
  const qty = pack_qty > 0 && pack_size > 0 ? convertPackQuantity(pack_qty, 1, pack_size) : 0;
  const unit = item?.unit ?? values.unit;
  const cost = qty > 0 && total > 0 ? divideAmount(total, qty) : 0;
  const proratedTotal = qty > 0 && qty < line.qty ? prorateAmount(line.total, qty, line.qty) : null;
  const orderOptions = awaitedLines
    .filter(({ orderLine }) => orderLine.item_id === item?.id)
    .map(({ order, orderLine }) => ({
      value: orderLine.id,
      label: joinDetails([
        formatOrderNumber(order),
        formatVehicleLabel(findRow(vehicles, order.vehicle_id)),
      ]),
    }));

  return (
    <Sheet
      title="Строка накладной"
      hasUnsavedInput={form.isDirty}
      onClose={onClose}
      footer={<Button label="Готово" size="large" onPress={form.submitForm} />}
    >
      <Notice
        tone="neutral"
        title={line.name}
        message={joinDetails([line.sku, line.manufacturer])}
      />
      <FormChipField control={control} name="target" label="Что это" options={form.targetOptions} />
      {target === 'item' && (
        <PickerField
          label="Товар"
          valueText={item?.name}
          hint={item && formatItemDetails(item)}
          error={form.itemError}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {orderOptions.length > 1 && (
        <FormSelectField
          control={control}
          name="order_line_id"
          label="Сначала в заказ"
          options={orderOptions}
        />
      )}
      {target === 'new_item' && (
        <>
          <FormTextField control={control} name="item_name" label="Название" />
          <FormChipField
            control={control}
            name="unit"
            label="Единица"
            options={ITEM_UNIT_OPTIONS}
          />
          <FormMoneyField
            control={control}
            name="sale_price"
            label="Цена продажи"
            hint={`Если не указать, по наценке: ${formatMoney(calculateSalePrice(cost, markup_tiers))}`}
          />
        </>
      )}
      <Row gap={12} align="flex-start">
        <FormNumberField
          fill
          control={control}
          name="pack_qty"
          label="Количество"
          hint="0, если не привезли"
          suffix={pack_size === 1 ? getUnitLabel(unit) : 'уп.'}
        />
        <FormMoneyField fill control={control} name="total" label="Сумма с НДС" />
      </Row>
      {target !== 'service' && (
        <FormNumberField
          control={control}
          name="pack_size"
          label="В одной упаковке"
          hint={`На склад придёт ${formatQuantity(qty, unit)}. Запомним для следующих накладных`}
          suffix={getUnitLabel(unit)}
        />
      )}
      {proratedTotal !== null && proratedTotal !== total && (
        <Button
          label={`Уменьшить сумму до ${formatMoney(proratedTotal)}`}
          variant="text"
          onPress={() => form.setTotal(proratedTotal)}
        />
      )}

      {isPickerOpen && (
        <ItemPickerSheet
          onSelect={({ id }) => {
            form.selectItem(id);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
}
