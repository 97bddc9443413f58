import { formatQuantity } from '@domkrat/core/common/numberFormat';
import { getUnitLabel, sumQuantities } from '@domkrat/core/common/quantity';
import { writeOffSchema, type Item } from '@domkrat/core/stock/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useFormSubmit } from '../../../common/useFormSubmit';
import {
  Button,
  Chip,
  FormChipField,
  FormNumberField,
  FormTextField,
  Row,
  Sheet,
} from '../../../ui';
import { useAdjustStock, useWriteOffStock } from '../hooks/useItemWrites';
import { useRepairedAdjustment } from '../hooks/useStockRepair';

const SHEET_TEXTS = {
  write_off: {
    title: 'Списание',
    submitLabel: 'Списать',
    reasons: ['Брак', 'Истёк срок', 'Нужды сервиса'],
  },
  adjustment: {
    title: 'Корректировка',
    submitLabel: 'Изменить остаток',
    reasons: ['Ошибка ввода', 'Пересортица', 'Отмена списания'],
  },
};
export type AdjustmentKind = keyof typeof SHEET_TEXTS;

// The decimal keypad has no minus key, so the sign is a field of its own.
const formSchema = writeOffSchema.extend({ sign: z.literal([1, -1]) });

const SIGN_OPTIONS = [
  { value: 1, label: 'Увеличить' },
  { value: -1, label: 'Уменьшить' },
];

interface Props {
  item: Item;
  kind: AdjustmentKind;
  onClose: () => void;
}

function describeResult({ qty, unit }: Item, change: number): string {
  const currentText = `Сейчас ${formatQuantity(qty, unit)}`;
  return Number.isFinite(change) && change !== 0
    ? `${currentText}, станет ${formatQuantity(sumQuantities([qty, change]), unit)}`
    : currentText;
}

export function AdjustmentSheet({ item, kind, onClose }: Props): ReactNode {
  const { title, submitLabel, reasons } = SHEET_TEXTS[kind];
  const writeOffStock = useWriteOffStock();
  const adjustStock = useAdjustStock();
  const { control, handleSubmit, formState, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: useRepairedAdjustment()?.values ?? {
      sign: kind === 'write_off' ? -1 : 1,
      qty: undefined,
      comment: '',
    },
  });
  const [enteredSign, enteredQty] = useWatch({ control, name: ['sign', 'qty'] });

  function saveAdjustment({ sign, qty, comment }: z.output<typeof formSchema>): Promise<boolean> {
    return kind === 'write_off'
      ? writeOffStock({ id: item.id, qty, comment })
      : adjustStock({ id: item.id, qty: sign * qty, comment });
  }

  const submitForm = useFormSubmit(handleSubmit, saveAdjustment, onClose);

  return (
    <Sheet
      title={title}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={<Button label={submitLabel} size="large" onPress={submitForm} />}
    >
      {kind === 'adjustment' && (
        <FormChipField control={control} name="sign" label="Остаток" options={SIGN_OPTIONS} />
      )}
      <FormNumberField
        control={control}
        name="qty"
        label="Количество"
        suffix={getUnitLabel(item.unit)}
        hint={describeResult(item, enteredSign * enteredQty)}
      />
      <FormTextField control={control} name="comment" label="Причина" />
      <Row wrap>
        {reasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            onPress={() => setValue('comment', reason, { shouldDirty: true, shouldValidate: true })}
          />
        ))}
      </Row>
    </Sheet>
  );
}
