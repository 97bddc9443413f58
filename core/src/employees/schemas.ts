import { z } from 'zod';
import { PERMISSIONS, ROLES } from './permissions';

export const permissionOverridesSchema = z.partialRecord(z.enum(PERMISSIONS), z.boolean());

export const employeeSchema = z
  .object({
    id: z.string(),
    auth_user_id: z.string(),
    name: z.string(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    role: z.enum(ROLES),
    permissions: permissionOverridesSchema,
    active: z.boolean(),
    /** Pay terms are omitted unless they are the caller's own or the caller has `payroll.manage`. */
    service_rate_pct: z.number().optional(),
    monthly_base_pay: z.number().optional(),
    revision: z.number(),
  })
  .meta({ id: 'Employee' });
export type Employee = z.output<typeof employeeSchema>;
