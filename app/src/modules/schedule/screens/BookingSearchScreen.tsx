import { joinDetails } from '@domkrat/core/common/joinDetails';
import { listJobParts } from '@domkrat/core/schedule/jobs';
import type { Booking } from '@domkrat/core/schedule/schemas';
import { useNavigation } from '@react-navigation/native';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRows } from '../../../sync/useCache';
import { SCREEN_PADDING } from '../../../theme';
import {
  Badge,
  Button,
  Card,
  NoMatchMessage,
  Notice,
  Row,
  SearchField,
  SkeletonList,
  StackScreen,
  StateMessage,
  Text,
  VirtualList,
} from '../../../ui';
import { PlateBadge } from '../../clients/components/PlateBadge';
import { useBookingDescriber } from '../hooks/useBookingDescriber';
import { useBookingSearch } from '../hooks/useBookingSearch';
import { useJobFormatter } from '../hooks/useSlotFormatter';

function SearchResults({ query }: { query: string }): ReactNode {
  const navigation = useNavigation();
  const cachedBookings = useRows('bookings');
  const describeBooking = useBookingDescriber();
  const formatJob = useJobFormatter();
  const { bookings, history, isTooBroad } = useBookingSearch(query);
  const isLoading = !history.error && (!history.rows || history.hasNextPage);

  function renderBooking(booking: Booking): ReactElement {
    const { vehicle, vehicleName, clientName, workText, state } = describeBooking(booking);
    const { timeText, resourceText } = formatJob(listJobParts(cachedBookings, booking));

    return (
      <Card gap={4} onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}>
        <Row align="flex-start">
          <Text fill variant="rowTitle">
            {timeText}
          </Text>
          <Badge {...state} />
        </Row>
        <Row>
          {vehicle && <PlateBadge vehicle={vehicle} />}
          <Text fill numberOfLines={2}>
            {joinDetails([clientName, vehicleName])}
          </Text>
        </Row>
        <Text variant="detail" color="secondary" numberOfLines={2}>
          {joinDetails([resourceText, workText])}
        </Text>
      </Card>
    );
  }

  const footer = (
    <>
      {isLoading && <SkeletonList rowCount={1} />}
      {history.error && (
        <Notice tone="neutral" message="Не удалось загрузить записи старше 30 дней.">
          <Button label="Повторить" variant="outlined" size="small" onPress={history.refetch} />
        </Notice>
      )}
      {isTooBroad && !history.error && (
        <Notice tone="neutral" message="Уточните запрос, чтобы найти записи старше 30 дней." />
      )}
    </>
  );

  return (
    <VirtualList
      rows={bookings}
      renderRow={renderBooking}
      emptyState={!isLoading && <NoMatchMessage />}
      footer={footer}
      onEndReached={history.loadNextPage}
    />
  );
}

export function BookingSearchScreen(): ReactNode {
  const [query, setQuery] = useState('');

  return (
    <StackScreen title="Поиск записи">
      <View style={styles.search}>
        <SearchField
          placeholder="Имя, телефон или госномер"
          value={query}
          onChange={setQuery}
          autoFocus
        />
      </View>
      {query.trim() === '' ? (
        <StateMessage
          icon={MagnifyingGlassIcon}
          tone="neutral"
          title="Любая запись"
          hint="Найдутся и прошлые, и отменённые, и клиенты без карточки."
        />
      ) : (
        <SearchResults query={query} />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SCREEN_PADDING, paddingTop: 6 } });
