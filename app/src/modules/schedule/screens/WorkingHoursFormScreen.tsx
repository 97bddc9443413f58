import type { Employee } from '@domkrat/core/employees/schemas';
import type { ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import {
  Button,
  FormChipField,
  MissingRecordScreen,
  ScrollContent,
  StackScreen,
} from '../../../ui';
import { RotationFields } from '../components/workingHours/RotationFields';
import { WeeklyFields } from '../components/workingHours/WeeklyFields';
import { useWorkingHoursForm } from '../hooks/useWorkingHoursForm';

const KIND_OPTIONS = [
  { value: 'weekly', label: 'По дням недели' },
  { value: 'rotation', label: 'Посменно, 2/2' },
];

function WorkingHoursForm({ employee }: { employee: Employee }): ReactNode {
  const { control, kind, isSending, submitForm, isRemovable, removeFromSchedule } =
    useWorkingHoursForm(employee);

  return (
    <StackScreen
      title="График работы"
      subtitle={employee.name}
      footer={<Button label="Сохранить" size="large" isLoading={isSending} onPress={submitForm} />}
    >
      <ScrollContent isRefreshable={false}>
        <FormChipField control={control} name="kind" label="Как работает" options={KIND_OPTIONS} />
        {kind === 'weekly' ? (
          <WeeklyFields control={control} />
        ) : (
          <RotationFields control={control} />
        )}
        {isRemovable && (
          <Button
            label="Убрать из расписания"
            variant="destructiveText"
            onPress={removeFromSchedule}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

export function WorkingHoursFormScreen(): ReactNode {
  const employee = useRow('employees', useRouteParams('WorkingHoursForm').employeeId);
  return employee ? (
    <WorkingHoursForm employee={employee} />
  ) : (
    <MissingRecordScreen title="График работы" />
  );
}
