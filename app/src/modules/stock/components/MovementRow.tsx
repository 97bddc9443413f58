import { joinDetails } from '@domkrat/core/common/joinDetails';
import type { Unit } from '@domkrat/core/common/quantity';
import type { StockMovement } from '@domkrat/core/stock/schemas';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useHasPermission, useRow } from '../../../sync/useCache';
import { Icon, ListRow, Row, Text, type PressHandler } from '../../../ui';
import { formatMovementTitle, formatQuantityChange } from '../model/stockLabels';

/** Returns undefined when the movement has no document that the employee may open. */
function useOpenSourceDocument({ source, ref_id }: StockMovement): PressHandler | undefined {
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

export function MovementRow({
  movement,
  unit,
}: {
  movement: StockMovement;
  unit: Unit;
}): ReactNode {
  const formatDateTime = useDateTimeFormatter();
  const author = useRow('employees', movement.created_by);
  const openSourceDocument = useOpenSourceDocument(movement);
  const timeAndAuthor = joinDetails([formatDateTime(movement.at), author?.name]);

  return (
    <ListRow
      title={formatMovementTitle(movement)}
      subtitle={compact([movement.comment, timeAndAuthor]).join('\n')}
      trailing={
        <Row gap={4}>
          <Text variant="amount" color={movement.qty > 0 ? 'success' : 'text'}>
            {formatQuantityChange(movement.qty, unit)}
          </Text>
          {openSourceDocument && <Icon icon={CaretRightIcon} size={16} color="secondary" />}
        </Row>
      }
      onPress={openSourceDocument}
    />
  );
}
