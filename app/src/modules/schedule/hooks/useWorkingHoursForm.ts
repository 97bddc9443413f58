import type { LocalDate } from '@domkrat/core/common/localTime';
import type { Employee } from '@domkrat/core/employees/schemas';
import { workingPatternSchema, type WorkingPattern } from '@domkrat/core/schedule/schemas';
import { DEFAULT_HOURS, DEFAULT_PATTERN } from '@domkrat/core/schedule/workingHours';
import { startPeriod } from '@domkrat/core/schedule/workingPeriods';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useToday } from '../../../common/useNow';
import { useRow } from '../../../sync/useCache';
import {
  buildDeleteWorkingHoursRequest,
  buildSetWorkingHoursRequest,
} from '../services/scheduleRequests';
import { useAffectedJobCount } from './useUnstaffedBookings';

interface WorkingHoursForm {
  control: Control<WorkingPattern>;
  kind: WorkingPattern['kind'];
  startDate: LocalDate;
  setStartDate: (date: LocalDate) => void;
  /** The number of bookings that fall outside the entered hours. */
  affectedCount: number;
  isSending: boolean;
  submitForm: () => Promise<void>;
  /** A mechanic is always in the schedule. */
  isRemovable: boolean;
  removeFromSchedule: () => Promise<void>;
}

export function useWorkingHoursForm(employee: Employee): WorkingHoursForm {
  const navigation = useNavigation();
  const today = useToday();
  const storedHours = useRow('working_hours', employee.id);
  const plannedDate = storedHours?.start_date ?? today;
  const initialDate = plannedDate > today ? plannedDate : today;
  const [startDate, setStartDate] = useState(initialDate);
  // Saving and deleting are one write, so that they cannot run concurrently.
  const { sendWrite, isSending } = useOnlineWrite((input: WorkingPattern | 'delete') =>
    input === 'delete'
      ? buildDeleteWorkingHoursRequest(employee.id)
      : buildSetWorkingHoursRequest(employee.id, { pattern: input, start_date: startDate }),
  );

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
  const exitForm = useFormExit(formState.isDirty || startDate !== initialDate);

  const pattern = workingPatternSchema.safeParse(useWatch({ control })).data;
  const affectedCount = useAffectedJobCount(
    employee.id,
    pattern
      ? { workingHours: [{ id: employee.id, ...startPeriod(storedHours, pattern, startDate) }] }
      : {},
  );

  function openAffectedBookings(): void {
    navigation.dispatch(StackActions.replace('UnstaffedBookings'));
  }

  const submitForm = useFormSubmit(handleSubmit, sendWrite, () =>
    exitForm(affectedCount > 0 ? openAffectedBookings : undefined),
  );

  async function removeFromSchedule(): Promise<void> {
    if (await sendWrite('delete')) {
      exitForm();
    }
  }

  return {
    control,
    kind,
    startDate,
    setStartDate,
    affectedCount,
    isSending,
    submitForm,
    isRemovable: storedHours?.end_date === null && employee.role !== 'mechanic',
    removeFromSchedule,
  };
}
