import type { AuditLogEntry } from '@domkrat/core/audit/schemas';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { getEnumEntry } from '../../../common/getEnumEntry';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useSyncState } from '../../../sync/useCache';
import { Badge, Card, Column, IconTile, Row, Text } from '../../../ui';
import { formatOrderNumber } from '../../orders/model/orderLabels';
import { useActionDescriptions } from '../hooks/useActionDescriptions';
import { AUDIT_KIND_APPEARANCE } from '../model/auditKindAppearance';
import { describeAuditEntry } from '../model/describeAuditEntry';
import { getAuthorName } from '../model/getAuthorName';

export function AuditEntryCard({ entry }: { entry: AuditLogEntry }): ReactNode {
  const navigation = useNavigation();
  const formatDateTime = useDateTimeFormatter();
  const tables = useSyncState((state) => state.tables);

  const { title, values } = describeAuditEntry(entry, useActionDescriptions(), tables);
  const appearance = entry.kind && getEnumEntry(AUDIT_KIND_APPEARANCE, entry.kind, null);
  const orderId = entry.order_id;

  return (
    <Card onPress={orderId ? () => navigation.navigate('Order', { orderId }) : undefined}>
      <Row gap={12} align="flex-start">
        {appearance && <IconTile icon={appearance.icon} tone={appearance.tone} />}
        <Column fill gap={4}>
          <Row align="flex-start">
            <Text fill variant="rowTitle">
              {title}
            </Text>
            {orderId !== null && (
              <Badge tone="neutral" label={formatOrderNumber({ number: entry.order_number })} />
            )}
          </Row>
          {values.length > 0 && <Text>{values.join('\n')}</Text>}
          <Text variant="detail" color="secondary">
            {joinDetails([getAuthorName(entry, tables), formatDateTime(entry.at)])}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
