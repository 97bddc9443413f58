import { joinDetails } from '@domkrat/core/common/joinDetails';
import { countDaysBetween, type LocalDate } from '@domkrat/core/common/localTime';
import { REMINDER_LEAD_DAYS } from '@domkrat/core/dueServices/schemas';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import type { ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import type { Tone } from '../../../theme';
import { ListCard, ListRow, Section } from '../../../ui';
import { formatMileage } from '../../clients/model/clientLabels';
import { useVehicleDueServices } from '../hooks/useDueServiceQueries';
import { formatDueDate } from '../model/dueLabels';

function getDueTone(dueDate: LocalDate, today: LocalDate): Tone {
  if (dueDate < today) {
    return 'error';
  }
  return countDaysBetween(today, dueDate) <= REMINDER_LEAD_DAYS ? 'warning' : 'brand';
}

export function DueServicesSection({ vehicleId }: { vehicleId: string }): ReactNode {
  const today = useToday();
  const services = useVehicleDueServices(vehicleId);
  if (services.length === 0) {
    return null;
  }

  return (
    <Section title="Следующее обслуживание">
      <ListCard>
        {services.map(({ service_id, name, due_date, due_mileage }) => (
          <ListRow
            key={service_id}
            icon={CalendarCheckIcon}
            iconTone={getDueTone(due_date, today)}
            title={name}
            subtitle={joinDetails([
              formatDueDate(due_date, today),
              due_mileage !== null && formatMileage(due_mileage),
            ])}
          />
        ))}
      </ListCard>
    </Section>
  );
}
