import { CloudCheckIcon } from 'phosphor-react-native/src/icons/CloudCheck';
import type { ReactElement, ReactNode } from 'react';
import { Badge, Card, Row, StackScreen, StateMessage, VirtualList } from '../../../ui';
import { UnconfirmedWriteNotice } from '../../../ui/UnconfirmedWriteNotice';
import { ConflictCard } from '../components/ConflictCard';
import { OperationSummary, RejectedOperationCard } from '../components/RejectedOperationCard';
import { UnsentPhotoCard } from '../components/UnsentPhotoCard';
import { useOutboxEntries, useRepairCleanup, type OutboxEntry } from '../hooks/useOutbox';

function renderEntry(entry: OutboxEntry): ReactElement {
  if ('write' in entry) return <UnconfirmedWriteNotice key={entry.id} write={entry.write} />;
  if ('conflict' in entry) return <ConflictCard conflict={entry.conflict} />;
  if ('photo' in entry) return <UnsentPhotoCard photo={entry.photo} />;

  const { operation, dependants } = entry;
  return operation.status === 'rejected' ? (
    <RejectedOperationCard operation={operation} dependants={dependants} />
  ) : (
    <Card>
      <OperationSummary operation={operation} />
      <Row>
        <Badge label="Отправится, когда появится связь" />
      </Row>
    </Card>
  );
}

export function OutboxScreen(): ReactNode {
  const entries = useOutboxEntries();
  useRepairCleanup();

  return (
    <StackScreen title="Не отправлено" subtitle="Правки хранятся на этом телефоне">
      <VirtualList
        rows={entries}
        renderRow={renderEntry}
        emptyState={
          <StateMessage
            icon={CloudCheckIcon}
            tone="success"
            title="Всё отправлено"
            hint="Все ваши правки и фото уже на сервере."
          />
        }
      />
    </StackScreen>
  );
}
