import type { WriteRequest } from '@domkrat/core/api/buildRequest';
import type { CreateEmployeeInput, EmployeeFields } from '@domkrat/core/employees/schemas';

export function buildCreateEmployeeRequest(body: CreateEmployeeInput): WriteRequest {
  return { method: 'post', path: '/employees', body };
}

export function buildUpdateEmployeeRequest(
  id: string,
  changes: Partial<EmployeeFields>,
): WriteRequest {
  return { method: 'patch', path: `/employees/${id}`, body: { changed_fields: changes } };
}

export function buildSignOutDeviceRequest(employeeId: string, deviceId: string): WriteRequest {
  return { method: 'delete', path: `/employees/${employeeId}/devices/${deviceId}`, body: {} };
}
