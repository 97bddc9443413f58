import type { Booking } from '@domkrat/core/schedule/schemas';
import { useNavigation } from '@react-navigation/native';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import type { ReactNode } from 'react';
import { useOpenRequests, useRequestSummary } from '../../hooks/useOpenRequests';
import { ScheduleStrip } from '../ScheduleStrip';

export function RequestStrip({
  onOpenRequest,
}: {
  onOpenRequest: (booking: Booking) => void;
}): ReactNode {
  const navigation = useNavigation();
  const requests = useOpenRequests();
  const summary = useRequestSummary(requests);
  const [firstRequest] = requests;

  return (
    firstRequest && (
      <ScheduleStrip
        tone="brand"
        icon={GlobeIcon}
        text={summary}
        actionLabel="Подтвердить"
        onPress={() =>
          requests.length === 1
            ? onOpenRequest(firstRequest)
            : navigation.navigate('BookingRequests')
        }
      />
    )
  );
}
