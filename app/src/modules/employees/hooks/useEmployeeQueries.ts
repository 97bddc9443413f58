import type { DeviceSession } from '@domkrat/core/employees/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerQuery } from '../../../api/useServerQuery';
import { buildListDevicesRequest } from '../services/employeeRequests';

export function useDevicesQuery(employeeId: string): UseQueryResult<DeviceSession[]> {
  return useServerQuery(buildListDevicesRequest(employeeId));
}
