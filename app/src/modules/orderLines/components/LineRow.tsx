import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { OrderLine } from '@domkrat/core/orders/schemas';
import type { ReactNode } from 'react';
import { useHasPermission, useRow, useRows } from '../../../sync/useCache';
import { ListRow, type PressHandler } from '../../../ui';
import { LineSupplyBadge } from '../../orders/components/LineSupplyBadge';
import { describeLine } from '../model/describeLine';

interface Props {
  line: OrderLine;
  isOrderFinished: boolean;
  onPress: PressHandler | undefined;
}

export function LineRow({ line, isOrderFinished, onPress }: Props): ReactNode {
  const employees = useRows('employees');
  const item = useRow('items', line.item_id);
  const canViewCost = useHasPermission('cost.view');

  return (
    <ListRow
      title={line.name}
      subtitle={describeLine(line, { employees, item, canViewCost, isOrderFinished })}
      value={line.is_client_part ? undefined : formatMoney(line.total)}
      trailing={line.item_id ? <LineSupplyBadge line={line} /> : null}
      onPress={onPress}
    />
  );
}
