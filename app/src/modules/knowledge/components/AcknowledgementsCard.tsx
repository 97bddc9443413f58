import type { Employee } from '@domkrat/core/employees/schemas';
import { findCurrentAcknowledgement } from '@domkrat/core/knowledge/acknowledgements';
import type { Acknowledgement, Doc } from '@domkrat/core/knowledge/schemas';
import { partition } from 'es-toolkit';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useState, type ReactNode } from 'react';
import { useServerQuery } from '../../../api/legacy/useServerQuery';
import { sortByName } from '../../../common/sortByName';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useRows } from '../../../sync/useCache';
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
  const query = useServerQuery<Acknowledgement[]>(`/docs/${doc.id}/acknowledgements`);
  const [isListOpen, setIsListOpen] = useState(false);
  const employees = sortByName(useRows('employees')).filter((employee) => employee.active);
  const [readers, pendingEmployees] = partition(
    employees,
    ({ id }) => findCurrentAcknowledgement(doc, query.data ?? [], id) !== undefined,
  );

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
                {[...pendingEmployees, ...readers].map((employee) => (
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
