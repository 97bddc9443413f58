import { joinDetails } from '@domkrat/core/common/joinDetails';
import { listOrderMechanicIds } from '@domkrat/core/orders/listOrderMechanicIds';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRow } from '../../../../sync/useCache';
import { Badge, Column, Row, Text } from '../../../../ui';
import { PlateBadge } from '../../../clients/components/PlateBadge';
import { formatOrderNumber } from '../../../orders/model/orderLabels';
import type { OrderGroup } from '../../model/noteGroups';

export function NoteOrderRow({
  group: { order, awaitedCount, coveredCount },
}: {
  group: OrderGroup;
}): ReactNode {
  const vehicle = useRow('vehicles', order.vehicle_id);
  const mechanic = useRow('employees', listOrderMechanicIds(order)[0]);

  return (
    <Row gap={12} style={styles.row}>
      <Column fill gap={2}>
        <Row wrap gap={6}>
          {vehicle && <PlateBadge vehicle={vehicle} />}
          <Text variant="rowTitle">
            {vehicle ? vehicle.model || vehicle.make : 'Без автомобиля'}
          </Text>
        </Row>
        <Text variant="detail" color="secondary">
          {joinDetails([formatOrderNumber(order), mechanic?.name])}
        </Text>
      </Column>
      <Column>
        {coveredCount === awaitedCount ? (
          <Badge label="Всё пришло" tone="success" />
        ) : (
          <Badge
            label={coveredCount > 0 ? `${coveredCount} из ${awaitedCount}` : 'Не всё'}
            tone="warning"
          />
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 10 } });
