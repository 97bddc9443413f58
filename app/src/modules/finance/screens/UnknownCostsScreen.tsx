import { joinDetails } from '@domkrat/core/common/joinDetails';
import { useState, type ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { ChipGroup, StackScreen } from '../../../ui';
import { UnknownCostItemList } from '../components/unknownCosts/UnknownCostItemList';
import { UnknownCostLineList } from '../components/unknownCosts/UnknownCostLineList';
import { useReportPeriod } from '../hooks/useReportPeriod';
import { useUnknownCostCounts } from '../hooks/useUnknownCostQueries';

export function UnknownCostsScreen(): ReactNode {
  const routeParams = useRouteParams('UnknownCosts');
  const { range, label } = useReportPeriod();
  const counts = useUnknownCostCounts(range);
  const [listName, setListName] = useState(routeParams?.list === 'items' ? 'items' : 'lines');

  return (
    <StackScreen title="Без закупочной цены" subtitle={listName === 'lines' ? label : 'На сегодня'}>
      <ChipGroup
        options={[
          { value: 'lines', label: joinDetails(['Продано', counts?.line_count.toString()]) },
          { value: 'items', label: joinDetails(['Склад', counts?.item_count.toString()]) },
        ]}
        value={listName}
        onChange={setListName}
      />
      {listName === 'lines' ? <UnknownCostLineList range={range} /> : <UnknownCostItemList />}
    </StackScreen>
  );
}
