import { buildRequest, type ReadRequest, type WriteRequest } from '@domkrat/core/api/buildRequest';
import { employeeEndpoints } from '@domkrat/core/employees/endpoints';
import type {
  CreateEmployeeInput,
  DeviceSession,
  EmployeeFields,
} from '@domkrat/core/employees/schemas';

export function buildCreateEmployeeRequest(body: CreateEmployeeInput): WriteRequest {
  return buildRequest(employeeEndpoints.createEmployee, { body });
}

export function buildUpdateEmployeeRequest(
  id: string,
  changes: Partial<EmployeeFields>,
): WriteRequest {
  return buildRequest(employeeEndpoints.updateEmployee, {
    params: { id },
    body: { changed_fields: changes },
  });
}

export function buildListDevicesRequest(employeeId: string): ReadRequest<DeviceSession[]> {
  return buildRequest(employeeEndpoints.listDevices, { params: { id: employeeId } });
}

export function buildSignOutDeviceRequest(employeeId: string, deviceId: string): WriteRequest {
  return buildRequest(employeeEndpoints.signOutDevice, {
    params: { id: employeeId, device_id: deviceId },
  });
}
