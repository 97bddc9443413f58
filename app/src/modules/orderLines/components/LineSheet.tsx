import { MAX_AMOUNT } from '@domkrat/core/common/money';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { UNIT_LABELS, UNITS } from '@domkrat/core/common/quantity';
import { lineFieldsSchema, type LineFields, type NewLine } from '@domkrat/core/orders/inputSchemas';
import { calculateLineTotal } from '@domkrat/core/orders/totals';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useCurrentEmployee, useHasPermission } from '../../../sync/useCache';
import {
  Button,
  FormMoneyField,
  FormNumberField,
  FormSelectField,
  FormTextField,
  Row,
  Sheet,
  ValueRow,
  type PressHandler,
} from '../../../ui';
import { useMechanicOptions } from '../../orders/hooks/useMechanicOptions';

const pricingSchema = lineFieldsSchema.pick({ qty: true, price: true }).extend({
  discount_pct: lineFieldsSchema.shape.discount_pct.nullable().transform((percent) => percent ?? 0),
});

const formSchema = lineFieldsSchema
  .extend(pricingSchema.shape)
  .refine(({ qty, price }) => qty * price <= MAX_AMOUNT, {
    path: ['qty'],
    error: 'Слишком большая сумма',
  });

const UNIT_OPTIONS = UNITS.map((value) => ({ value, label: UNIT_LABELS[value] }));

/** An existing line, or what is already known about a new one. */
export type LineDraft = Partial<NewLine> & Pick<NewLine, 'kind'>;

interface Props {
  line: LineDraft;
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
export function LineSheet({ line, onSave, onDelete, onClose }: Props): ReactNode {
  const employee = useCurrentEmployee();
  const canManage = useHasPermission('orders.manage');
  const mechanicOptions = useMechanicOptions(line.mechanic_id);
  const { control, handleSubmit, formState } = useForm<
    z.input<typeof formSchema>,
    unknown,
    LineFields
  >({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: line.name ?? '',
      unit: line.unit ?? 'piece',
      qty: line.qty ?? 1,
      price: line.is_client_part ? 0 : line.price,
      discount_pct: line.discount_pct || null,
      mechanic_id: line.mechanic_id ?? null,
    },
  });
  const values = useWatch({ control });
  const submitForm = useFormSubmit(handleSubmit, onSave, onClose);

  const pricing = pricingSchema.safeParse(values).data;
  const isFreeText = !line.item_id && !line.service_id;
  const isPriced = !line.is_client_part;
  const canAssign = canManage || !line.mechanic_id || line.mechanic_id === employee.id;

  const footer = (
    <>
      {isPriced && (
        <ValueRow
          isTotal
          label="Сумма"
          value={pricing ? formatMoney(calculateLineTotal(pricing)) : '—'}
        />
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
    <Sheet
      title={getSheetTitle(line)}
      hasUnsavedInput={formState.isDirty}
      footer={footer}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label="Наименование" />
      <Row align="flex-start">
        <FormNumberField
          fill
          control={control}
          name="qty"
          label="Количество"
          suffix={values.unit && UNIT_LABELS[values.unit]}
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
      {isPriced && (canManage || isFreeText) && (
        <Row align="flex-start">
          <FormMoneyField fill control={control} name="price" label="Цена" />
          {canManage && (
            <FormNumberField fill control={control} name="discount_pct" label="Скидка" suffix="%" />
          )}
        </Row>
      )}
      {isPriced && canAssign && (
        <FormSelectField
          control={control}
          name="mechanic_id"
          label="Механик"
          options={mechanicOptions}
        />
      )}
    </Sheet>
  );
}
