import { formatDayAndMonth, WEEKDAY_NAMES } from '@domkrat/core/common/dateFormat';
import { getWeekdayIndex } from '@domkrat/core/common/localTime';
import type { ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useOrganisation, useSyncState } from '../../../sync/useCache';
import { ScrollContent, TabScreen } from '../../../ui';
import { RevenueCard } from '../components/RevenueCard';

export function HomeScreen(): ReactNode {
  const organisation = useOrganisation();
  const today = useToday();
  const revenueByDate = useSyncState((state) => state.cache.revenueByDate);

  return (
    <TabScreen
      title={organisation.name}
      subtitle={`${WEEKDAY_NAMES[getWeekdayIndex(today)]}, ${formatDayAndMonth(today)}`}
    >
      <ScrollContent>
        {revenueByDate && <RevenueCard revenueByDate={revenueByDate} today={today} />}
      </ScrollContent>
    </TabScreen>
  );
}
