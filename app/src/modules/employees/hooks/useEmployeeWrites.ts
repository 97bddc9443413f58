import type { EmployeeFields } from '@domkrat/core/employees/schemas';
import { type OnlineWrite, useOnlineWrite } from '../../../api/useOnlineWrite';
import type { AsyncActionOptions } from '../../../common/useAsyncAction';
import {
  buildSignOutDeviceRequest,
  buildUpdateEmployeeRequest,
} from '../services/employeeRequests';

export function useUpdateEmployeeWrite(
  employeeId: string,
  options?: AsyncActionOptions,
): OnlineWrite<Partial<EmployeeFields>> {
  return useOnlineWrite((changes) => buildUpdateEmployeeRequest(employeeId, changes), options);
}

export function useSignOutDeviceWrite(employeeId: string, deviceId: string): OnlineWrite {
  return useOnlineWrite(() => buildSignOutDeviceRequest(employeeId, deviceId));
}
