import { formatMoney } from '@domkrat/core/common/numberFormat';
import { getUnitLabel, UNITS } from '@domkrat/core/common/quantity';
import type { LineFields } from '@domkrat/core/orders/inputSchemas';
import { hasOtherMechanic } from '@domkrat/core/orders/mechanicShares';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useCurrentEmployee, useHasPermission } from '../../../sync/useCache';
import {
  Button,
  FormMoneyField,
  FormNumberField,
  FormSelectField,
  FormTextField,
  Row,
  Sheet,
  Text,
  ValueRow,
  type PressHandler,
} from '../../../ui';
import { MechanicSharesField } from '../../orders/components/MechanicSharesField';
import { isLineCostEditable } from '../../orders/model/lineCosts';
import { useLineForm, type LineDraft } from '../hooks/useLineForm';
import { LinePriceRows } from './LinePriceRows';

const UNIT_OPTIONS = UNITS.map((value) => ({ value, label: getUnitLabel(value) }));

interface Props {
  line: LineDraft;
  /** The discount of a warranty line cannot change. */
  isWarranty?: boolean;
  onSave: (fields: LineFields) => Promise<boolean>;
  /** Omitted for a new line. */
  onDelete?: PressHandler;
  onClose: () => void;
}

function getSheetTitle({ kind, is_client_part }: LineDraft): string {
  if (is_client_part) return 'Запчасть клиента';
  return kind === 'service' ? 'Работа' : 'Запчасть';
}

/** Offers only the fields that the employee may change. */
export function LineSheet({ line, isWarranty, onSave, onDelete, onClose }: Props): ReactNode {
  const employee = useCurrentEmployee();
  const canManage = useHasPermission('orders.manage');
  const canViewCost = useHasPermission('cost.view');
  const { control, isDirty, unit, total, submitForm } = useLineForm(line, onSave, onClose);
  const shares = useController({ control, name: 'mechanic_shares' });
  const isFreeText = !line.item_id && !line.service_id;
  const isPriced = !line.is_client_part;
  const canEditPrice = canManage || isFreeText;
  const canAssign = canManage || !hasOtherMechanic(line, employee.id);

  const footer = (
    <>
      {isPriced && (
        <ValueRow isTotal label="Сумма" value={total === null ? '—' : formatMoney(total)} />
      )}
      <Row gap={16}>
        {onDelete && <Button label="Удалить" variant="destructiveText" onPress={onDelete} />}
        <Button
          fill
          label={onDelete ? 'Сохранить' : 'Добавить'}
          size="large"
          onPress={submitForm}
        />
      </Row>
    </>
  );

  return (
    <Sheet title={getSheetTitle(line)} hasUnsavedInput={isDirty} footer={footer} onClose={onClose}>
      <FormTextField control={control} name="name" label="Наименование" />
      <Row align="flex-start">
        <FormNumberField
          fill
          control={control}
          name="qty"
          label="Количество"
          suffix={unit && getUnitLabel(unit)}
        />
        {isFreeText && (
          <FormSelectField
            fill
            control={control}
            name="unit"
            label="Единица"
            options={UNIT_OPTIONS}
          />
        )}
      </Row>
      {canViewCost && isLineCostEditable(line) && (
        <FormMoneyField control={control} name="expected_cost" label="Закупочная цена" />
      )}
      {isPriced && !canEditPrice && <LinePriceRows line={line} />}
      {isPriced && canEditPrice && (
        <Row align="flex-start">
          <FormMoneyField fill control={control} name="price" label="Цена" />
          {canManage && !isWarranty && (
            <FormNumberField fill control={control} name="discount_pct" label="Скидка" suffix="%" />
          )}
        </Row>
      )}
      {!!line.discount_amount && (
        <Text variant="detail" color="secondary">
          В сумме учтено округление заказа: {formatMoney(-line.discount_amount)}. Оно снимется, если
          изменить количество, цену или скидку.
        </Text>
      )}
      {isPriced && canAssign && (
        <MechanicSharesField
          isShareable={line.kind === 'service'}
          value={shares.field.value}
          isInvalid={shares.fieldState.invalid}
          onChange={shares.field.onChange}
        />
      )}
    </Sheet>
  );
}
