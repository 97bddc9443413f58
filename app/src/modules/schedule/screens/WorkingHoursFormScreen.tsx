import type { Employee } from '@domkrat/core/employees/schemas';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import {
  Button,
  DateField,
  FormChipField,
  MissingRecordScreen,
  Notice,
  ScrollContent,
  StackScreen,
} from '../../../ui';
import { RotationFields } from '../components/workingHours/RotationFields';
import { WeeklyFields } from '../components/workingHours/WeeklyFields';
import { useWorkingHoursForm } from '../hooks/useWorkingHoursForm';
import { formatBookingCount } from '../model/scheduleLabels';

const KIND_OPTIONS = [
  { value: 'weekly', label: 'По дням недели' },
  { value: 'rotation', label: 'Посменно, 2/2' },
];

function WorkingHoursForm({ employee }: { employee: Employee }): ReactNode {
  const {
    control,
    kind,
    startDate,
    setStartDate,
    affectedCount,
    isSending,
    submitForm,
    isRemovable,
    removeFromSchedule,
  } = useWorkingHoursForm(employee);
  const today = useToday();

  return (
    <StackScreen
      title="График работы"
      subtitle={employee.name}
      footer={
        <>
          {affectedCount > 0 && (
            <Notice
              tone="warning"
              icon={WarningIcon}
              title={`${formatBookingCount(affectedCount)} вне этого графика`}
              message="После сохранения предложим перенос."
            />
          )}
          <Button label="Сохранить" size="large" isLoading={isSending} onPress={submitForm} />
        </>
      }
    >
      <ScrollContent isRefreshable={false}>
        <FormChipField control={control} name="kind" label="Как работает" options={KIND_OPTIONS} />
        {kind === 'weekly' ? (
          <WeeklyFields control={control} />
        ) : (
          <RotationFields control={control} />
        )}
        <DateField
          label="Действует с"
          value={startDate}
          onChange={setStartDate}
          hint={
            startDate < today
              ? 'Загрузка и оклад за прошедшие дни пересчитаются'
              : 'До этой даты останется прежний график'
          }
        />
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
