import { formatDate } from '@domkrat/core/common/dateFormat';
import type { LocalDate } from '@domkrat/core/common/localTime';

export type DueReason = 'interval' | 'declined';

export function formatDueDate(dueDate: LocalDate, today: LocalDate): string {
  return `${dueDate < today ? 'Срок вышел' : 'До'} ${formatDate(dueDate, today)}`;
}
