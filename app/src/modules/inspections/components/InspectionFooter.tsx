import { isUnchecked } from '@domkrat/core/inspections/checks';
import type { Inspection } from '@domkrat/core/inspections/schemas';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import type { ReactNode } from 'react';
import { useHasPermission } from '../../../sync/useCache';
import { Button, Row } from '../../../ui';
import { OrderMessageSheet } from '../../messages/components/OrderMessageSheet';
import { useOrderLink } from '../../recommendations/hooks/useOrderLink';
import { useInspectionPdf } from '../hooks/useInspectionPdf';

interface Props {
  inspection: Inspection;
  order: WorkOrder;
}

export function InspectionFooter({ inspection, order }: Props): ReactNode {
  const { shareReport, isAvailable, isSharing } = useInspectionPdf(inspection, order);
  const { link, isIssuing, issueLink, clearLink } = useOrderLink(order.id);
  const canSendLink =
    useHasPermission('orders.edit') && order.status !== 'cancelled' && order.client_id !== null;

  return (
    <Row>
      <Button
        fill={!canSendLink}
        label="PDF"
        icon={FilePdfIcon}
        variant="outlined"
        size="large"
        isDisabled={!isAvailable}
        isLoading={isSharing}
        onPress={shareReport}
      />
      {canSendLink && (
        <Button
          fill
          label="Отправить клиенту"
          size="large"
          isDisabled={inspection.checks.every(isUnchecked)}
          isLoading={isIssuing}
          onPress={issueLink}
        />
      )}
      {link && (
        <OrderMessageSheet
          title="Результаты осмотра"
          order={order}
          template="order_link"
          values={{ link: link.url }}
          offersManualSend
          onClose={clearLink}
        />
      )}
    </Row>
  );
}
