import { getLocalDate } from '@domkrat/core/common/localTime';
import {
  absenceFieldsSchema,
  type Absence,
  type AbsenceFields,
} from '@domkrat/core/schedule/schemas';
import { findAbsence } from '@domkrat/core/schedule/workingHours';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import type { SchemaControl } from '../../../common/SchemaControl';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useNow, useToday } from '../../../common/useNow';
import { listUnstaffedBookings } from '../model/bookingSelectors';
import { buildDeleteAbsenceRequest, buildSetAbsenceRequest } from '../services/scheduleRequests';
import { useSchedule } from './useSchedule';

interface AbsenceForm {
  control: SchemaControl<typeof absenceFieldsSchema>;
  /** The number of bookings that the entered absence leaves without a mechanic. */
  affectedCount: number;
  isSending: boolean;
  submitForm: () => Promise<void>;
  deleteAbsence: () => Promise<void>;
}

export function useAbsenceForm(absence: Absence | undefined): AbsenceForm {
  const navigation = useNavigation();
  const schedule = useSchedule();
  const now = useNow();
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

  const draftSchedule = { ...schedule, absences: [{ ...defaultValues, ...useWatch({ control }) }] };
  const affectedCount = listUnstaffedBookings(draftSchedule, schedule.mechanicIds, now).filter(
    ({ mechanic_id, start }) =>
      findAbsence(draftSchedule, mechanic_id, getLocalDate(start, schedule.timeZone)),
  ).length;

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

  return { control, affectedCount, isSending, submitForm, deleteAbsence };
}
