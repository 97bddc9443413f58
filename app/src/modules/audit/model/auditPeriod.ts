import { addDays, type LocalDate } from '@domkrat/core/common/localTime';

export interface AuditPeriod {
  label: string;
  startDate?: LocalDate;
  endDate?: LocalDate;
}

export const UNBOUNDED_PERIOD: AuditPeriod = { label: 'Всё время' };

export function listPresetPeriods(today: LocalDate): AuditPeriod[] {
  const yesterday = addDays(today, -1);

  return [
    UNBOUNDED_PERIOD,
    { label: 'Сегодня', startDate: today, endDate: today },
    { label: 'Вчера', startDate: yesterday, endDate: yesterday },
    { label: '7 дней', startDate: addDays(today, -6), endDate: today },
    { label: '30 дней', startDate: addDays(today, -29), endDate: today },
  ];
}
