import type { Employee } from '@domkrat/core/employees/schemas';
import { findCurrentAcknowledgement } from '@domkrat/core/knowledge/acknowledgements';
import type { Acknowledgement, Doc } from '@domkrat/core/knowledge/schemas';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useState, type ReactNode } from 'react';
import { useDateTimeFormatter } from '../../../common/useNow';
import {
  Avatar,
  Badge,
  Card,
  Column,
  Icon,
  ListRow,
  ProgressBar,
  QueryContent,
  Row,
  Sheet,
  Text,
} from '../../../ui';
import { useDocReaders } from '../hooks/useDocReaders';

interface ReaderRowProps {
  doc: Doc;
  employee: Employee;
  /** Each employee's acknowledgement of the highest version. */
  acknowledgements: Acknowledgement[];
}

function ReaderRow({ doc, employee, acknowledgements }: ReaderRowProps): ReactNode {
  const formatDateTime = useDateTimeFormatter();
  const isCurrent = findCurrentAcknowledgement(doc, acknowledgements, employee.id) !== undefined;
  const latest = acknowledgements.find(({ employee_id }) => employee_id === employee.id);
  const timePrefix = isCurrent ? '' : 'Прежняя версия: ';

  return (
    <ListRow
      leading={<Avatar name={employee.name} />}
      title={employee.name}
      subtitle={latest && timePrefix + formatDateTime(latest.at)}
      trailing={
        isCurrent ? (
          <Badge tone="success" label="Прочитано" />
        ) : (
          <Badge tone="warning" label="Не прочитано" />
        )
      }
    />
  );
}

/** Shows how many employees have acknowledged the procedure, and opens the list of them. */
export function AcknowledgementsCard({ doc }: { doc: Doc }): ReactNode {
  const { query, readers, pendingEmployees } = useDocReaders(doc);
  const [isListOpen, setIsListOpen] = useState(false);
  const employees = [...pendingEmployees, ...readers];

  return (
    <>
      <Card gap={10} onPress={() => setIsListOpen(true)}>
        <Row>
          <Text fill variant="rowTitle">
            Кто ознакомился
          </Text>
          {query.data && <Text variant="amount">{`${readers.length} из ${employees.length}`}</Text>}
          <Icon icon={CaretRightIcon} size={18} color="secondary" />
        </Row>
        <ProgressBar fraction={readers.length / employees.length} label="Доля ознакомившихся" />
      </Card>
      {isListOpen && (
        <Sheet title="Кто ознакомился" onClose={() => setIsListOpen(false)}>
          <QueryContent query={query}>
            {(acknowledgements) => (
              <Column>
                {employees.map((employee) => (
                  <ReaderRow
                    key={employee.id}
                    doc={doc}
                    employee={employee}
                    acknowledgements={acknowledgements}
                  />
                ))}
              </Column>
            )}
          </QueryContent>
        </Sheet>
      )}
    </>
  );
}
