import { formatDateRange } from '@domkrat/core/finance/dateRanges';
import type { Absence } from '@domkrat/core/schedule/schemas';
import { useNavigation } from '@react-navigation/native';
import { partition, sortBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { getRoleLabel } from '../../../common/enumLabels';
import { sortByName } from '../../../common/sortByName';
import { useToday } from '../../../common/useNow';
import { useRows, useTable } from '../../../sync/useCache';
import {
  Avatar,
  Badge,
  Button,
  Card,
  ListCard,
  ListRow,
  OptionSheet,
  ScrollContent,
  Section,
  StackScreen,
  Text,
} from '../../../ui';
import { UnstaffedStrip } from '../components/UnstaffedStrip';
import { useSchedule } from '../hooks/useSchedule';
import { formatWorkingHours, getAbsenceReasonLabel } from '../model/scheduleLabels';

const PAST_ABSENCE_COUNT = 10;

function PatternsSection(): ReactNode {
  const navigation = useNavigation();
  const schedule = useSchedule();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const otherEmployeeOptions = sortByName(useRows('employees'))
    .filter(({ id, active }) => active && !schedule.mechanicIds.includes(id))
    .map(({ id, name, role }) => ({ value: id, label: name, description: getRoleLabel(role) }));

  function openForm(employeeId: string): void {
    navigation.navigate('WorkingHoursForm', { employeeId });
  }

  return (
    <Section
      title="В расписании"
      action={
        otherEmployeeOptions.length > 0 && (
          <Button
            label="+ Сотрудник"
            variant="text"
            size="small"
            onPress={() => setIsPickerOpen(true)}
          />
        )
      }
    >
      {schedule.mechanics.length > 0 ? (
        <ListCard>
          {schedule.mechanics.map(({ id, name }) => (
            <ListRow
              key={id}
              leading={<Avatar name={name} />}
              title={name}
              subtitle={formatWorkingHours(schedule, id, today)}
              onPress={() => openForm(id)}
            />
          ))}
        </ListCard>
      ) : (
        <Card>
          <Text color="secondary">Механики из команды появятся здесь сами</Text>
        </Card>
      )}
      {isPickerOpen && (
        <OptionSheet
          title="Кто ещё ремонтирует машины?"
          options={otherEmployeeOptions}
          onSelect={openForm}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}

function AbsenceSections(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const employees = useTable('employees');
  const absences = sortBy(useRows('absences'), ['start_date']);
  const [pastAbsences, upcomingAbsences] = partition(absences, ({ end_date }) => end_date < today);

  function renderAbsence(absence: Absence): ReactNode {
    return (
      <ListRow
        key={absence.id}
        title={employees.get(absence.employee_id)?.name ?? 'Сотрудник'}
        subtitle={formatDateRange(absence, today)}
        trailing={<Badge label={getAbsenceReasonLabel(absence.reason)} tone="neutral" />}
        onPress={() => navigation.navigate('AbsenceForm', { absenceId: absence.id })}
      />
    );
  }

  return (
    <>
      <Section title="Отпуска и больничные">
        {upcomingAbsences.length > 0 ? (
          <ListCard>{upcomingAbsences.map(renderAbsence)}</ListCard>
        ) : (
          <Card>
            <Text color="secondary">Все работают по графику</Text>
          </Card>
        )}
      </Section>
      {pastAbsences.length > 0 && (
        <Section title="Недавние">
          <ListCard>
            {pastAbsences.slice(-PAST_ABSENCE_COUNT).reverse().map(renderAbsence)}
          </ListCard>
        </Section>
      )}
    </>
  );
}

export function WorkingHoursScreen(): ReactNode {
  const navigation = useNavigation();
  const schedule = useSchedule();

  return (
    <StackScreen
      title="Графики работы"
      footer={
        schedule.mechanics.length > 0 && (
          <Button
            label="Отметить отсутствие"
            size="large"
            onPress={() => navigation.navigate('AbsenceForm')}
          />
        )
      }
    >
      <UnstaffedStrip />
      <ScrollContent>
        <PatternsSection />
        <AbsenceSections />
      </ScrollContent>
    </StackScreen>
  );
}
