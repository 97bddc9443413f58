import { employeeEndpoints } from '@domkrat/core/employees/endpoints';
import { defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { createEmployee } from './createEmployee';
import { listDevices, signOutDevice } from './devices';
import { getEmployee } from './queries';
import { updateEmployee } from './updateEmployee';

export const employeeRoutes = [
  defineWriteRoute({
    ...employeeEndpoints.createEmployee,
    summary: 'Add an employee',
    permission: 'team.manage',
    write: (context, { body }) => createEmployee(context, body),
    read: getEmployee,
  }),

  defineWriteRoute({
    ...employeeEndpoints.updateEmployee,
    summary: 'Change, deactivate or reactivate an employee',
    permission: 'team.manage',
    write: (context, { params, body }) => updateEmployee(context, params.id, body.changed_fields),
    read: getEmployee,
  }),

  defineReadRoute({
    ...employeeEndpoints.listDevices,
    summary: "List an employee's signed-in devices",
    permission: 'team.manage',
    read: (context, { params }) => listDevices(context, params.id),
  }),

  defineWriteRoute({
    ...employeeEndpoints.signOutDevice,
    summary: 'Sign a device out',
    permission: 'team.manage',
    write: (context, { params }) => signOutDevice(context, params.id, params.device_id),
    read: () => null,
  }),
];
