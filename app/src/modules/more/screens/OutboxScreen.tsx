import { CloudCheckIcon } from 'phosphor-react-native/src/icons/CloudCheck';
import type { ReactNode } from 'react';
import { Badge, Card, Row, StackScreen, StateMessage, VirtualList } from '../../../ui';
import { UnconfirmedWriteNotice } from '../../../ui/UnconfirmedWriteNotice';
import { OperationSummary, RejectedOperationCard } from '../components/RejectedOperationCard';
import { useOutbox } from '../hooks/useOutbox';

export function OutboxScreen(): ReactNode {
  const { unsentOperations, unconfirmedWrites, listDependants } = useOutbox();

  return (
    <StackScreen title="Не отправлено" subtitle="Правки хранятся на этом телефоне">
      <VirtualList
        header={
          unconfirmedWrites.length > 0 &&
          unconfirmedWrites.map((write) => (
            <UnconfirmedWriteNotice key={write.idempotencyKey} write={write} />
          ))
        }
        rows={unsentOperations}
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
