import type { ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { StockEntryForm } from '../components/StockEntryForm';

export function SupplierReturnScreen(): ReactNode {
  const { supplierId } = useRouteParams('SupplierReturn');

  return <StockEntryForm type="return" supplierId={supplierId} />;
}
