import { multiplyAmount } from '@domkrat/core/common/money';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { listOrderMechanicIds } from '@domkrat/core/orders/listOrderMechanicIds';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { sumBy } from 'es-toolkit';
import { WrenchIcon } from 'phosphor-react-native/src/icons/Wrench';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRow } from '../../../sync/useCache';
import { Button, OptionSheet, Row, Text } from '../../../ui';
import { OrderMarginText } from '../../orders/components/OrderMarginText';
import { useMechanicOptions } from '../../orders/hooks/useMechanicOptions';
import { useOrderRepair } from '../../orders/hooks/useOrderRepair';
import { useAllLinesEditor } from '../hooks/useAllLinesEditor';
import { DiscountSheet } from './DiscountSheet';

/** The discount and the mechanic of the whole order. */
export function TotalControls({ order }: { order: WorkOrder }): ReactNode {
  const { canAssignMechanic, canSetDiscount, updateAllLines } = useAllLinesEditor(order);
  const mechanicOptions = useMechanicOptions();
  const mechanicIds = listOrderMechanicIds(order);
  const onlyMechanic = useRow('employees', mechanicIds.length === 1 ? mechanicIds[0] : null);
  const [openSheet, setOpenSheet] = useState<'mechanic' | 'discount' | null>(
    useOrderRepair().discountValues ? 'discount' : null,
  );

  const discountAmount =
    sumBy(order.lines, (line) => multiplyAmount(line.price, line.qty)) - order.total;

  return (
    <>
      {discountAmount > 0 && !canSetDiscount && (
        <Text variant="detail" color="secondary">
          {order.kind === 'warranty' ? 'За счёт сервиса' : 'Учтена скидка'}{' '}
          {formatMoney(discountAmount)}
        </Text>
      )}
      <OrderMarginText order={order} />
      {(canAssignMechanic || canSetDiscount) && (
        <Row wrap justify="space-between" style={styles.buttons}>
          {canAssignMechanic && (
            <Button
              label={onlyMechanic?.name ?? 'Механик на всё'}
              accessibilityLabel="Механик на весь заказ"
              icon={WrenchIcon}
              variant="text"
              size="small"
              onPress={() => setOpenSheet('mechanic')}
            />
          )}
          {canSetDiscount && (
            <Button
              label={discountAmount > 0 ? `Скидка ${formatMoney(discountAmount)}` : 'Скидка'}
              accessibilityLabel="Скидка на весь заказ"
              variant="text"
              size="small"
              onPress={() => setOpenSheet('discount')}
            />
          )}
        </Row>
      )}
      {openSheet === 'mechanic' && (
        <OptionSheet
          title="Механик на весь заказ"
          options={mechanicOptions}
          value={onlyMechanic?.id}
          onSelect={(mechanic_id) => updateAllLines({ mechanic_id })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'discount' && (
        <DiscountSheet order={order} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}

// The touch targets are taller than their labels and replace the gaps around them.
const styles = StyleSheet.create({ buttons: { marginVertical: -8 } });
