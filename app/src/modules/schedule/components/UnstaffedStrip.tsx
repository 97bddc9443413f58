import { useNavigation } from '@react-navigation/native';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';
import { useUnstaffedBookings } from '../hooks/useUnstaffedBookings';
import { formatUnstaffedCount } from '../model/scheduleLabels';
import { ScheduleStrip } from './ScheduleStrip';

export function UnstaffedStrip(): ReactNode {
  const navigation = useNavigation();
  const bookingCount = useUnstaffedBookings().length;

  return (
    bookingCount > 0 && (
      <ScheduleStrip
        tone="error"
        icon={WarningIcon}
        text={formatUnstaffedCount(bookingCount)}
        actionLabel="Перенести"
        onPress={() => navigation.navigate('UnstaffedBookings')}
      />
    )
  );
}
