import type { Details } from '@domkrat/core/api/envelope';
import { formatMonth } from '@domkrat/core/common/dateFormat';
import { PAY_ENTRY_TYPE_LABELS } from '@domkrat/core/payroll/schemas';
import type { ActionDescriptions } from '../../../common/actionDescriptions';
import { getLabel } from '../../../common/detailValues';

function describePayEntry({ name, type, period }: Details): string[] {
  const month = formatMonth(String(period)).toLowerCase();
  return [String(name), `${getLabel(PAY_ENTRY_TYPE_LABELS, type)} за ${month}`];
}

export const payrollActionDescriptions: ActionDescriptions = {
  'pay_entry.created': ['Запись по зарплате', describePayEntry],
  'pay_entry.confirmed': ['Выплата подтверждена', describePayEntry],
  'pay_entry.reversed': ['Отменена запись по зарплате', describePayEntry],
};
