import type { Client, Vehicle } from '@domkrat/core/clients/schemas';
import { useNavigation } from '@react-navigation/native';
import { ArrowsMergeIcon } from 'phosphor-react-native/src/icons/ArrowsMerge';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { UserSwitchIcon } from 'phosphor-react-native/src/icons/UserSwitch';
import { useMemo, useState, type ReactNode } from 'react';
import { buildArchiveAction } from '../../../common/buildArchiveAction';
import { useRouteParams } from '../../../navigation/routeParams';
import { useHasPermission, useRow, useRows } from '../../../sync/useCache';
import {
  ActionMenu,
  Avatar,
  Badge,
  Button,
  Card,
  Divider,
  ListCard,
  ListRow,
  MissingRecordScreen,
  Row,
  StackScreen,
  Text,
  ValueRow,
} from '../../../ui';
import { PlateBadge } from '../../clients/components/PlateBadge';
import { useUpdateVehicleWrite } from '../../clients/hooks/useClientWrites';
import {
  formatClientPhone,
  formatMileage,
  formatVehicleWithYear,
} from '../../clients/model/clientLabels';
import { findDuplicateVehicle } from '../../clients/model/duplicates';
import { DueServicesSection } from '../../dueServices/components/DueServicesSection';
import { VehicleInspectionsSection } from '../../inspections/components/VehicleInspectionsSection';
import { VehicleRecommendationsSection } from '../../recommendations/components/VehicleRecommendationsSection';
import { DuplicateRow } from '../components/DuplicateRow';
import { OrderHistoryList } from '../components/OrderHistoryList';
import { TransferVehicleSheet } from '../components/TransferVehicleSheet';

function DuplicateVehicleRow({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const navigation = useNavigation();
  const vehicles = useRows('vehicles');
  const duplicate = useMemo(() => findDuplicateVehicle(vehicles, vehicle), [vehicles, vehicle]);
  const owner = useRow('clients', duplicate?.client_id);

  if (!duplicate || !owner) {
    return null;
  }

  return (
    <DuplicateRow
      description={`Тот же ${vehicle.vin && duplicate.vin ? 'VIN' : 'госномер'}, владелец ${owner.name}`}
      onPress={() =>
        navigation.navigate('VehicleMerge', { vehicleId: vehicle.id, duplicateId: duplicate.id })
      }
    />
  );
}

function VehicleDetails({ vehicle, owner }: { vehicle: Vehicle; owner: Client }): ReactNode {
  const navigation = useNavigation();

  return (
    <>
      <Card>
        <Row justify="space-between">
          <PlateBadge vehicle={vehicle} />
          {vehicle.plate_format === 'foreign' && <Badge label="Иностранный номер" />}
          {vehicle.archived && <Badge tone="neutral" label="В архиве" />}
        </Row>
        <Text variant="heading">{formatVehicleWithYear(vehicle)}</Text>
        <Divider />
        <ValueRow
          label="Пробег"
          value={vehicle.mileage === null ? 'не указан' : formatMileage(vehicle.mileage)}
        />
        <ValueRow label="VIN" value={vehicle.vin || 'не указан'} />
      </Card>
      <ListCard>
        <ListRow
          leading={<Avatar name={owner.name} />}
          title={owner.name}
          subtitle={formatClientPhone(owner)}
          onPress={() => navigation.navigate('ClientCard', { clientId: owner.id })}
        />
      </ListCard>
    </>
  );
}

export function VehicleCardScreen(): ReactNode {
  const navigation = useNavigation();
  const vehicle = useRow('vehicles', useRouteParams('VehicleCard').vehicleId);
  const owner = useRow('clients', vehicle?.client_id);
  const canEdit = useHasPermission('clients.edit');
  const canCreateOrder = useHasPermission('orders.edit');
  const updateVehicle = useUpdateVehicleWrite();
  const [isTransferOpen, setIsTransferOpen] = useState(false);

  if (!vehicle || !owner) {
    return <MissingRecordScreen title="Автомобиль" />;
  }

  const vehicleId = vehicle.id;
  const ids = { clientId: owner.id, vehicleId };
  const actions = [
    {
      label: 'Изменить данные',
      icon: PencilSimpleIcon,
      onPress: () => navigation.navigate('VehicleForm', ids),
    },
    { label: 'Сменить владельца', icon: UserSwitchIcon, onPress: () => setIsTransferOpen(true) },
    {
      label: 'Объединить с дублем',
      icon: ArrowsMergeIcon,
      onPress: () => navigation.navigate('VehicleMerge', { vehicleId }),
    },
    buildArchiveAction(vehicle, updateVehicle),
  ];

  return (
    <StackScreen
      title="Автомобиль"
      actions={canEdit && <ActionMenu actions={actions} />}
      footer={
        canCreateOrder &&
        !vehicle.archived && (
          <Button
            label="Новый заказ"
            size="large"
            onPress={() => navigation.navigate('NewOrder', ids)}
          />
        )
      }
    >
      <OrderHistoryList
        field="vehicle_id"
        id={vehicleId}
        header={
          <>
            {canEdit && <DuplicateVehicleRow vehicle={vehicle} />}
            <VehicleDetails vehicle={vehicle} owner={owner} />
            <DueServicesSection vehicle={vehicle} />
            <VehicleRecommendationsSection vehicleId={vehicleId} />
            <VehicleInspectionsSection vehicleId={vehicleId} />
            <Text variant="label" color="secondary" role="heading">
              История обслуживания
            </Text>
          </>
        }
      />
      {isTransferOpen && (
        <TransferVehicleSheet vehicle={vehicle} onClose={() => setIsTransferOpen(false)} />
      )}
    </StackScreen>
  );
}
