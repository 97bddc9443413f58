import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import {
  createEmployeeSchema,
  deviceSessionSchema,
  employeeSchema,
  updateEmployeeSchema,
} from './schemas';

export const employeeEndpoints = {
  createEmployee: {
    method: 'post',
    path: '/employees',
    envelope: 'write',
    body: createEmployeeSchema,
    response: employeeSchema,
  },
  updateEmployee: {
    method: 'patch',
    path: '/employees/:id',
    envelope: 'write',
    body: updateEmployeeSchema,
    response: employeeSchema,
  },
  listDevices: {
    method: 'get',
    path: '/employees/:id/devices',
    envelope: 'data',
    response: z.array(deviceSessionSchema),
  },
  signOutDevice: {
    method: 'delete',
    path: '/employees/:id/devices/:device_id',
    envelope: 'write',
    response: z.null(),
  },
} as const satisfies Endpoints;
