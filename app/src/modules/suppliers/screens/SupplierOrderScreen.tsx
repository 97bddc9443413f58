import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { SupplierOrder } from '@domkrat/core/suppliers/schemas';
import { calculateSupplyTotal } from '@domkrat/core/suppliers/supplyTotal';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import { Button, Card, Row, ScrollContent, Section, StackScreen, Text } from '../../../ui';
import { ExpectedTimeRow } from '../components/ExpectedTimeRow';
import { SupplierEntryRow } from '../components/SupplierEntryRow';
import { SupplierOrderBadge } from '../components/SupplierOrderBadge';
import { SupplierOrderLoader } from '../components/SupplierOrderLoader';
import { SupplierOrderMenu } from '../components/SupplierOrderMenu';
import { SupplierOrderSharing } from '../components/SupplierOrderSharing';
import { SupplyLinesSection } from '../components/SupplyLinesSection';
import { useDeliveryList } from '../hooks/useSupplierQueries';
import { useUpdateSupplierOrderWrite } from '../hooks/useSupplierWrites';
import { formatLineCount } from '../model/supplierLabels';

interface Props {
  order: SupplierOrder;
}

function NextStepButton({ order }: Props): ReactNode {
  const navigation = useNavigation();
  const { sendWrite, isSending } = useUpdateSupplierOrderWrite(order.id);

  return order.status === 'draft' ? (
    <Button
      label="Отметить отправленным"
      size="large"
      isLoading={isSending}
      onPress={() => sendWrite({ status: 'sent' })}
    />
  ) : (
    <Button
      label="Принять товар"
      size="large"
      onPress={() =>
        navigation.navigate('GoodsReceipt', { supplierId: order.supplier_id, orderId: order.id })
      }
    />
  );
}

function DeliveriesSection({ order }: Props): ReactNode {
  const { rows = [] } = useDeliveryList(order);

  return (
    rows.length > 0 && (
      <Section title="Приходы">
        {rows.map((entry) => (
          <SupplierEntryRow key={entry.id} entry={entry} />
        ))}
      </Section>
    )
  );
}

function SupplierOrderContent({ order }: Props): ReactNode {
  const supplier = useRow('suppliers', order.supplier_id);
  const formatDateTime = useDateTimeFormatter();
  const isOpen = order.status !== 'received';

  return (
    <StackScreen
      title={`Заказ № ${order.number}`}
      subtitle={supplier?.name}
      actions={isOpen && <SupplierOrderMenu order={order} />}
      footer={isOpen && <NextStepButton order={order} />}
    >
      <ScrollContent>
        <Card>
          <Row>
            <Text fill variant="title">
              {formatMoney(calculateSupplyTotal(order.lines))}
            </Text>
            <SupplierOrderBadge order={order} />
          </Row>
          <Text variant="detail" color="secondary">
            {formatLineCount(order.lines.length)} · создан {formatDateTime(order.created_at)}
          </Text>
          {!!order.comment && <Text>{order.comment}</Text>}
          {isOpen && <ExpectedTimeRow order={order} />}
        </Card>
        {supplier && <SupplierOrderSharing order={order} supplier={supplier} />}
        <SupplyLinesSection lines={order.lines} />
        <DeliveriesSection order={order} />
      </ScrollContent>
    </StackScreen>
  );
}

export function SupplierOrderScreen(): ReactNode {
  const { orderId } = useRouteParams('SupplierOrder');

  return (
    <SupplierOrderLoader title="Заказ поставщику" orderId={orderId}>
      {(order) => <SupplierOrderContent order={order} />}
    </SupplierOrderLoader>
  );
}
