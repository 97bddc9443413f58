import { emailSchema, phoneSchema } from '@domkrat/core/common/fieldSchemas';
import type { LocalDate } from '@domkrat/core/common/localTime';
import { formatPhone } from '@domkrat/core/common/phone';
import { canManageEmployee } from '@domkrat/core/employees/permissionGrants';
import { ROLE_LABELS, ROLES, type Role } from '@domkrat/core/employees/permissions';
import {
  employeeFieldsSchema,
  hasLogin,
  MISSING_LOGIN_ISSUE,
  type Employee,
} from '@domkrat/core/employees/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from '../../../api/ApiError';
import { getErrorMessage } from '../../../api/getErrorMessage';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { allowBlank, pickChangedFields } from '../../../common/formValues';
import type { SubmittableForm } from '../../../common/submittableForm';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useToday } from '../../../common/useNow';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { showErrorToast } from '../../../stores/toastStore';
import { useCurrentEmployee, useHasPermission } from '../../../sync/useCache';
import type { Option } from '../../../ui';
import { buildCreateEmployeeRequest } from '../services/employeeRequests';
import { useUpdateEmployeeWrite } from './useEmployeeWrites';

const formSchema = employeeFieldsSchema
  .omit({ active: true })
  .extend({
    phone: allowBlank(phoneSchema),
    email: allowBlank(emailSchema),
    service_rate_pct: employeeFieldsSchema.shape.service_rate_pct.nullable(),
    turnover_rate_pct: employeeFieldsSchema.shape.turnover_rate_pct.nullable(),
    monthly_base_pay: employeeFieldsSchema.shape.monthly_base_pay.nullable(),
  })
  .refine(hasLogin, MISSING_LOGIN_ISSUE);
type FormInput = z.input<typeof formSchema>;
type FormOutput = z.output<typeof formSchema>;

export interface EmployeeForm extends SubmittableForm<FormInput, FormOutput> {
  roleOptions: Option<Role>[];
  canEditLogin: boolean;
  canEditPay: boolean;
}

function getDefaultValues(employee: Employee | undefined, today: LocalDate): FormInput {
  return {
    name: employee?.name ?? '',
    phone: employee?.phone ? formatPhone(employee.phone) : '',
    email: employee?.email ?? '',
    role: employee?.role ?? 'mechanic',
    permissions: employee?.permissions ?? {},
    service_rate_pct: employee?.service_rate_pct ?? null,
    turnover_rate_pct: employee?.turnover_rate_pct ?? null,
    monthly_base_pay: employee?.monthly_base_pay ?? null,
    hired_on: employee?.hired_on ?? today,
  };
}

function confirmLoginChange({ name }: Employee): Promise<boolean> {
  return requestConfirmation({
    title: 'Изменить данные для входа?',
    message: `${name} выйдет из приложения на всех устройствах и войдёт заново по новому коду.`,
    confirmLabel: 'Изменить',
  });
}

export function useEmployeeForm(cachedEmployee: Employee | undefined): EmployeeForm {
  // The form keeps the row that it opened with, so a background sync changes nothing in it. That
  // row holds pay terms only if the permission was held at the same moment.
  const [employee] = useState(cachedEmployee);
  const [canEditPay] = useState(useHasPermission('payroll.manage'));
  const [id] = useState(() => employee?.id ?? randomUUID());
  const navigation = useNavigation();
  const manager = useCurrentEmployee();
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: getDefaultValues(employee, today),
  });
  const exitForm = useFormExit(form.formState.isDirty);
  const creation = useOnlineWrite(buildCreateEmployeeRequest, { onError: reportError });
  const update = useUpdateEmployeeWrite(id, { onError: reportError });

  function reportError(error: unknown): void {
    if (error instanceof ApiError && error.code === 'login_in_use') {
      const field = error.details.field === 'email' ? 'email' : 'phone';
      form.setError(field, { message: getErrorMessage(error) }, { shouldFocus: true });
    } else {
      showErrorToast(error);
    }
  }

  async function saveEmployee(values: FormOutput): Promise<unknown> {
    const { service_rate_pct, turnover_rate_pct, monthly_base_pay, hired_on, ...profile } = values;
    const payTerms = {
      service_rate_pct: service_rate_pct ?? 0,
      turnover_rate_pct: turnover_rate_pct ?? 0,
      monthly_base_pay: monthly_base_pay ?? 0,
      hired_on,
    };
    const fields = { ...profile, ...(canEditPay && payTerms) };
    if (!employee) {
      return creation.sendWrite({ ...fields, id });
    }

    const changes = pickChangedFields(fields, employee);
    const isLoginChanged = 'phone' in changes || 'email' in changes;
    if (isLoginChanged && employee.active && !(await confirmLoginChange(employee))) {
      return null;
    }
    return update.sendWrite(changes);
  }

  function openNewEmployeeCard(): void {
    navigation.dispatch(StackActions.replace('EmployeeCard', { employeeId: id }));
  }

  const submitForm = useFormSubmit(form.handleSubmit, saveEmployee, () =>
    exitForm(employee ? undefined : openNewEmployeeCard),
  );

  const assignableRoles = ROLES.filter((role) => canManageEmployee(manager, { role }));

  return {
    control: form.control,
    roleOptions: assignableRoles.map((value) => ({ value, label: ROLE_LABELS[value] })),
    canEditLogin: !employee || manager.role === 'director',
    canEditPay,
    submitForm,
    isSending: creation.isSending || update.isSending,
  };
}
