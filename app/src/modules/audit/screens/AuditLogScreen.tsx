import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import type { ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { ChipGroup, PagedList, Row, SelectField, StackScreen, StateMessage } from '../../../ui';
import { AuditEntryCard } from '../components/AuditEntryCard';
import { PeriodFilter } from '../components/PeriodFilter';
import { useAuditLog } from '../hooks/useAuditLog';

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
  const auditLog = useAuditLog(routeParams?.employeeId ?? null);
  const { entries, isFiltered, kind, employeeId, period } = auditLog;

  return (
    <StackScreen title="Журнал действий">
      <ChipGroup options={auditLog.kindOptions} value={kind} onChange={auditLog.setKind} />
      <PagedList
        key={kind}
        list={entries}
        header={
          <Row gap={10} align="flex-start">
            <SelectField
              fill
              label="Сотрудник"
              options={auditLog.employeeOptions}
              value={employeeId}
              onChange={auditLog.setEmployeeId}
            />
            <PeriodFilter period={period} onChange={auditLog.setPeriod} />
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
