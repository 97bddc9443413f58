import { formatDate } from '@domkrat/core/common/dateFormat';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { countDaysBetween, type LocalDate } from '@domkrat/core/common/localTime';
import { REMINDER_LEAD_DAYS, type DueService } from '@domkrat/core/dueServices/schemas';
import type { Tone } from '../../../theme';
import { formatMileage } from '../../clients/model/clientLabels';

export type DueReason = 'interval' | 'declined';

export function formatDueDate(dueDate: LocalDate, today: LocalDate): string {
  return `${dueDate < today ? 'Срок вышел' : 'До'} ${formatDate(dueDate, today)}`;
}

function getDueTone(dueDate: LocalDate, today: LocalDate): Tone {
  if (dueDate < today) {
    return 'error';
  }
  return countDaysBetween(today, dueDate) <= REMINDER_LEAD_DAYS ? 'warning' : 'brand';
}

/** `due_date` is forecast from orders, so a `vehicleMileage` typed on the card can be ahead of it. */
export function describeDueService(
  { due_date, due_mileage }: Pick<DueService, 'due_date' | 'due_mileage'>,
  vehicleMileage: number | null,
  today: LocalDate,
): { text: string; tone: Tone } {
  if (due_mileage !== null && vehicleMileage !== null && vehicleMileage > due_mileage) {
    return { text: `Срок вышел при ${formatMileage(due_mileage)}`, tone: 'error' };
  }

  const mileageText = due_mileage !== null && formatMileage(due_mileage);
  return {
    text: joinDetails([formatDueDate(due_date, today), mileageText]),
    tone: getDueTone(due_date, today),
  };
}
