import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactNode } from 'react';
import {
  Button,
  ScrollContent,
  Section,
  StackScreen,
  StateMessage,
  VirtualList,
} from '../../../ui';
import { JobChangeList } from '../components/JobChangeList';
import { ReassignmentCard } from '../components/ReassignmentCard';
import { useReassignment } from '../hooks/useReassignment';
import { formatUnstaffedCount } from '../model/scheduleLabels';

/** Previews a new mechanic and time for each unstaffed job, and then lists the clients to call. */
export function UnstaffedBookingsScreen(): ReactNode {
  const { rows, unstaffedCount, movableRows, changesToReport, moveRows, isSending } =
    useReassignment();

  const callSection = changesToReport.length > 0 && (
    <Section title="Позвоните клиентам">
      <JobChangeList changes={changesToReport} />
    </Section>
  );
  // The button stays after the move, so that a second tap cannot reach what was behind it.
  const footer = rows.length > 1 && (
    <Button
      label={unstaffedCount > 0 ? `Перенести все: ${movableRows.length}` : 'Все записи перенесены'}
      size="large"
      isLoading={isSending}
      isDisabled={movableRows.length === 0}
      onPress={() => moveRows(movableRows)}
    />
  );

  return (
    <StackScreen
      title="Перенос записей"
      subtitle={unstaffedCount > 0 ? formatUnstaffedCount(unstaffedCount) : undefined}
      footer={footer}
    >
      {unstaffedCount > 0 ? (
        <VirtualList
          rows={rows}
          renderRow={(row) => (
            <ReassignmentCard row={row} isDisabled={isSending} onMove={() => moveRows([row])} />
          )}
          footer={callSection}
          emptyState={null}
        />
      ) : (
        <ScrollContent>
          {callSection}
          <StateMessage
            icon={CheckCircleIcon}
            tone="success"
            title="Переносить нечего"
            hint="У каждой записи есть механик."
          />
        </ScrollContent>
      )}
    </StackScreen>
  );
}
