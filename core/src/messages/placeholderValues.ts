import { compact, sortBy, sumBy } from 'es-toolkit';
import type { Client, Vehicle } from '../clients/schemas';
import { formatDate, formatDayAndMonth, formatTime } from '../common/dateFormat';
import { getLocalDate, type LocalDate } from '../common/localTime';
import { formatMoney } from '../common/numberFormat';
import { formatPhone } from '../common/phone';
import { calculateAmountDue, type OrderBalance } from '../orders/totals';
import type { Organisation } from '../organisations/schemas';
import {
  calculateOverdueAmount,
  findNextInstalment,
  type Schedule,
} from '../payments/instalments/schedule';
import type { PlaceholderValues } from './templates';

interface MessageSubject {
  organisation: Pick<Organisation, 'name' | 'phone' | 'address'>;
  client: Pick<Client, 'name'>;
  order?: OrderBalance & { number: number | null };
  vehicle?: Pick<Vehicle, 'make' | 'model' | 'plate'> | null;
}

/** WhatsApp rejects an empty parameter, so a job without a vehicle is named by its number. */
export function formatVehicleValue({
  order,
  vehicle,
}: Pick<MessageSubject, 'order' | 'vehicle'>): string | undefined {
  if (vehicle) {
    return compact([vehicle.make, vehicle.model, vehicle.plate]).join(' ');
  }
  return order?.number ? `(заказ № ${order.number})` : undefined;
}

export function formatAmountDue(order: OrderBalance): string {
  return formatMoney(Math.max(0, calculateAmountDue(order)));
}

/** `amount` is the order's amount due. */
export function buildPlaceholderValues({
  organisation,
  client,
  order,
  vehicle,
}: MessageSubject): PlaceholderValues {
  return {
    client: client.name,
    shop: organisation.name,
    shop_phone: organisation.phone ? formatPhone(organisation.phone) : undefined,
    shop_address: organisation.address,
    vehicle: formatVehicleValue({ order, vehicle }),
    order_number: order?.number?.toString(),
    amount: order && formatAmountDue(order),
  };
}

export function buildVisitValues(start: string, timeZone: string): { date: string; time: string } {
  return {
    date: formatDayAndMonth(getLocalDate(start, timeZone)),
    time: formatTime(start, timeZone),
  };
}

/** Returns the overdue amount or, with nothing overdue, the rest of the next instalment. */
function calculateRemindedAmount(schedule: Schedule, today: LocalDate): number {
  return (
    calculateOverdueAmount(schedule, today) || (findNextInstalment(schedule)?.unpaidAmount ?? 0)
  );
}

const MAX_LISTED_ORDER_COUNT = 10;

/** One reminder covers several plans: the overdue ones or, with nothing overdue, all of them. */
export function buildDebtReminderValues(
  debts: readonly { number: number | null; plan: Schedule }[],
  today: LocalDate,
): PlaceholderValues {
  const overdueDebts = debts.filter(({ plan }) => calculateOverdueAmount(plan, today) > 0);
  const listedDebts = sortBy(overdueDebts.length > 0 ? overdueDebts : debts, ['number']);
  const [firstDueDate = today] = compact(
    listedDebts.map(({ plan }) => findNextInstalment(plan)?.due_date),
  ).sort();
  const numbersText = listedDebts
    .slice(0, MAX_LISTED_ORDER_COUNT)
    .map(({ number }) => number)
    .join(', ');

  return {
    amount: formatMoney(sumBy(listedDebts, ({ plan }) => calculateRemindedAmount(plan, today))),
    date: formatDate(firstDueDate, today),
    order_number:
      listedDebts.length > MAX_LISTED_ORDER_COUNT ? `${numbersText} и др.` : numbersText,
  };
}
