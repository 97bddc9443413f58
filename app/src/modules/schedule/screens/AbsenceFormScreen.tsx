import { getLocalDate } from '@domkrat/core/common/localTime';
import {
  ABSENCE_REASONS,
  absenceFieldsSchema,
  type Absence,
  type AbsenceFields,
} from '@domkrat/core/schedule/schemas';
import { findAbsence } from '@domkrat/core/schedule/workingHours';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useOnlineWrite } from '../../../api/legacy/useOnlineWrite';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useNow, useToday } from '../../../common/useNow';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import {
  Button,
  FormChipField,
  FormDateField,
  FormSelectField,
  MissingRecordScreen,
  Notice,
  Row,
  ScrollContent,
  StackScreen,
} from '../../../ui';
import { useSchedule } from '../hooks/useSchedule';
import { listUnstaffedBookings } from '../model/bookingSelectors';
import { ABSENCE_REASON_LABELS, formatBookingCount } from '../model/scheduleLabels';
import { buildDeleteAbsenceRequest, buildSetAbsenceRequest } from '../services/scheduleRequests';

const REASON_OPTIONS = ABSENCE_REASONS.map((value) => ({
  value,
  label: ABSENCE_REASON_LABELS[value],
}));

function AbsenceForm({ absence }: { absence: Absence | undefined }): ReactNode {
  const navigation = useNavigation();
  const schedule = useSchedule();
  const now = useNow();
  const today = useToday();
  const { sendWrite, isSending } = useOnlineWrite();
  const [absenceId] = useState(() => absence?.id ?? randomUUID());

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

  const submitForm = useFormSubmit(
    handleSubmit,
    (fields) => sendWrite(buildSetAbsenceRequest(absenceId, fields)),
    () => exitForm(affectedCount > 0 ? openAffectedBookings : undefined),
  );

  async function deleteAbsence(): Promise<void> {
    if (await sendWrite(buildDeleteAbsenceRequest(absenceId))) {
      exitForm();
    }
  }

  return (
    <StackScreen
      title="Отсутствие"
      footer={<Button label="Сохранить" size="large" isLoading={isSending} onPress={submitForm} />}
    >
      <ScrollContent isRefreshable={false}>
        <FormSelectField
          control={control}
          name="employee_id"
          label="Механик"
          options={schedule.mechanics.map(({ id, name }) => ({ value: id, label: name }))}
        />
        <FormChipField control={control} name="reason" label="Причина" options={REASON_OPTIONS} />
        <Row align="flex-start">
          <FormDateField fill control={control} name="start_date" label="Первый день" />
          <FormDateField fill control={control} name="end_date" label="Последний день" />
        </Row>
        {affectedCount > 0 && (
          <Notice
            tone="warning"
            icon={WarningIcon}
            title={`На эти дни есть ${formatBookingCount(affectedCount)}`}
            message="После сохранения предложим другого механика или другое время."
          />
        )}
        {absence && (
          <Button label="Удалить отсутствие" variant="destructiveText" onPress={deleteAbsence} />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

export function AbsenceFormScreen(): ReactNode {
  const absenceId = useRouteParams('AbsenceForm')?.absenceId;
  // The form keeps the row that it opened with, so it stays mounted while it deletes that row.
  const [absence] = useState(useRow('absences', absenceId));

  return absenceId && !absence ? (
    <MissingRecordScreen title="Отсутствие" />
  ) : (
    <AbsenceForm absence={absence} />
  );
}
