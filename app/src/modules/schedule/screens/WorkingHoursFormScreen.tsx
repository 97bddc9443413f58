import type { Employee } from '@domkrat/core/employees/schemas';
import { workingPatternSchema, type WorkingPattern } from '@domkrat/core/schedule/schemas';
import { DEFAULT_HOURS, DEFAULT_PATTERN } from '@domkrat/core/schedule/workingHours';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useOnlineWrite } from '../../../api/legacy/useOnlineWrite';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useToday } from '../../../common/useNow';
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
import {
  buildDeleteWorkingHoursRequest,
  buildSetWorkingHoursRequest,
} from '../services/scheduleRequests';

const KIND_OPTIONS = [
  { value: 'weekly', label: 'По дням недели' },
  { value: 'rotation', label: 'Посменно, 2/2' },
];

function WorkingHoursForm({ employee }: { employee: Employee }): ReactNode {
  const today = useToday();
  const storedHours = useRow('working_hours', employee.id);
  const { sendWrite, isSending } = useOnlineWrite();

  // The form holds the fields of both kinds; the schema keeps those of the selected one.
  const rotationDefaults = {
    start_date: today,
    work_day_count: 2,
    rest_day_count: 2,
    hours: DEFAULT_HOURS,
  };
  const { control, handleSubmit, formState } = useForm<WorkingPattern>({
    resolver: zodResolver(workingPatternSchema),
    defaultValues: { ...rotationDefaults, ...DEFAULT_PATTERN, ...storedHours?.pattern },
  });
  const kind = useWatch({ control, name: 'kind' });
  const exitForm = useFormExit(formState.isDirty);
  const submitForm = useFormSubmit(
    handleSubmit,
    (pattern) => sendWrite(buildSetWorkingHoursRequest(employee.id, pattern)),
    () => exitForm(),
  );

  async function removeFromSchedule(): Promise<void> {
    if (await sendWrite(buildDeleteWorkingHoursRequest(employee.id))) {
      exitForm();
    }
  }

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
        {storedHours && employee.role !== 'mechanic' && (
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
