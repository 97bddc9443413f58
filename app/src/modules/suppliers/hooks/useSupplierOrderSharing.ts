import type { Supplier, SupplierOrder } from '@domkrat/core/suppliers/schemas';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { useDevice } from '../../../device/DeviceContext';
import { useOrganisation, useTable } from '../../../sync/useCache';
import { useSharePdf } from '../../documents/hooks/useSharePdf';
import { useShareWorkbook } from '../../documents/hooks/useShareWorkbook';
import { buildSupplierOrderDocument } from '../model/supplierOrderDocument';
import { formatSupplierOrderText } from '../model/supplierOrderText';
import { buildExportSupplierOrderRequest } from '../services/supplierOrderRequests';

interface SharingFormat {
  label: string;
  accessibilityLabel: string;
  isLoading: boolean;
  onPress: () => Promise<unknown>;
}

export function useSupplierOrderSharing(order: SupplierOrder, supplier: Supplier): SharingFormat[] {
  const organisation = useOrganisation();
  const items = useTable('items');
  const { files } = useDevice();
  const text = useAsyncAction();
  const pdf = useSharePdf();
  const workbook = useShareWorkbook(
    buildExportSupplierOrderRequest(order.id),
    `Заказ поставщику ${order.number}.xlsx`,
  );

  return [
    {
      label: 'Текст',
      accessibilityLabel: 'Отправить текстом',
      isLoading: text.isRunning,
      onPress: () =>
        text.runAction(() =>
          files.shareText(formatSupplierOrderText(organisation.name, order, items)),
        ),
    },
    {
      label: 'Excel',
      accessibilityLabel: 'Отправить Excel',
      isLoading: workbook.isSharing,
      onPress: workbook.shareWorkbook,
    },
    {
      label: 'PDF',
      accessibilityLabel: 'Отправить PDF',
      isLoading: pdf.isSharing,
      onPress: () =>
        pdf.sharePdf(buildSupplierOrderDocument({ organisation, supplier, order, items })),
    },
  ];
}
