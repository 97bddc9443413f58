import type { TyreSet } from '@domkrat/core/tyreStorage/schemas';
import { useNavigation } from '@react-navigation/native';
import { CarProfileIcon } from 'phosphor-react-native/src/icons/CarProfile';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactNode } from 'react';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useRow } from '../../../sync/useCache';
import {
  CallButton,
  Card,
  Column,
  Divider,
  IconTile,
  ListCard,
  ListRow,
  Row,
  Section,
  Text,
  ValueRow,
} from '../../../ui';
import { PlateBadge } from '../../clients/components/PlateBadge';
import { formatClientPhone, formatVehicleName } from '../../clients/model/clientLabels';
import { PhotoStrip } from '../../media/components/PhotoStrip';
import { getSeasonIcon } from '../../tyreSets/model/seasonIcons';
import {
  formatSetName,
  formatTreadDepths,
  formatTyreCount,
} from '../../tyreSets/model/tyreSetLabels';

function OwnerCard({ tyreSet }: { tyreSet: TyreSet }): ReactNode {
  const navigation = useNavigation();
  const client = useRow('clients', tyreSet.client_id);
  const vehicle = useRow('vehicles', tyreSet.vehicle_id);

  return (
    <ListCard>
      {client && (
        <Row>
          <Column fill>
            <ListRow
              icon={UserIcon}
              title={client.name}
              subtitle={formatClientPhone(client)}
              trailing={null}
              onPress={() => navigation.navigate('ClientCard', { clientId: client.id })}
            />
          </Column>
          {client.phone !== null && <CallButton phone={client.phone} />}
        </Row>
      )}
      {vehicle && (
        <ListRow
          icon={CarProfileIcon}
          title={formatVehicleName(vehicle)}
          trailing={<PlateBadge vehicle={vehicle} />}
          onPress={() => navigation.navigate('VehicleCard', { vehicleId: vehicle.id })}
        />
      )}
      <ListRow
        icon={ClipboardTextIcon}
        title="Заказ-наряд"
        onPress={() => navigation.navigate('Order', { orderId: tyreSet.order_id })}
      />
    </ListCard>
  );
}

export function TyreSetDetails({ tyreSet }: { tyreSet: TyreSet }): ReactNode {
  const formatDateTime = useDateTimeFormatter();
  const { brand, notes, photos, status, accepted_at, closed_at } = tyreSet;

  return (
    <>
      <Card>
        <Row gap={12}>
          <IconTile icon={getSeasonIcon(tyreSet.season)} size={40} />
          <Column fill gap={2}>
            <Text variant="heading">{formatSetName(tyreSet)}</Text>
            {brand !== '' && (
              <Text variant="detail" color="secondary">
                {brand}
              </Text>
            )}
          </Column>
        </Row>
        <Divider />
        <ValueRow label="Количество" value={formatTyreCount(tyreSet)} />
        <ValueRow
          label="Протектор"
          value={formatTreadDepths(tyreSet.tread_depths) ?? 'не измерен'}
        />
        <ValueRow label="Принят" value={formatDateTime(accepted_at)} />
        {closed_at !== null && (
          <ValueRow
            label={status === 'released' ? 'Выдан' : 'Отменён'}
            value={formatDateTime(closed_at)}
          />
        )}
        {notes !== '' && <Text color="secondary">{notes}</Text>}
      </Card>
      <OwnerCard tyreSet={tyreSet} />
      {photos.length > 0 && (
        <Section title="Фото">
          <PhotoStrip photoIds={photos} />
        </Section>
      )}
    </>
  );
}
