import {
  absenceFieldsSchema,
  type Absence,
  type AbsenceFields,
} from '@domkrat/core/schedule/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import type { SchemaControl } from '../../../common/SchemaControl';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useToday } from '../../../common/useNow';
import { useRows } from '../../../sync/useCache';
import { buildDeleteAbsenceRequest, buildSetAbsenceRequest } from '../services/scheduleRequests';
import { useAffectedJobCount } from './useUnstaffedBookings';

interface AbsenceForm {
  control: SchemaControl<typeof absenceFieldsSchema>;
  /** The number of bookings that the entered absence leaves without a mechanic. */
  affectedCount: number;
  /** True when saving merges it with another absence. */
  hasOverlap: boolean;
  isSending: boolean;
  submitForm: () => Promise<void>;
  deleteAbsence: () => Promise<void>;
}

export function useAbsenceForm(absence: Absence | undefined): AbsenceForm {
  const navigation = useNavigation();
  const absences = useRows('absences');
  const today = useToday();
  const [absenceId] = useState(() => absence?.id ?? randomUUID());
  // Saving and deleting are one write, so that they cannot run concurrently.
  const { sendWrite, isSending } = useOnlineWrite((input: AbsenceFields | 'delete') =>
    input === 'delete'
      ? buildDeleteAbsenceRequest(absenceId)
      : buildSetAbsenceRequest(absenceId, input),
  );

  const defaultValues: AbsenceFields = absence ?? {
    employee_id: '',
    start_date: today,
    end_date: today,
    reason: 'vacation',
  };
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(absenceFieldsSchema),
    defaultValues,
  });
  const exitForm = useFormExit(formState.isDirty);

  const values = { ...defaultValues, ...useWatch({ control }) };
  const otherAbsences = absences.filter(
    ({ id, employee_id }) => id !== absenceId && employee_id === values.employee_id,
  );
  const affectedCount = useAffectedJobCount(values.employee_id, { absences: [values] });
  const hasOverlap = otherAbsences.some(
    ({ start_date, end_date }) => start_date <= values.end_date && values.start_date <= end_date,
  );

  function openAffectedBookings(): void {
    navigation.dispatch(StackActions.replace('UnstaffedBookings'));
  }

  const submitForm = useFormSubmit(handleSubmit, sendWrite, () =>
    exitForm(affectedCount > 0 ? openAffectedBookings : undefined),
  );

  async function deleteAbsence(): Promise<void> {
    if (await sendWrite('delete')) {
      exitForm();
    }
  }

  return { control, affectedCount, hasOverlap, isSending, submitForm, deleteAbsence };
}
