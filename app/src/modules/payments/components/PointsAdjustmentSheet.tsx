import { pointsChangeSchema } from '@domkrat/core/balances/schemas';
import type { Client } from '@domkrat/core/clients/schemas';
import { reasonBodySchema } from '@domkrat/core/common/fieldSchemas';
import { pointsSchema } from '@domkrat/core/payments/requestSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { FormNumberField, FormTextField } from '../../../ui';
import { MoneyFormSheet } from '../../../ui/MoneyFormSheet';
import { formatPoints } from '../../clients/model/clientLabels';
import { usePointsAdjustmentWrite } from '../hooks/useDebtWrites';

const formSchema = reasonBodySchema.extend({ balance: pointsSchema });

export function PointsAdjustmentSheet({
  client,
  onClose,
}: {
  client: Client;
  onClose: () => void;
}): ReactNode {
  const moneyWrite = usePointsAdjustmentWrite(client.id);
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { balance: Math.max(0, client.loyalty_points), reason: '' },
  });

  async function saveBalance({ balance, reason }: z.output<typeof formSchema>): Promise<boolean> {
    const points = pointsChangeSchema.safeParse(balance - client.loyalty_points);
    if (!points.success) {
      setError('balance', { message: points.error.issues[0]?.message });
      return false;
    }
    return (await moneyWrite.sendWrite({ points: points.data, reason })) !== null;
  }
  const submitForm = useFormSubmit(handleSubmit, saveBalance, () => onClose());

  return (
    <MoneyFormSheet
      title="Изменить баллы"
      submitLabel="Сохранить"
      moneyWrite={moneyWrite}
      hasUnsavedInput={formState.isDirty}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormNumberField
        control={control}
        name="balance"
        label="Сколько должно быть"
        hint={`Сейчас ${formatPoints(client.loyalty_points)}`}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="reason"
        label="Причина"
        hint="Например, остаток из прежней программы"
      />
    </MoneyFormSheet>
  );
}
