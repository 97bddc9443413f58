import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatCount, formatMoney } from '@domkrat/core/common/numberFormat';
import type { MechanicOutput } from '@domkrat/core/finance/analyticsSchemas';
import type { DateRange } from '@domkrat/core/finance/dateRanges';
import { getWorkloadPercent } from '@domkrat/core/schedule/workload';
import type { ReactNode } from 'react';
import {
  Avatar,
  Card,
  Column,
  ProgressBar,
  QueryContent,
  Row,
  Section,
  Text,
} from '../../../../ui';
import { UnassignedLinesNotice } from '../../../payroll/components/UnassignedLinesNotice';
import { useMechanicOutputsQuery } from '../../hooks/useReportQueries';

/** Formats as `2 переделки по гарантии · 1 по вине механика`. */
function describeRework({ rework_count, fault_rework_count }: MechanicOutput): string {
  return joinDetails([
    `${formatCount(rework_count, ['переделка', 'переделки', 'переделок'])} по гарантии`,
    fault_rework_count > 0 && `${fault_rework_count}\u00A0по вине механика`,
  ]);
}

function MechanicRow({ output }: { output: MechanicOutput }): ReactNode {
  const { name, service_sales, service_count, booked_minutes, working_minutes } = output;
  const hasWorkingTime = working_minutes > 0;
  const percent = getWorkloadPercent({
    bookedMinutes: booked_minutes,
    workingMinutes: working_minutes,
  });

  return (
    <Row gap={12}>
      <Avatar name={name} />
      <Column fill gap={4}>
        <Row align="flex-start">
          <Text fill variant="rowTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="amount">{formatMoney(service_sales)}</Text>
        </Row>
        {hasWorkingTime && <ProgressBar fraction={percent / 100} label={`Загрузка: ${name}`} />}
        <Text variant="detail" color="secondary">
          {joinDetails([
            hasWorkingTime ? `Загрузка ${percent}%` : null,
            formatCount(service_count, ['работа', 'работы', 'работ']),
          ])}
        </Text>
        {output.rework_count > 0 && (
          <Text variant="detail" color="warning">
            {describeRework(output)}
          </Text>
        )}
      </Column>
    </Row>
  );
}

export function MechanicsSection({ range }: { range: DateRange }): ReactNode {
  const query = useMechanicOutputsQuery(range);

  return (
    <Section title="Выработка механиков">
      <UnassignedLinesNotice range={range} title="Выработка учтена не вся" />
      <QueryContent query={query}>
        {(outputs) => (
          <Card gap={16}>
            {outputs.map((output) => (
              <MechanicRow key={output.employee_id} output={output} />
            ))}
            {outputs.length === 0 && <Text color="secondary">В команде пока нет механиков</Text>}
          </Card>
        )}
      </QueryContent>
    </Section>
  );
}
