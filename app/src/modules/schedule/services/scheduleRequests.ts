import {
  buildRequest,
  type ListRequest,
  type ReadRequest,
  type WriteRequest,
} from '@domkrat/core/api/buildRequest';
import type { LocalDate } from '@domkrat/core/common/localTime';
import { onlineBookingEndpoints } from '@domkrat/core/onlineBooking/endpoints';
import type { AnsweredRequest } from '@domkrat/core/onlineBooking/schemas';
import { scheduleEndpoints } from '@domkrat/core/schedule/endpoints';
import { areSlotListsEqual, sortSlots } from '@domkrat/core/schedule/jobs';
import type {
  AbsenceFields,
  ArrivalInput,
  BayChanges,
  Booking,
  BookingChanges,
  BookingFields,
  CreateBayInput,
  CreateBookingInput,
  JobPlan,
  RescheduleInput,
  Slot,
  WorkingHoursInput,
} from '@domkrat/core/schedule/schemas';
import { omit } from 'es-toolkit';
import type { OnlineWriteRequest } from '../../../sync/onlineWrites';
import { pickBookingChanges } from '../model/bookingFormValues';

export function buildListBookingsRequest(
  start_date: LocalDate,
  end_date: LocalDate,
): ReadRequest<Booking[]> {
  return buildRequest(scheduleEndpoints.listBookings, { query: { start_date, end_date } });
}

export function buildListClientBookingsRequest(clientId: string): ListRequest<Booking> {
  return buildRequest(scheduleEndpoints.listClientBookings, {
    params: { id: clientId },
    query: {},
  });
}

export function buildSearchBookingsRequest(
  text: string,
  clientIds: string[],
  vehicleIds: string[],
): ListRequest<Booking> {
  return buildRequest(scheduleEndpoints.searchBookings, {
    query: {
      search_text: text,
      search_client_ids: clientIds.join(',') || undefined,
      search_vehicle_ids: vehicleIds.join(',') || undefined,
    },
  });
}

export function buildRescheduleRequest(body: RescheduleInput): WriteRequest {
  return buildRequest(scheduleEndpoints.rescheduleBookings, { body });
}

export function buildGetBookingRequest(id: string): ReadRequest<Booking> {
  return buildRequest(scheduleEndpoints.getBooking, { params: { id } });
}

function buildCreateBookingRequest(body: CreateBookingInput): OnlineWriteRequest<Booking> {
  return {
    ...buildRequest(scheduleEndpoints.createBooking, { body }),
    orderId: body.order_id ?? undefined,
  };
}

export function buildUpdateBookingRequest(
  id: string,
  changes: BookingChanges,
  plan?: JobPlan,
): WriteRequest<Booking> {
  return buildRequest(scheduleEndpoints.updateBooking, {
    params: { id },
    body: { changed_fields: changes, plan },
  });
}

export function buildArrivalRequest(
  { id, order_id }: Booking,
  body: ArrivalInput,
): OnlineWriteRequest<Booking> {
  return {
    ...buildRequest(scheduleEndpoints.recordArrival, { params: { id }, body }),
    orderId: order_id ?? undefined,
  };
}

export function buildCreateBayRequest(body: CreateBayInput): WriteRequest {
  return buildRequest(scheduleEndpoints.createBay, { body });
}

export function buildUpdateBayRequest(id: string, changes: BayChanges): WriteRequest {
  return buildRequest(scheduleEndpoints.updateBay, {
    params: { id },
    body: { changed_fields: changes },
  });
}

export function buildSetWorkingHoursRequest(
  employeeId: string,
  body: WorkingHoursInput,
): WriteRequest {
  return buildRequest(scheduleEndpoints.setWorkingHours, {
    params: { employee_id: employeeId },
    body,
  });
}

export function buildDeleteWorkingHoursRequest(employeeId: string): WriteRequest {
  return buildRequest(scheduleEndpoints.deleteWorkingHours, {
    params: { employee_id: employeeId },
  });
}

export function buildSetAbsenceRequest(id: string, body: AbsenceFields): WriteRequest {
  return buildRequest(scheduleEndpoints.setAbsence, { params: { id }, body });
}

export function buildDeleteAbsenceRequest(id: string): WriteRequest {
  return buildRequest(scheduleEndpoints.deleteAbsence, { params: { id } });
}

interface BookingSave {
  id: string;
  fields: BookingFields;
  /** Every slot of the job. They replace the slot of `fields`. */
  slots: Slot[];
  /** Empty for a new job. */
  savedParts: Booking[];
}

/** Creates the job, or sends what differs from `savedParts`. */
export function buildSaveBookingRequest({
  id,
  fields,
  slots,
  savedParts,
}: BookingSave): OnlineWriteRequest<Booking> {
  const [firstSlot, ...additional_slots] = slots;
  const [savedBooking] = savedParts;
  if (!savedBooking) {
    return buildCreateBookingRequest({ ...fields, ...firstSlot, additional_slots, id });
  }

  const changes = pickBookingChanges({ ...fields, ...firstSlot }, savedBooking);
  if (slots.length === 1 && savedParts.length === 1) {
    return buildUpdateBookingRequest(savedBooking.id, changes);
  }

  return buildUpdateBookingRequest(
    savedBooking.id,
    omit(changes, ['mechanic_id', 'bay_id', 'start', 'end']),
    areSlotListsEqual(slots, savedParts)
      ? undefined
      : { expected_slots: sortSlots(savedParts), slots },
  );
}

export function buildConfirmationRequest(id: string): WriteRequest<AnsweredRequest> {
  return buildRequest(onlineBookingEndpoints.confirmRequest, { params: { id } });
}

export function buildDeclineRequest(id: string): WriteRequest<AnsweredRequest> {
  return buildRequest(onlineBookingEndpoints.declineRequest, { params: { id } });
}
