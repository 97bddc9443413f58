import type { CashShift, ShiftPayment } from '@domkrat/core/shifts/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerList, useServerQuery, type ServerList } from '../../../api/useServerQuery';
import {
  buildGetShiftRequest,
  buildListShiftPaymentsRequest,
  buildListShiftsRequest,
} from '../services/shiftRequests';

export function useShiftList(): ServerList<CashShift> {
  return useServerList(buildListShiftsRequest());
}

export function useShiftQuery(shiftId: string): UseQueryResult<CashShift> {
  return useServerQuery(buildGetShiftRequest(shiftId));
}

export function useShiftPayments(shiftId: string): ServerList<ShiftPayment> {
  return useServerList(buildListShiftPaymentsRequest(shiftId));
}
