import { formatDate } from '@domkrat/core/common/dateFormat';
import type { LocalDate } from '@domkrat/core/common/localTime';
import type { DueVehicle } from '@domkrat/core/dueServices/schemas';
import { useNavigation } from '@react-navigation/native';
import { compact, uniq } from 'es-toolkit';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactNode } from 'react';
import { useDialler } from '../../../device/useDialler';
import { useHasPermission, useRow } from '../../../sync/useCache';
import { Button, Card, Column, Divider, ListRow, Row, Text } from '../../../ui';
import { PlateBadge } from '../../clients/components/PlateBadge';
import { formatVehicleName } from '../../clients/model/clientLabels';
import { formatDueDate, type DueReason } from '../model/dueLabels';

interface Props {
  dueVehicle: DueVehicle;
  reason: DueReason;
  today: LocalDate;
}

export function DueVehicleCard({ dueVehicle: { id, jobs }, reason, today }: Props): ReactNode {
  const navigation = useNavigation();
  const openDialler = useDialler();
  const canBook = useHasPermission('schedule.edit');
  const vehicle = useRow('vehicles', id);
  const client = useRow('clients', vehicle?.client_id);
  if (!vehicle || !client) {
    return null;
  }

  const { name, phone } = client;
  const serviceIds = uniq(compact(jobs.map((job) => job.service_id))).join();

  return (
    <Card>
      <ListRow
        title={formatVehicleName(vehicle)}
        subtitle={name}
        trailing={<PlateBadge vehicle={vehicle} />}
        onPress={() => navigation.navigate('VehicleCard', { vehicleId: id })}
      />
      <Divider />
      {jobs.map((job, index) => (
        <Column key={index} gap={0}>
          <Text>{job.name}</Text>
          <Text
            variant="detail"
            color={reason === 'interval' && job.date < today ? 'error' : 'secondary'}
          >
            {reason === 'interval'
              ? formatDueDate(job.date, today)
              : `Отказ ${formatDate(job.date, today)}`}
          </Text>
        </Column>
      ))}
      <Row>
        {phone !== null && (
          <Button
            fill
            label="Позвонить"
            accessibilityLabel={`Позвонить: ${name}`}
            icon={PhoneIcon}
            variant="outlined"
            size="small"
            onPress={() => openDialler(phone)}
          />
        )}
        {canBook && (
          <Button
            fill
            label="Записать"
            accessibilityLabel={`Записать: ${name}`}
            icon={CalendarPlusIcon}
            size="small"
            onPress={() => navigation.navigate('BookingForm', { vehicleId: id, serviceIds })}
          />
        )}
      </Row>
    </Card>
  );
}
