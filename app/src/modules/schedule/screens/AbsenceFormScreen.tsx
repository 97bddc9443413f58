import { ABSENCE_REASONS, type Absence } from '@domkrat/core/schedule/schemas';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useState, type ReactNode } from 'react';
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
import { useAbsenceForm } from '../hooks/useAbsenceForm';
import { useSchedule } from '../hooks/useSchedule';
import { ABSENCE_REASON_LABELS, formatBookingCount } from '../model/scheduleLabels';

const REASON_OPTIONS = ABSENCE_REASONS.map((value) => ({
  value,
  label: ABSENCE_REASON_LABELS[value],
}));

function AbsenceForm({ absence }: { absence: Absence | undefined }): ReactNode {
  const { control, affectedCount, hasOverlap, isSending, submitForm, deleteAbsence } =
    useAbsenceForm(absence);
  const schedule = useSchedule();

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
        {hasOverlap && (
          <Notice
            tone="neutral"
            message="На эти дни уже отмечено отсутствие. Объединим их в одно, с выбранной здесь причиной."
          />
        )}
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
