import type { Service } from '@domkrat/core/catalogue/schemas';
import { listClientPhones } from '@domkrat/core/clients/clientFields';
import { instantSchema, localDateSchema } from '@domkrat/core/common/fieldSchemas';
import {
  addMilliseconds,
  getDayStart,
  MINUTE_MS,
  type LocalDate,
} from '@domkrat/core/common/localTime';
import { formatPhone } from '@domkrat/core/common/phone';
import { listOrderMechanicIds } from '@domkrat/core/orders/listOrderMechanicIds';
import { calculateDurationMinutes, getDurationMinutes } from '@domkrat/core/schedule/bookings';
import type { BookingFields } from '@domkrat/core/schedule/schemas';
import { roundUpToGrid } from '@domkrat/core/schedule/slotSearch';
import { findJobSlots } from '@domkrat/core/schedule/spreadJob';
import type { BookableSchedule } from '@domkrat/core/schedule/workingHours';
import { z } from 'zod';
import { listRows, type Tables } from '../../../sync/tables';
import {
  convertSlotToValues,
  DEFAULT_DURATION_MINUTES,
  type BookingFormValues,
  type SlotValues,
} from './bookingFormValues';
import { calculateUnscheduledMinutes } from './bookingSelectors';
import { assignFreeBay } from './formSlots';

/** Every value is a string, since it can come from a link. */
export interface BookingFormParams {
  bookingId?: string;
  orderId?: string;
  clientId?: string;
  vehicleId?: string;
  /** Separated by commas. */
  serviceIds?: string;
  /** The caller's number in E.164. */
  phone?: string;
  mechanicId?: string;
  /** Empty for no bay. Without it, the form chooses a free one. */
  bayId?: string;
  start?: string;
  end?: string;
  /** Without `start`, the form opens on the first free slot from this date or from now. */
  date?: LocalDate;
}

const timeParamsSchema = z
  .object({ start: instantSchema, end: instantSchema, date: localDateSchema })
  .partial()
  .catch({});

function listRequestedServices({ serviceIds = '' }: BookingFormParams, tables: Tables): Service[] {
  return serviceIds
    .split(',')
    .flatMap((id) => tables.services.get(id) ?? [])
    .filter((service) => !service.archived);
}

/** Finds the client by the caller's phone, and selects a client's only vehicle. */
function getInitialSubject(
  params: BookingFormParams,
  tables: Tables,
): Pick<BookingFields, 'order_id' | 'client_id' | 'vehicle_id'> {
  const order = tables.work_orders.get(params.orderId ?? '');
  if (order) {
    return { order_id: order.id, client_id: order.client_id, vehicle_id: order.vehicle_id };
  }

  const vehicle = tables.vehicles.get(params.vehicleId ?? '');
  if (vehicle) {
    return { order_id: null, client_id: vehicle.client_id, vehicle_id: vehicle.id };
  }

  const client =
    tables.clients.get(params.clientId ?? '') ??
    listRows(tables.clients).find(
      (row) => !row.archived && listClientPhones(row).includes(params.phone ?? ''),
    );
  const [firstVehicle, secondVehicle] = listRows(tables.vehicles).filter(
    ({ client_id, archived }) => client_id === client?.id && !archived,
  );

  return {
    order_id: null,
    client_id: client?.id ?? null,
    vehicle_id: firstVehicle && !secondVehicle ? firstVehicle.id : null,
  };
}

/** Keeps a requested `start` even when it is occupied; the form then shows the conflict. */
function getInitialSlotValues(
  params: BookingFormParams,
  schedule: BookableSchedule,
  tables: Tables,
  now: number,
): SlotValues {
  const { start, end, date } = timeParamsSchema.parse(params);
  const order = tables.work_orders.get(params.orderId ?? '');
  const labourMinutes = order
    ? calculateUnscheduledMinutes(order, tables.services, listRows(tables.bookings))
    : calculateDurationMinutes(
        listRequestedServices(params, tables).map((service) => service.labour_hours),
      );
  const durationMinutes =
    start && end ? getDurationMinutes({ start, end }) : labourMinutes || DEFAULT_DURATION_MINUTES;

  const preferredIds = schedule.mechanicIds.filter((id) =>
    params.mechanicId
      ? id === params.mechanicId
      : order && listOrderMechanicIds(order).includes(id),
  );
  const mechanicIds = preferredIds.length > 0 ? preferredIds : schedule.mechanicIds;

  const dayStart = date ? getDayStart(date, schedule.timeZone).getTime() : now;
  const earliestStart = start ? Date.parse(start) : roundUpToGrid(Math.max(now, dayStart));
  const bayIds = params.bayId ? [params.bayId] : schedule.bayIds;
  const freeSlot = findJobSlots(schedule, mechanicIds, {
    durationMinutes,
    earliestStart,
    bayIds,
  })?.[0];

  const requestedSlot = {
    mechanic_id: mechanicIds[0] ?? '',
    bay_id: params.bayId || null,
    start: new Date(earliestStart).toISOString(),
    end: addMilliseconds(earliestStart, durationMinutes * MINUTE_MS),
  };
  const slot =
    freeSlot && (!start || freeSlot.start === start) && params.bayId !== ''
      ? freeSlot
      : requestedSlot;

  return { ...convertSlotToValues(slot, schedule.timeZone), duration_minutes: durationMinutes };
}

export function getNewBookingValues(
  params: BookingFormParams,
  schedule: BookableSchedule,
  tables: Tables,
  now: number,
): BookingFormValues {
  const subject = getInitialSubject(params, tables);
  const slotValues = getInitialSlotValues(params, schedule, tables, now);
  // A tap on the grid asks for at most the default duration, so a longer one was chosen in the search.
  const isDurationChosen = !!params.end && slotValues.duration_minutes > DEFAULT_DURATION_MINUTES;

  return assignFreeBay(schedule, {
    ...subject,
    ...slotValues,
    contact_name: '',
    contact_phone: params.phone && !subject.client_id ? formatPhone(params.phone) : '',
    vehicle_name: '',
    service_ids: listRequestedServices(params, tables).map((service) => service.id),
    notes: '',
    chosen_minutes: isDurationChosen ? slotValues.duration_minutes : 0,
    is_time_chosen: !!params.start,
    is_bay_chosen: params.bayId !== undefined,
    is_spread: null,
  });
}
