import type { Employee } from '@domkrat/core/employees/schemas';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import {
  Button,
  FormChipField,
  FormTextField,
  MissingRecordScreen,
  ScrollContent,
  StackScreen,
} from '../../../ui';
import { PayTermFields } from '../components/PayTermFields';
import { PermissionToggles } from '../components/PermissionToggles';
import { useEmployeeForm } from '../hooks/useEmployeeForm';

function EmployeeForm({ employee }: { employee: Employee | undefined }): ReactNode {
  const { control, roleOptions, canEditLogin, canEditPay, submitForm, isSending } =
    useEmployeeForm(employee);
  const role = useWatch({ control, name: 'role' });
  const { field: overridesField } = useController({ control, name: 'permissions' });

  return (
    <StackScreen
      title={employee ? 'Данные и права' : 'Новый сотрудник'}
      subtitle={employee?.name}
      footer={<Button label="Сохранить" size="large" isLoading={isSending} onPress={submitForm} />}
    >
      <ScrollContent isRefreshable={false}>
        <FormTextField control={control} name="name" label="Имя и фамилия" autoCapitalize="words" />
        <FormTextField
          control={control}
          name="phone"
          label="Телефон"
          inputMode="tel"
          readOnly={!canEditLogin}
        />
        <FormTextField
          control={control}
          name="email"
          label="Почта"
          hint={
            canEditLogin
              ? 'Для входа достаточно телефона или почты'
              : 'Телефон и почту меняет только директор'
          }
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          readOnly={!canEditLogin}
        />
        <FormChipField control={control} name="role" label="Должность" options={roleOptions} />
        {canEditPay && <PayTermFields control={control} />}
        <PermissionToggles
          savedAccess={employee ?? null}
          access={{ role, permissions: overridesField.value }}
          onChange={overridesField.onChange}
        />
      </ScrollContent>
    </StackScreen>
  );
}

export function EmployeeFormScreen(): ReactNode {
  const { employeeId } = useRouteParams('EmployeeForm') ?? {};
  const employee = useRow('employees', employeeId);

  return employeeId && !employee ? (
    <MissingRecordScreen title="Сотрудник" />
  ) : (
    <EmployeeForm employee={employee} />
  );
}
