import { listVisibleAuditKinds, type AuditKind } from '@domkrat/core/audit/auditKinds';
import type { AuditLogEntry } from '@domkrat/core/audit/schemas';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { useState, type ReactNode } from 'react';
import { useServerList } from '../../../api/legacy/useServerQuery';
import { sortByName } from '../../../common/sortByName';
import { useRouteParams } from '../../../navigation/routeParams';
import { usePermissions, useRows } from '../../../sync/useCache';
import { ChipGroup, PagedList, Row, SelectField, StackScreen, StateMessage } from '../../../ui';
import { AuditEntryCard } from '../components/AuditEntryCard';
import { PeriodFilter, UNBOUNDED_PERIOD } from '../components/PeriodFilter';
import { AUDIT_KIND_APPEARANCE } from '../model/auditKindAppearance';

const UNFILTERED_OPTION = { value: null, label: 'Все' };

const EMPTY_LOG_TEXT = {
  title: 'Журнал пока пуст',
  hint: 'Здесь появятся скидки, удалённые позиции, возвраты, списания и изменения прав.',
};
const NO_MATCH_TEXT = {
  title: 'Таких действий не было',
  hint: 'Выберите другой вид действий, сотрудника или период.',
};

export function AuditLogScreen(): ReactNode {
  const routeParams = useRouteParams('AuditLog');
  const [kind, setKind] = useState<AuditKind | null>(null);
  const [employeeId, setEmployeeId] = useState(routeParams?.employeeId ?? null);
  const [period, setPeriod] = useState(UNBOUNDED_PERIOD);
  const entries = useServerList<AuditLogEntry>('/audit-log', {
    kind: kind ?? undefined,
    employee_id: employeeId ?? undefined,
    start_date: period.startDate,
    end_date: period.endDate,
  });

  const isFiltered = kind !== null || employeeId !== null || period !== UNBOUNDED_PERIOD;
  const kindOptions = listVisibleAuditKinds(usePermissions()).map((value) => ({
    value,
    label: AUDIT_KIND_APPEARANCE[value].label,
  }));
  const employeeOptions = sortByName(useRows('employees')).map(({ id, name }) => ({
    value: id,
    label: name,
  }));

  return (
    <StackScreen title="Журнал действий">
      <ChipGroup options={[UNFILTERED_OPTION, ...kindOptions]} value={kind} onChange={setKind} />
      <PagedList
        key={kind}
        list={entries}
        header={
          <Row gap={10} align="flex-start">
            <SelectField
              fill
              label="Сотрудник"
              options={[UNFILTERED_OPTION, ...employeeOptions]}
              value={employeeId}
              onChange={setEmployeeId}
            />
            <PeriodFilter period={period} onChange={setPeriod} />
          </Row>
        }
        renderRow={(entry) => <AuditEntryCard entry={entry} />}
        emptyState={
          <StateMessage
            icon={ClockCounterClockwiseIcon}
            {...(isFiltered ? NO_MATCH_TEXT : EMPTY_LOG_TEXT)}
          />
        }
      />
    </StackScreen>
  );
}
