import { joinDetails } from '@domkrat/core/common/joinDetails';
import type { LocalDate } from '@domkrat/core/common/localTime';
import type { TyreSet } from '@domkrat/core/tyreStorage/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRow } from '../../../sync/useCache';
import { Badge, Card, Column, IconTile, Row, Text } from '../../../ui';
import { PlateBadge } from '../../clients/components/PlateBadge';
import { getSeasonIcon } from '../../tyreSets/model/seasonIcons';
import {
  formatLocation,
  formatSetName,
  formatSetNumber,
  formatTyreCount,
  getSetBadge,
} from '../../tyreSets/model/tyreSetLabels';

export function TyreSetCard({ tyreSet, today }: { tyreSet: TyreSet; today: LocalDate }): ReactNode {
  const navigation = useNavigation();
  const client = useRow('clients', tyreSet.client_id);
  const vehicle = useRow('vehicles', tyreSet.vehicle_id);

  return (
    <Card onPress={() => navigation.navigate('TyreSet', { tyreSetId: tyreSet.id })}>
      <Row>
        <Text fill variant="strong">
          {joinDetails([
            formatSetNumber(tyreSet),
            tyreSet.status === 'stored' && formatLocation(tyreSet),
          ])}
        </Text>
        {vehicle && <PlateBadge vehicle={vehicle} />}
      </Row>
      <Row gap={12}>
        <IconTile icon={getSeasonIcon(tyreSet.season)} size={40} />
        <Column fill gap={2}>
          <Text variant="rowTitle">{formatSetName(tyreSet)}</Text>
          <Text variant="detail" color="secondary">
            {joinDetails([client?.name, formatTyreCount(tyreSet)])}
          </Text>
        </Column>
      </Row>
      <Row>
        <Badge {...getSetBadge(tyreSet, today)} />
      </Row>
    </Card>
  );
}
