import { formatDayAndMonth, WEEKDAY_NAMES } from '@domkrat/core/common/dateFormat';
import { getWeekdayIndex } from '@domkrat/core/common/localTime';
import { useNavigation } from '@react-navigation/native';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import type { ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { MenuSection } from '../../../navigation/MenuSection';
import { useCurrentEmployee, useOrganisation, useSyncState } from '../../../sync/useCache';
import { IconButton, ScrollContent, TabScreen } from '../../../ui';
import { NotificationBell } from '../../notifications/components/NotificationBell';
import { EarningsTiles } from '../../payroll/components/EarningsTiles';
import { PendingPayoutsSection } from '../../payroll/components/PendingPayoutsSection';
import { UpcomingBookingsSection } from '../../schedule/components/UpcomingBookingsSection';
import { RevenueCard } from '../components/RevenueCard';
import { ShortcutRow } from '../components/ShortcutRow';
import { StatusTiles } from '../components/StatusTiles';
import { useAttentionEntries } from '../hooks/useAttentionEntries';
import { useFirstStepEntries } from '../hooks/useFirstStepEntries';

export function HomeScreen(): ReactNode {
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const employee = useCurrentEmployee();
  const today = useToday();
  const revenueByDate = useSyncState((state) => state.cache.revenueByDate);
  const firstStepEntries = useFirstStepEntries();
  const attentionEntries = useAttentionEntries();

  return (
    <TabScreen
      title={organisation.name}
      subtitle={`${WEEKDAY_NAMES[getWeekdayIndex(today)]}, ${formatDayAndMonth(today)}`}
      actions={
        <>
          <IconButton
            icon={CalendarBlankIcon}
            label="Расписание"
            onPress={() => navigation.navigate('Schedule')}
          />
          <NotificationBell />
        </>
      }
    >
      <ScrollContent>
        <PendingPayoutsSection />
        {revenueByDate && <RevenueCard revenueByDate={revenueByDate} today={today} />}
        <StatusTiles />
        <ShortcutRow />
        {employee.role === 'mechanic' && <EarningsTiles />}
        <MenuSection group={{ title: 'Требует внимания', entries: attentionEntries }} />
        <MenuSection group={{ title: 'Первые шаги', entries: firstStepEntries }} />
        <UpcomingBookingsSection />
      </ScrollContent>
    </TabScreen>
  );
}
