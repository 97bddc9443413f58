import type { Vehicle } from '@domkrat/core/clients/schemas';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import type { ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { ListCard, ListRow, Section } from '../../../ui';
import { useVehicleDueServices } from '../hooks/useDueServiceQueries';
import { describeDueService } from '../model/dueLabels';

export function DueServicesSection({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const today = useToday();
  const services = useVehicleDueServices(vehicle.id);
  if (services.length === 0) {
    return null;
  }

  return (
    <Section title="Следующее обслуживание">
      <ListCard>
        {services.map((service) => {
          const { text, tone } = describeDueService(service, vehicle.mileage, today);
          return (
            <ListRow
              key={service.service_id}
              icon={CalendarCheckIcon}
              iconTone={tone}
              title={service.name}
              subtitle={text}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
