import { z } from 'zod';
import { patchShape } from '../api/envelope';
import {
  amountSchema,
  emailSchema,
  idSchema,
  localDateSchema,
  nameSchema,
  percentSchema,
  phoneSchema,
} from '../common/fieldSchemas';
import { PERMISSIONS, ROLES } from './permissions';

export const permissionOverridesSchema = z.partialRecord(z.enum(PERMISSIONS), z.boolean());

export const employeeSchema = z
  .object({
    id: z.string(),
    auth_user_id: z.string(),
    name: z.string(),
    /** A colleague's logins are null unless the caller has `team.manage`. */
    phone: z.string().nullable(),
    email: z.string().nullable(),
    role: z.enum(ROLES),
    permissions: permissionOverridesSchema,
    active: z.boolean(),
    /** Pay terms are omitted unless they are the caller's own or the caller has `payroll.manage`. */
    service_rate_pct: z.number().optional(),
    turnover_rate_pct: z.number().optional(),
    monthly_base_pay: z.number().optional(),
    hired_on: z.string().optional(),
    revision: z.number(),
  })
  .meta({ id: 'Employee' });
export type Employee = z.output<typeof employeeSchema>;

export const employeeFieldsSchema = z.strictObject({
  name: nameSchema,
  phone: phoneSchema.nullable(),
  email: emailSchema.nullable(),
  role: z.enum(ROLES, 'Выберите должность'),
  /** Replaces all of the employee's overrides. */
  permissions: permissionOverridesSchema,
  active: z.boolean(),
  service_rate_pct: percentSchema,
  turnover_rate_pct: percentSchema,
  monthly_base_pay: amountSchema,
  /** The first day of base pay. The default is the day of creation. */
  hired_on: localDateSchema,
});
export type EmployeeFields = z.output<typeof employeeFieldsSchema>;

/** Changing one of these, or reading a colleague's, needs `payroll.manage`. */
export const PAY_TERM_FIELDS = [
  'service_rate_pct',
  'turnover_rate_pct',
  'monthly_base_pay',
  'hired_on',
] as const;

export function hasLogin({ phone, email }: Partial<Pick<Employee, 'phone' | 'email'>>): boolean {
  return Boolean(phone) || Boolean(email);
}

export const MISSING_LOGIN_ISSUE = { path: ['phone'], error: 'Укажите телефон или почту' };

export const createEmployeeSchema = employeeFieldsSchema
  .partial()
  .required({ name: true, role: true })
  .extend({ id: idSchema.optional() })
  .refine(hasLogin, MISSING_LOGIN_ISSUE);
export type CreateEmployeeInput = z.output<typeof createEmployeeSchema>;

export const updateEmployeeSchema = z.object({
  ...patchShape,
  changed_fields: employeeFieldsSchema.partial(),
});

export const deviceSessionSchema = z
  .object({
    id: z.string(),
    device_name: z.string(),
    app_version: z.string(),
    created_at: z.string(),
    /** A phone in use refreshes its tokens every hour. */
    refreshed_at: z.string(),
    /** True for the device that made the request. */
    is_current: z.boolean(),
  })
  .meta({ id: 'DeviceSession' });
export type DeviceSession = z.output<typeof deviceSessionSchema>;
