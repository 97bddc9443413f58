import { formatCount } from '@domkrat/core/common/numberFormat';
import type { DateRange } from '@domkrat/core/finance/dateRanges';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';
import { ListCard, ListRow } from '../../../../ui';
import { useUnknownCostCounts } from '../../hooks/useUnknownCostQueries';

/** Says which figures rest on a missing cost, and opens the rows to complete. */
export function UnknownCostsNotice({ range }: { range: DateRange }): ReactNode {
  const navigation = useNavigation();
  const { line_count = 0, item_count = 0 } = useUnknownCostCounts(range) ?? {};
  if (line_count + item_count === 0) {
    return null;
  }

  const subjects = compact([
    line_count > 0 &&
      formatCount(line_count, ['проданной запчасти', 'проданных запчастей', 'проданных запчастей']),
    item_count > 0 && `${formatCount(item_count, ['товара', 'товаров', 'товаров'])} на складе`,
  ]);

  return (
    <ListCard>
      <ListRow
        icon={WarningIcon}
        iconTone="warning"
        title={line_count > 0 ? 'Прибыль завышена' : 'Склад оценён не полностью'}
        subtitle={`Нет закупочной цены у ${subjects.join(' и ')}`}
        onPress={() =>
          navigation.navigate('UnknownCosts', { list: line_count > 0 ? 'lines' : 'items' })
        }
      />
    </ListCard>
  );
}
