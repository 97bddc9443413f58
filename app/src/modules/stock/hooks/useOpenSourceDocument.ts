import type { StockMovement } from '@domkrat/core/stock/schemas';
import { useNavigation } from '@react-navigation/native';
import { useHasPermission } from '../../../sync/useCache';
import type { PressHandler } from '../../../ui';

/** Returns undefined when a movement or a lot has no document that the employee may open. */
export function useOpenSourceDocument({
  source,
  ref_id,
}: Pick<StockMovement, 'source' | 'ref_id'>): PressHandler | undefined {
  const navigation = useNavigation();
  const canOpenStocktakes = useHasPermission('stock.edit');
  const canOpenSuppliers = useHasPermission('suppliers.manage');

  if (ref_id && (source === 'order' || source === 'refund')) {
    return () => navigation.navigate('Order', { orderId: ref_id });
  }
  if (ref_id && source === 'stocktake' && canOpenStocktakes) {
    return () => navigation.navigate('Stocktake', { stocktakeId: ref_id });
  }
  if (ref_id && (source === 'goods_receipt' || source === 'supplier_return') && canOpenSuppliers) {
    return () => navigation.navigate('SupplierEntry', { entryId: ref_id });
  }
  return undefined;
}
