import {
  createEmployeeSchema,
  deviceSessionSchema,
  employeeSchema,
  updateEmployeeSchema,
} from '@domkrat/core/employees/schemas';
import { z } from 'zod';
import { defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { createEmployee } from './createEmployee';
import { listDevices, signOutDevice } from './devices';
import { getEmployee } from './queries';
import { updateEmployee } from './updateEmployee';

export const employeeRoutes = [
  defineWriteRoute({
    method: 'post',
    path: '/employees',
    summary: 'Add an employee',
    permission: 'team.manage',
    body: createEmployeeSchema,
    response: employeeSchema,
    write: (context, { body }) => createEmployee(context, body),
    read: getEmployee,
  }),

  defineWriteRoute({
    method: 'patch',
    path: '/employees/:id',
    summary: 'Change, deactivate or reactivate an employee',
    permission: 'team.manage',
    body: updateEmployeeSchema,
    response: employeeSchema,
    write: (context, { params, body }) => updateEmployee(context, params.id, body.changed_fields),
    read: getEmployee,
  }),

  defineReadRoute({
    path: '/employees/:id/devices',
    summary: "List an employee's signed-in devices",
    permission: 'team.manage',
    response: z.array(deviceSessionSchema),
    read: (context, { params }) => listDevices(context, params.id),
  }),

  defineWriteRoute({
    method: 'delete',
    path: '/employees/:id/devices/:device_id',
    summary: 'Sign a device out',
    permission: 'team.manage',
    response: z.null(),
    write: (context, { params }) => signOutDevice(context, params.id, params.device_id),
    read: () => null,
  }),
];
