import { CloudCheckIcon } from 'phosphor-react-native/src/icons/CloudCheck';
import type { ReactNode } from 'react';
import type { Operation } from '../../../sync/operation';
import { useSyncState } from '../../../sync/useCache';
import { Badge, Card, Row, StackScreen, StateMessage, VirtualList } from '../../../ui';
import { UnconfirmedWriteNotice } from '../../../ui/UnconfirmedWriteNotice';
import { OperationSummary, RejectedOperationCard } from '../components/RejectedOperationCard';

export function OutboxScreen(): ReactNode {
  const operations = useSyncState((state) => state.operations);
  const unconfirmedWrites = useSyncState((state) => state.unconfirmedWrites);
  const rejectedOperations = operations.filter(({ id, rejection }) => rejection?.causeId === id);
  const pendingOperations = operations.filter(({ status }) => status === 'pending');

  function listDependants(cause: Operation): Operation[] {
    return operations.filter(
      (operation) => operation !== cause && operation.rejection?.causeId === cause.id,
    );
  }

  return (
    <StackScreen title="Не отправлено" subtitle="Правки хранятся на этом телефоне">
      <VirtualList
        header={
          unconfirmedWrites.length > 0 &&
          unconfirmedWrites.map((write) => (
            <UnconfirmedWriteNotice key={write.idempotencyKey} write={write} />
          ))
        }
        rows={[...rejectedOperations, ...pendingOperations]}
        renderRow={(operation) =>
          operation.status === 'rejected' ? (
            <RejectedOperationCard operation={operation} dependants={listDependants(operation)} />
          ) : (
            <Card>
              <OperationSummary operation={operation} />
              <Row>
                <Badge label="Отправится, когда появится связь" />
              </Row>
            </Card>
          )
        }
        emptyState={
          unconfirmedWrites.length === 0 && (
            <StateMessage
              icon={CloudCheckIcon}
              tone="success"
              title="Всё отправлено"
              hint="Все ваши правки уже на сервере."
            />
          )
        }
      />
    </StackScreen>
  );
}
