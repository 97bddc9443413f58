// The wording and the order that the app, the client's page and the PDF share.
import { compact, uniq } from 'es-toolkit';
import { formatNumber } from '../common/numberFormat';
import { isUnchecked } from './checks';
import type { CheckStatus, InspectionCheck } from './schemas';

type CheckWithStatus = Pick<InspectionCheck, 'status'>;

export const CHECK_STATUS_LABELS: Record<CheckStatus, string> = {
  unchecked: 'Не проверено',
  passed: 'В норме',
  warning: 'Внимание',
  critical: 'Срочно',
};

const SUMMARY_STATUSES: CheckStatus[] = ['passed', 'warning', 'critical', 'unchecked'];

export interface StatusCount {
  status: CheckStatus;
  checkCount: number;
  /** `В норме: 11`. */
  label: string;
}

/** Omits a status that no check has. */
export function countStatuses(checks: readonly CheckWithStatus[]): StatusCount[] {
  return SUMMARY_STATUSES.map((status) => {
    const checkCount = checks.filter((check) => check.status === status).length;
    return { status, checkCount, label: `${CHECK_STATUS_LABELS[status]}: ${checkCount}` };
  }).filter(({ checkCount }) => checkCount > 0);
}

/** Formats as `проверено 14 из 24`. */
export function formatProgress(checks: readonly CheckWithStatus[]): string {
  return `проверено ${checks.length - checks.filter(isUnchecked).length} из ${checks.length}`;
}

/** Returns the critical findings first. */
export function listFindings<Check extends CheckWithStatus>(checks: readonly Check[]): Check[] {
  return [
    ...checks.filter(({ status }) => status === 'critical'),
    ...checks.filter(({ status }) => status === 'warning'),
  ];
}

export function groupBySection(
  checks: readonly InspectionCheck[],
): { name: string; checks: InspectionCheck[] }[] {
  return uniq(checks.map((check) => check.section_name)).map((name) => ({
    name,
    checks: checks.filter((check) => check.section_name === name),
  }));
}

/** Formats as `24,1 мм`. */
export function formatMeasurement({
  measurement,
  measurement_unit,
}: Pick<InspectionCheck, 'measurement' | 'measurement_unit'>): string | null {
  return measurement === null
    ? null
    : compact([formatNumber(measurement), measurement_unit]).join('\u00A0');
}

/** The comment of the finding's recommendation: `Колодки передние: 2 мм. Скрипят`. */
export function describeFinding(check: InspectionCheck): string {
  const details = compact([formatMeasurement(check), check.comment]).join('. ');
  return `${check.name}: ${details || 'замечание при осмотре'}`;
}
