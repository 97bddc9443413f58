import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../../ui';
import { useClientBookings } from '../hooks/useClientBookings';
import { BookingListSection } from './BookingListSection';

export function ClientBookingsSection({ clientId }: { clientId: string }): ReactNode {
  const navigation = useNavigation();
  const { bookings, hasNextPage, loadNextPage } = useClientBookings(clientId);

  return (
    <BookingListSection
      bookings={bookings}
      emptyText="Предстоящих записей нет"
      onAdd={() => navigation.navigate('BookingForm', { clientId })}
    >
      {hasNextPage && (
        <Button label="Показать более ранние" variant="text" size="small" onPress={loadNextPage} />
      )}
    </BookingListSection>
  );
}
