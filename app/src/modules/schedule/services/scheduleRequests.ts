import {
  buildRequest,
  type ListRequest,
  type ReadRequest,
  type WriteRequest,
} from '@domkrat/core/api/buildRequest';
import type { LocalDate } from '@domkrat/core/common/localTime';
import { scheduleEndpoints } from '@domkrat/core/schedule/endpoints';
import type {
  AbsenceFields,
  ArrivalInput,
  BayChanges,
  Booking,
  BookingChanges,
  BookingFields,
  CreateBayInput,
  CreateBookingInput,
  WorkingPattern,
} from '@domkrat/core/schedule/schemas';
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
): WriteRequest<Booking> {
  return buildRequest(scheduleEndpoints.updateBooking, {
    params: { id },
    body: { changed_fields: changes },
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
  pattern: WorkingPattern,
): WriteRequest {
  return buildRequest(scheduleEndpoints.setWorkingHours, {
    params: { employee_id: employeeId },
    body: { pattern },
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
  savedBooking: Booking | undefined;
}

/** Creates the booking, or sends the fields that differ from `savedBooking`. */
export function buildSaveBookingRequest({
  id,
  fields,
  savedBooking,
}: BookingSave): OnlineWriteRequest<Booking> {
  return savedBooking
    ? buildUpdateBookingRequest(id, pickBookingChanges(fields, savedBooking))
    : buildCreateBookingRequest({ ...fields, id });
}
