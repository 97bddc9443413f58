import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../../common/useNow';
import { mentionsId } from '../../../sync/operation';
import { useOrganisation, useSyncState } from '../../../sync/useCache';
import { useThemeColors } from '../../../theme';
import { Avatar, Badge, Card, Column, Row, Text } from '../../../ui';
import { PlateBadge } from '../../clients/components/PlateBadge';
import { getOrderSupplyBadge } from '../../orders/model/supplyLabels';
import { useBoardTables } from '../hooks/useBoardTables';
import { buildBoardCard } from '../model/boardCard';
import { getStripeColor, listCardBadges } from '../model/cardStatus';

function MechanicLabel({ names: [name, ...otherNames] }: { names: string[] }): ReactNode {
  return (
    <Row style={styles.mechanic}>
      {!!name && <Avatar name={name} size={26} />}
      <Text variant="detail" color="secondary" numberOfLines={1}>
        {name?.split(' ')[0] ?? 'Без механика'}
        {otherNames.length > 0 && ` +${otherNames.length}`}
      </Text>
    </Row>
  );
}

export const BoardCard = memo(function BoardCard({ order }: { order: WorkOrder }): ReactNode {
  const colors = useThemeColors();
  const now = useNow();
  const { time_zone } = useOrganisation();
  const { vehicle, title, subtitle, mechanicNames } = buildBoardCard(order, useBoardTables());
  const supplyBadge = getOrderSupplyBadge(order, now, time_zone);
  const hasUnsentEdits = useSyncState(({ operations }) =>
    operations.some(
      (operation) => operation.status !== 'accepted' && mentionsId(operation, order.id),
    ),
  );

  return (
    <Card gap={6} style={[styles.card, { borderLeftColor: colors[getStripeColor(order, now)] }]}>
      <Row wrap justify="space-between">
        {vehicle && <PlateBadge vehicle={vehicle} />}
        <Text variant="amount">{formatMoney(order.total)}</Text>
      </Row>
      <Column style={styles.description}>
        <Text variant="rowTitle" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="detail" color="secondary" numberOfLines={1}>
          {subtitle}
        </Text>
      </Column>
      <Row wrap gap={6}>
        <MechanicLabel names={mechanicNames} />
        {listCardBadges(order, now, time_zone).map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
        {supplyBadge && <Badge {...supplyBadge} />}
        {hasUnsentEdits && <Badge label="Не отправлено" icon={CloudArrowUpIcon} />}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: 12, paddingVertical: 12, borderLeftWidth: 5 },
  // Reserves the width of the move button.
  description: { paddingRight: 32 },
  mechanic: { flexGrow: 1, minHeight: 26 },
});
