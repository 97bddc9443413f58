import type { ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { SupplierOrderLoader } from '../../suppliers/components/SupplierOrderLoader';
import { ReceiptEditor } from '../components/ReceiptEditor';

export function NewGoodsReceiptScreen(): ReactNode {
  return <ReceiptEditor file={useRouteParams('NewGoodsReceipt')?.file} />;
}

export function GoodsReceiptScreen(): ReactNode {
  const { supplierId, orderId } = useRouteParams('GoodsReceipt');

  return orderId ? (
    <SupplierOrderLoader title="Приход" orderId={orderId}>
      {(order) => <ReceiptEditor supplierId={supplierId} order={order} />}
    </SupplierOrderLoader>
  ) : (
    <ReceiptEditor supplierId={supplierId} />
  );
}
