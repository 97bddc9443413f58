import type { ReactNode } from 'react';
import { getCodeMessage } from '../../../api/getErrorMessage';
import { useSession } from '../../../session/SessionContext';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { showErrorToast } from '../../../stores/toastStore';
import type { Operation } from '../../../sync/operation';
import { Button, Card, Column, Divider, Row, Text } from '../../../ui';

export function OperationSummary({
  operation: { description },
}: {
  operation: Operation;
}): ReactNode {
  return (
    <Column gap={2}>
      <Text variant="rowTitle">{description.title}</Text>
      {description.values.length > 0 && (
        <Text variant="detail" color="secondary" selectable>
          {description.values.join('\n')}
        </Text>
      )}
    </Column>
  );
}

export function RejectedOperationCard({
  operation,
  dependants,
}: {
  operation: Operation;
  dependants: Operation[];
}): ReactNode {
  const { sync } = useSession();

  async function discardOperation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Удалить правку?',
      message: 'Она и связанные с ней правки не попадут на сервер.',
      confirmLabel: 'Удалить правку',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sync.discardOperation(operation.id).catch(showErrorToast);
    }
  }

  return (
    <Card gap={10}>
      <OperationSummary operation={operation} />
      {operation.rejection && <Text color="error">{getCodeMessage(operation.rejection)}</Text>}
      {dependants.length > 0 && (
        <>
          <Divider />
          <Text variant="label" color="secondary">
            Вместе с ней не отправлены
          </Text>
          {dependants.map((dependant) => (
            <OperationSummary key={dependant.id} operation={dependant} />
          ))}
        </>
      )}
      <Row>
        <Button
          fill
          label="Повторить"
          variant="outlined"
          size="small"
          onPress={() => sync.retryOperation(operation.id).catch(showErrorToast)}
        />
        <Button
          fill
          label="Удалить"
          variant="destructiveText"
          size="small"
          onPress={discardOperation}
        />
      </Row>
    </Card>
  );
}
