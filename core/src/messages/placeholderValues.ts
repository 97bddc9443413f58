import { compact } from 'es-toolkit';
import type { Client, Vehicle } from '../clients/schemas';
import { formatDate } from '../common/dateFormat';
import type { LocalDate } from '../common/localTime';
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
function formatVehicleValue({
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

/** `amount` is the overdue amount or, with nothing overdue, the rest of the next instalment. */
export function buildInstalmentValues(schedule: Schedule, today: LocalDate): PlaceholderValues {
  const nextInstalment = findNextInstalment(schedule);
  if (!nextInstalment) {
    return {};
  }

  return {
    amount: formatMoney(calculateOverdueAmount(schedule, today) || nextInstalment.unpaidAmount),
    date: formatDate(nextInstalment.due_date, today),
  };
}
