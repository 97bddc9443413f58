import { listVisibleAuditKinds, type AuditKind } from '@domkrat/core/audit/auditKinds';
import type { AuditLogEntry } from '@domkrat/core/audit/schemas';
import { useState } from 'react';
import { type ServerList, useServerList } from '../../../api/useServerQuery';
import { sortByName } from '../../../common/sortByName';
import { usePermissions, useRows } from '../../../sync/useCache';
import type { Option } from '../../../ui';
import { AUDIT_KIND_APPEARANCE } from '../model/auditKindAppearance';
import { UNBOUNDED_PERIOD, type AuditPeriod } from '../model/auditPeriod';
import { buildListAuditLogRequest } from '../services/auditRequests';

const UNFILTERED_OPTION = { value: null, label: 'Все' };

interface AuditLog {
  entries: ServerList<AuditLogEntry>;
  isFiltered: boolean;
  kind: AuditKind | null;
  kindOptions: Option<AuditKind | null>[];
  setKind: (kind: AuditKind | null) => void;
  employeeId: string | null;
  employeeOptions: Option<string | null>[];
  setEmployeeId: (employeeId: string | null) => void;
  period: AuditPeriod;
  setPeriod: (period: AuditPeriod) => void;
}

export function useAuditLog(initialEmployeeId: string | null): AuditLog {
  const [kind, setKind] = useState<AuditKind | null>(null);
  const [employeeId, setEmployeeId] = useState(initialEmployeeId);
  const [period, setPeriod] = useState(UNBOUNDED_PERIOD);
  const entries = useServerList(
    buildListAuditLogRequest({
      kind: kind ?? undefined,
      employee_id: employeeId ?? undefined,
      start_date: period.startDate,
      end_date: period.endDate,
    }),
  );

  const kindOptions = listVisibleAuditKinds(usePermissions()).map((value) => ({
    value,
    label: AUDIT_KIND_APPEARANCE[value].label,
  }));
  const employeeOptions = sortByName(useRows('employees')).map(({ id, name }) => ({
    value: id,
    label: name,
  }));

  return {
    entries,
    isFiltered: kind !== null || employeeId !== null || period !== UNBOUNDED_PERIOD,
    kind,
    kindOptions: [UNFILTERED_OPTION, ...kindOptions],
    setKind,
    employeeId,
    employeeOptions: [UNFILTERED_OPTION, ...employeeOptions],
    setEmployeeId,
    period,
    setPeriod,
  };
}
