import type { Client } from '@domkrat/core/clients/schemas';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '../../../sync/useCache';
import { Button, Row, type IconComponent } from '../../../ui';
import { useOrderContacts } from '../../clients/hooks/useOrderContacts';
import { useSharePdf } from '../../documents/hooks/useSharePdf';
import type { PdfDocument } from '../../documents/model/printLayout';
import { useOrderDocumentData } from '../hooks/useOrderDocumentData';
import { buildCompletionActDocument } from '../model/completionActDocument';
import type { OrderDocumentData } from '../model/orderDocumentData';
import { buildWorkOrderDocument } from '../model/workOrderDocument';

interface DocumentAction {
  label: string;
  icon: IconComponent;
  documentBuilders: ((data: OrderDocumentData) => PdfDocument)[];
}

function listDocumentActions({ status }: WorkOrder): DocumentAction[] {
  if (status === 'draft') {
    return [
      { label: 'Отправить расчёт', icon: FilePdfIcon, documentBuilders: [buildWorkOrderDocument] },
    ];
  }

  return [
    { label: 'Наряд', icon: FilePdfIcon, documentBuilders: [buildWorkOrderDocument] },
    { label: 'Акт', icon: FileTextIcon, documentBuilders: [buildCompletionActDocument] },
    {
      label: 'Отправить',
      icon: ShareNetworkIcon,
      documentBuilders: [buildWorkOrderDocument, buildCompletionActDocument],
    },
  ];
}

export function OrderDocumentButtons({ order }: { order: WorkOrder }): ReactNode {
  const data = useOrderDocumentData(order);
  const { sharePdf, isSharing } = useSharePdf();
  const [pressedLabel, setPressedLabel] = useState('');
  const { canRequestContacts, requestContacts, isRequesting } = useOrderContacts(order);
  const isOnline = useIsOnline();
  const isBusy = isSharing || isRequesting;

  /** Without a connection the document omits the contacts that the employee may not see. */
  async function addHiddenContacts(client: Client): Promise<Client> {
    return canRequestContacts && isOnline
      ? { ...client, ...(await requestContacts('document')) }
      : client;
  }

  async function shareDocuments({ label, documentBuilders }: DocumentAction): Promise<void> {
    if (data && !isBusy) {
      setPressedLabel(label);
      const client = data.client && (await addHiddenContacts(data.client));
      await sharePdf(
        ...documentBuilders.map((buildDocument) => buildDocument({ ...data, client })),
      );
    }
  }

  return (
    <Row>
      {listDocumentActions(order).map((action) => (
        <Button
          key={action.label}
          fill
          label={action.label}
          icon={action.icon}
          variant="outlined"
          size="small"
          isDisabled={!data}
          isLoading={isBusy && action.label === pressedLabel}
          onPress={() => shareDocuments(action)}
        />
      ))}
    </Row>
  );
}
