import type { OrderLine, WorkOrder } from '@domkrat/core/orders/schemas';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Button, FormSwitchField, Sheet, Text } from '../../../ui';
import { MechanicSharesField } from '../../orders/components/MechanicSharesField';
import { useReassignmentForm } from '../hooks/useReassignmentForm';

interface Props {
  order: WorkOrder;
  line: OrderLine;
  onClose: () => void;
}

/** Changes the mechanics of a handed-over line. */
export function ReassignLineSheet({ order, line, onClose }: Props): ReactNode {
  const { control, matchingLines, isChanged, isSending, submitForm } = useReassignmentForm(
    order,
    line,
    onClose,
  );
  const shares = useController({ control, name: 'mechanic_shares' });

  return (
    <Sheet
      title="Исправить механика"
      hasUnsavedInput={isChanged}
      footer={
        <Button
          label="Сохранить"
          size="large"
          isDisabled={!isChanged}
          isLoading={isSending}
          onPress={submitForm}
        />
      }
      onClose={onClose}
    >
      <Text variant="rowTitle">{line.name}</Text>
      <MechanicSharesField
        isShareable={line.kind === 'service'}
        value={shares.field.value}
        isInvalid={shares.fieldState.invalid}
        onChange={shares.field.onChange}
      />
      {matchingLines.length > 0 && (
        <FormSwitchField
          control={control}
          name="includes_matching_lines"
          label="И в других позициях"
          hint={matchingLines.map(({ name }) => name).join(', ')}
        />
      )}
      <Text variant="detail" color="secondary">
        Зарплата и выработка пересчитаются сегодняшним днём. Чек и сумма заказа не изменятся.
      </Text>
    </Sheet>
  );
}
