import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatQuantity } from '@domkrat/core/common/numberFormat';
import { getUnitLabel } from '@domkrat/core/common/quantity';
import type { ReactNode } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { useRow } from '../../../sync/useCache';
import { Card, ErrorText, FormMoneyField, FormSwitchField, ValueRow } from '../../../ui';
import { useOrderLineLabel } from '../../suppliers/hooks/useOrderLineLabel';
import { formatPurchaseTotal, type PurchaseLine, type PurchaseValues } from '../model/purchaseForm';

interface Props {
  control: Control<PurchaseValues>;
}

function PurchaseLineCard({
  control,
  line,
  index,
}: Props & { line: PurchaseLine; index: number }): ReactNode {
  const { name = 'Запчасть', unit = 'piece' } = useRow('items', line.item_id) ?? {};
  const orderLabel = useOrderLineLabel(line.order_line_id);

  return (
    <Card>
      <FormSwitchField
        control={control}
        name={`lines.${index}.is_selected`}
        label={name}
        hint={joinDetails([formatQuantity(line.qty, unit), orderLabel])}
      />
      {line.is_selected && (
        <FormMoneyField
          control={control}
          name={`lines.${index}.price`}
          label={`Закупка за 1 ${getUnitLabel(unit)}`}
        />
      )}
    </Card>
  );
}

/** Selects the parts of a purchase and sets their prices. */
export function PurchaseLineFields({ control }: Props): ReactNode {
  const lines = useWatch({ control, name: 'lines' });
  const { errors } = useFormState({ control });

  return (
    <>
      {lines.map((line, index) => (
        <PurchaseLineCard key={line.order_line_id} control={control} line={line} index={index} />
      ))}
      <ErrorText message={errors.lines?.message ?? errors.lines?.root?.message} />
      <ValueRow isTotal label="Итого" value={formatPurchaseTotal(lines)} />
    </>
  );
}
