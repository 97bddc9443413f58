import { amountSchema } from '@domkrat/core/common/fieldSchemas';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { closeShiftSchema, type CashShift } from '@domkrat/core/shifts/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ApiError } from '../../../api/ApiError';
import { getErrorMessage } from '../../../api/getErrorMessage';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { showErrorToast } from '../../../stores/toastStore';
import { Button, Card, FormMoneyField, Notice, Sheet, Text, ValueRow } from '../../../ui';
import { MoneyFormSheet } from '../../../ui/MoneyFormSheet';
import { UnconfirmedWriteNotice } from '../../../ui/UnconfirmedWriteNotice';
import { useCloseShiftWrite } from '../hooks/useShiftWrites';
import { useUnconfirmedWrites } from '../hooks/useUnconfirmedWrites';
import { CashDifferenceNotice } from './CashDifferenceNotice';

export function CloseShiftSheet({
  shift,
  onClose,
}: {
  shift: CashShift;
  onClose: () => void;
}): ReactNode {
  const [colleagueWarning, setColleagueWarning] = useState<string>();
  const moneyWrite = useCloseShiftWrite(shift, {
    onError(error) {
      if (error instanceof ApiError && error.code === 'writes_not_received') {
        setColleagueWarning(getErrorMessage(error));
      } else {
        showErrorToast(error);
      }
    },
  });
  const earlierWrite = useUnconfirmedWrites().find(
    (write) => write !== moneyWrite.unconfirmedWrite,
  );
  const { control, handleSubmit, formState } = useForm({ resolver: zodResolver(closeShiftSchema) });
  const validCount = amountSchema.safeParse(useWatch({ control, name: 'counted_cash' })).data;
  const expectedCash = shift.expected_cash;

  const submitForm = useFormSubmit(handleSubmit, moneyWrite.sendWrite, () => onClose());
  const submitDespiteWarning = useFormSubmit(
    handleSubmit,
    (input) => moneyWrite.sendWrite({ ...input, ignore_unconfirmed_writes: true }),
    () => onClose(),
  );

  if (earlierWrite) {
    return (
      <Sheet title="Закрытие смены" onClose={onClose}>
        <Text color="secondary">
          Сначала разберитесь с этой операцией, иначе она попадёт в следующую смену.
        </Text>
        <UnconfirmedWriteNotice key={earlierWrite.idempotencyKey} write={earlierWrite} />
      </Sheet>
    );
  }

  return (
    <MoneyFormSheet
      title="Закрытие смены"
      submitLabel="Закрыть и снять Z-отчёт"
      moneyWrite={moneyWrite}
      hasUnsavedInput={formState.dirtyFields.counted_cash === true}
      onSubmit={submitForm}
      onClose={onClose}
    >
      {colleagueWarning !== undefined && (
        <Notice tone="warning" title="Смена не закрыта" message={colleagueWarning}>
          <Button
            label="Закрыть без этой операции"
            variant="outlined"
            size="small"
            isDisabled={moneyWrite.isSending}
            onPress={submitDespiteWarning}
          />
        </Notice>
      )}
      {expectedCash !== undefined && (
        <Card>
          <ValueRow isTotal label="Должно быть в кассе" value={formatMoney(expectedCash)} />
        </Card>
      )}
      <FormMoneyField
        control={control}
        name="counted_cash"
        label="Наличных по пересчёту"
        hint="Пересчитайте все деньги в кассе вместе с разменом"
      />
      {expectedCash !== undefined && validCount !== undefined && (
        <CashDifferenceNotice difference={validCount - expectedCash} />
      )}
    </MoneyFormSheet>
  );
}
