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
import { useMechanicOutputsQuery } from '../../hooks/useReportQueries';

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
      </Column>
    </Row>
  );
}

export function MechanicsSection({ range }: { range: DateRange }): ReactNode {
  const query = useMechanicOutputsQuery(range);

  return (
    <Section title="Выработка механиков">
      <QueryContent query={query}>
        {(outputs) => (
          <Card gap={16}>
            {outputs.map((output) => (
              <MechanicRow key={output.employee_id} output={output} />
            ))}
            {outputs.some(({ working_minutes }) => working_minutes > 0) && (
              <Text variant="detail" color="secondary">
                Загрузка — по нынешнему графику работы
              </Text>
            )}
            {outputs.length === 0 && <Text color="secondary">В команде пока нет механиков</Text>}
          </Card>
        )}
      </QueryContent>
    </Section>
  );
}
