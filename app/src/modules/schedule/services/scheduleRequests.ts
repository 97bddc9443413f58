import type {
  AbsenceFields,
  ArrivalInput,
  BayChanges,
  Booking,
  BookingChanges,
  CreateBayInput,
  CreateBookingInput,
  WorkingPattern,
} from '@domkrat/core/schedule/schemas';
import type { OnlineWriteRequest } from '../../../sync/onlineWrites';

export function buildCreateBookingRequest(body: CreateBookingInput): OnlineWriteRequest {
  return { method: 'post', path: '/bookings', body, orderId: body.order_id ?? undefined };
}

export function buildUpdateBookingRequest(id: string, changes: BookingChanges): OnlineWriteRequest {
  return { method: 'patch', path: `/bookings/${id}`, body: { changed_fields: changes } };
}

export function buildArrivalRequest(
  { id, order_id }: Booking,
  body: ArrivalInput,
): OnlineWriteRequest {
  return { method: 'post', path: `/bookings/${id}/arrive`, body, orderId: order_id ?? undefined };
}

export function buildCreateBayRequest(body: CreateBayInput): OnlineWriteRequest {
  return { method: 'post', path: '/bays', body };
}

export function buildUpdateBayRequest(id: string, changes: BayChanges): OnlineWriteRequest {
  return { method: 'patch', path: `/bays/${id}`, body: { changed_fields: changes } };
}

export function buildSetWorkingHoursRequest(
  employeeId: string,
  pattern: WorkingPattern,
): OnlineWriteRequest {
  return { method: 'put', path: `/working-hours/${employeeId}`, body: { pattern } };
}

export function buildDeleteWorkingHoursRequest(employeeId: string): OnlineWriteRequest {
  return { method: 'delete', path: `/working-hours/${employeeId}` };
}

export function buildSetAbsenceRequest(id: string, body: AbsenceFields): OnlineWriteRequest {
  return { method: 'put', path: `/absences/${id}`, body };
}

export function buildDeleteAbsenceRequest(id: string): OnlineWriteRequest {
  return { method: 'delete', path: `/absences/${id}` };
}
