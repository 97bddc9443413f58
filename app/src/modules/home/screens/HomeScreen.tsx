import { formatDayAndMonth, WEEKDAY_NAMES } from '@domkrat/core/common/dateFormat';
import { getWeekdayIndex } from '@domkrat/core/common/localTime';
import { useNavigation } from '@react-navigation/native';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import type { ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { MenuSection } from '../../../navigation/MenuSection';
import { useCurrentEmployee, useOrganisation, useSyncState } from '../../../sync/useCache';
import { IconButton, ScrollContent, Section, TabScreen } from '../../../ui';
import { OwnOrdersSection } from '../../board/components/OwnOrdersSection';
import { NotificationBell } from '../../notifications/components/NotificationBell';
import { EarningsTiles } from '../../payroll/components/EarningsTiles';
import { PendingPayoutsSection } from '../../payroll/components/PendingPayoutsSection';
import { UpcomingBookingsSection } from '../../schedule/components/UpcomingBookingsSection';
import { AttentionSection } from '../components/AttentionSection';
import { RevenueCard } from '../components/RevenueCard';
import { ShortcutRow } from '../components/ShortcutRow';
import { StatusTiles } from '../components/StatusTiles';
import { useFirstStepEntries } from '../hooks/useFirstStepEntries';
import { useTillAttentionEntries } from '../hooks/useTillAttentionEntries';

function ShopFigures(): ReactNode {
  const today = useToday();
  const revenueByDate = useSyncState((state) => state.cache.revenueByDate);

  return (
    <>
      {revenueByDate && <RevenueCard revenueByDate={revenueByDate} today={today} />}
      <StatusTiles />
    </>
  );
}

function FirstStepsSection(): ReactNode {
  return <MenuSection group={{ title: 'Первые шаги', entries: useFirstStepEntries() }} />;
}

function MechanicSections(): ReactNode {
  return (
    <>
      <OwnOrdersSection />
      <UpcomingBookingsSection />
      <ShortcutRow />
      <PendingPayoutsSection />
      <EarningsTiles />
      <AttentionSection />
      <FirstStepsSection />
      <Section title="Автосервис">
        <ShopFigures />
      </Section>
    </>
  );
}

function OfficeSections(): ReactNode {
  return (
    <>
      <PendingPayoutsSection />
      <ShopFigures />
      <ShortcutRow />
      <AttentionSection />
      <FirstStepsSection />
      <UpcomingBookingsSection />
    </>
  );
}

export function HomeScreen(): ReactNode {
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const employee = useCurrentEmployee();
  const today = useToday();
  const tillEntries = useTillAttentionEntries();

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
        <MenuSection group={{ title: 'Срочно', entries: tillEntries }} />
        {employee.role === 'mechanic' ? <MechanicSections /> : <OfficeSections />}
      </ScrollContent>
    </TabScreen>
  );
}
