import type { LocalDate } from '@domkrat/core/common/localTime';
import { useNavigation } from '@react-navigation/native';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CalendarDotIcon } from 'phosphor-react-native/src/icons/CalendarDot';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { GarageIcon } from 'phosphor-react-native/src/icons/Garage';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { UserMinusIcon } from 'phosphor-react-native/src/icons/UserMinus';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useDevice } from '../../../device/DeviceContext';
import { useHasPermission } from '../../../sync/useCache';
import { ActionMenu, IconButton } from '../../../ui';

interface Props {
  date: LocalDate;
  onChangeDate: (date: LocalDate) => void;
}

export function ScheduleHeaderActions({ date, onChangeDate }: Props): ReactNode {
  const navigation = useNavigation();
  const { DatePicker } = useDevice();
  const today = useToday();
  const canEdit = useHasPermission('schedule.edit');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmDate(pickedDate: LocalDate): void {
    setIsPickerOpen(false);
    onChangeDate(pickedDate);
  }

  return (
    <>
      <IconButton
        icon={MagnifyingGlassIcon}
        label="Найти запись"
        onPress={() => navigation.navigate('BookingSearch')}
      />
      <ActionMenu
        actions={[
          { label: 'Выбрать дату', icon: CalendarBlankIcon, onPress: () => setIsPickerOpen(true) },
          date !== today && {
            label: 'Перейти на сегодня',
            icon: CalendarDotIcon,
            onPress: () => onChangeDate(today),
          },
          canEdit && {
            label: 'Отметить отсутствие',
            icon: UserMinusIcon,
            onPress: () => navigation.navigate('AbsenceForm'),
          },
          canEdit && {
            label: 'Графики и отпуска',
            icon: ClockIcon,
            onPress: () => navigation.navigate('WorkingHours'),
          },
          canEdit && {
            label: 'Посты',
            icon: GarageIcon,
            onPress: () => navigation.navigate('Bays'),
          },
        ]}
      />
      {isPickerOpen && (
        <DatePicker value={date} onConfirm={confirmDate} onCancel={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
