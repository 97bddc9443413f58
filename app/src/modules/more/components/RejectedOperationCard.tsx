import type { ReactNode } from 'react';
import { getCodeMessage } from '../../../api/getErrorMessage';
import type { Operation } from '../../../sync/operation';
import { Button, Card, Column, Divider, Row, Text } from '../../../ui';
import { useRejectedOperation } from '../hooks/useRejectedOperation';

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
  const { openForm, retryOperation, discardOperation } = useRejectedOperation(operation);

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
      {openForm && <Button label="Исправить" size="small" onPress={openForm} />}
      <Row>
        <Button fill label="Повторить" variant="outlined" size="small" onPress={retryOperation} />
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
