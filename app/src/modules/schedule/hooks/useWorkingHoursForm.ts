import type { Employee } from '@domkrat/core/employees/schemas';
import { workingPatternSchema, type WorkingPattern } from '@domkrat/core/schedule/schemas';
import { DEFAULT_HOURS, DEFAULT_PATTERN } from '@domkrat/core/schedule/workingHours';
import { zodResolver } from '@hookform/resolvers/zod';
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

interface WorkingHoursForm {
  control: Control<WorkingPattern>;
  kind: WorkingPattern['kind'];
  isSending: boolean;
  submitForm: () => Promise<void>;
  /** A mechanic is always in the schedule. */
  isRemovable: boolean;
  removeFromSchedule: () => Promise<void>;
}

export function useWorkingHoursForm(employee: Employee): WorkingHoursForm {
  const today = useToday();
  const storedHours = useRow('working_hours', employee.id);
  // Saving and deleting are one write, so that they cannot run concurrently.
  const { sendWrite, isSending } = useOnlineWrite((input: WorkingPattern | 'delete') =>
    input === 'delete'
      ? buildDeleteWorkingHoursRequest(employee.id)
      : buildSetWorkingHoursRequest(employee.id, input),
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
  const exitForm = useFormExit(formState.isDirty);
  const submitForm = useFormSubmit(handleSubmit, sendWrite, () => exitForm());

  async function removeFromSchedule(): Promise<void> {
    if (await sendWrite('delete')) {
      exitForm();
    }
  }

  return {
    control,
    kind,
    isSending,
    submitForm,
    isRemovable: storedHours !== undefined && employee.role !== 'mechanic',
    removeFromSchedule,
  };
}
