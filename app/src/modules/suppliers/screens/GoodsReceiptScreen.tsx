import type { ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { StockEntryForm } from '../components/StockEntryForm';
import { SupplierOrderLoader } from '../components/SupplierOrderLoader';

export function GoodsReceiptScreen(): ReactNode {
  const { supplierId, orderId } = useRouteParams('GoodsReceipt');

  return orderId ? (
    <SupplierOrderLoader title="Приход" orderId={orderId}>
      {(order) => <StockEntryForm type="goods_receipt" supplierId={supplierId} order={order} />}
    </SupplierOrderLoader>
  ) : (
    <StockEntryForm type="goods_receipt" supplierId={supplierId} />
  );
}
