import { formatDayCount } from '@domkrat/core/common/dateFormat';
import { REMINDER_LEAD_DAYS } from '@domkrat/core/dueServices/schemas';
import { useNavigation } from '@react-navigation/native';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useHasPermission } from '../../../sync/useCache';
import { ChipGroup, PagedList, StackScreen, StateMessage, type Option } from '../../../ui';
import { DueVehicleCard } from '../components/DueVehicleCard';
import { useDueVehicleList, useHasPeriodicServices } from '../hooks/useDueServiceQueries';
import type { DueReason } from '../model/dueLabels';

const REASON_OPTIONS: Option<DueReason>[] = [
  { value: 'interval', label: 'Подошёл срок' },
  { value: 'declined', label: 'Отложили срочное' },
];

function EmptyListMessage({ reason }: { reason: DueReason }): ReactNode {
  const navigation = useNavigation();
  const hasPeriodicServices = useHasPeriodicServices();
  const canEditServices = useHasPermission('stock.edit');

  if (reason === 'interval' && !hasPeriodicServices) {
    return (
      <StateMessage
        icon={CalendarCheckIcon}
        title="Сроки ТО не заданы"
        hint="Укажите у работы в прайсе, как часто её повторять."
        action={
          canEditServices && {
            label: 'Открыть прайс',
            onPress: () => navigation.navigate('Catalogue'),
          }
        }
      />
    );
  }

  return (
    <StateMessage
      icon={CheckCircleIcon}
      tone="success"
      title="Звонить пока некому"
      hint={
        reason === 'interval'
          ? `Автомобиль без записи появится здесь за ${formatDayCount(REMINDER_LEAD_DAYS)} до срока.`
          : 'Здесь появятся те, кто после осмотра отказался от срочного ремонта.'
      }
    />
  );
}

export function DueVehiclesScreen(): ReactNode {
  const today = useToday();
  const [reason, setReason] = useState<DueReason>('interval');
  const list = useDueVehicleList(reason);

  return (
    <StackScreen title="Пора на ТО">
      <ChipGroup options={REASON_OPTIONS} value={reason} onChange={setReason} />
      <PagedList
        key={reason}
        list={list}
        renderRow={(row) => <DueVehicleCard dueVehicle={row} reason={reason} today={today} />}
        emptyState={<EmptyListMessage reason={reason} />}
      />
    </StackScreen>
  );
}
