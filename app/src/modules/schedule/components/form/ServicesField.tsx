import { formatDuration } from '@domkrat/core/common/dateFormat';
import { buildSearchKey, createQueryMatcher } from '@domkrat/core/common/search';
import { calculateDurationMinutes } from '@domkrat/core/schedule/bookings';
import { compact, countBy, union, xor } from 'es-toolkit';
import { useMemo, useState, type ReactNode } from 'react';
import { sortByName } from '../../../../common/sortByName';
import { listRows } from '../../../../sync/tables';
import { useRows, useTable } from '../../../../sync/useCache';
import { Chip, FieldFrame, Row, SearchField, Text } from '../../../../ui';
import type { BookingForm } from '../../hooks/useBookingForm';
import { getSuggestedDuration, MAX_SUGGESTED_MINUTES } from '../../model/bookingFormValues';

const SUGGESTION_COUNT = 5;

/** Suggests the most frequently booked services. The selection sets the duration. */
export function ServicesField({ form }: { form: BookingForm }): ReactNode {
  const services = useTable('services');
  const bookings = useRows('bookings');
  const [query, setQuery] = useState<string | null>(null);
  const selectedIds = form.values.service_ids;

  const rankedEntries = useMemo(() => {
    const bookingCounts = countBy(
      bookings.flatMap((booking) => booking.service_ids),
      (id) => id,
    );

    return sortByName(listRows(services))
      .filter((service) => !service.archived)
      .sort((first, second) => (bookingCounts[second.id] ?? 0) - (bookingCounts[first.id] ?? 0))
      .map(({ id, name }) => ({ id, searchKey: buildSearchKey([name]) }));
  }, [services, bookings]);
  if (rankedEntries.length === 0) {
    return null;
  }

  function calculateLabourMinutes(ids: string[]): number {
    return calculateDurationMinutes(ids.map((id) => services.get(id)?.labour_hours ?? 0));
  }

  function toggleService(id: string): void {
    const service_ids = xor(selectedIds, [id]);
    const duration_minutes = getSuggestedDuration(calculateLabourMinutes(service_ids));

    form.changeValues({ service_ids, duration_minutes });
    setQuery(null);
  }

  const matchesQuery = createQueryMatcher(query ?? '');
  const suggestedIds = rankedEntries
    .filter(({ searchKey }) => matchesQuery(searchKey))
    .slice(0, SUGGESTION_COUNT)
    .map(({ id }) => id);
  const listedServices = compact(union(suggestedIds, selectedIds).map((id) => services.get(id)));
  const labourMinutes = calculateLabourMinutes(selectedIds);
  const overflowHint = `Работ на ${formatDuration(labourMinutes)}: остаток запишите на другой день`;

  return (
    <FieldFrame
      label="Работы"
      hint={labourMinutes > MAX_SUGGESTED_MINUTES ? overflowHint : undefined}
    >
      {query !== null && (
        <SearchField placeholder="Название работы" value={query} onChange={setQuery} autoFocus />
      )}
      <Row wrap>
        {listedServices.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={selectedIds.includes(id)}
            onPress={() => toggleService(id)}
          />
        ))}
        {query === null && rankedEntries.length > SUGGESTION_COUNT && (
          <Chip label="Другая…" onPress={() => setQuery('')} />
        )}
      </Row>
      {suggestedIds.length === 0 && (
        <Text variant="detail" color="secondary">
          В прайсе такой работы нет. Опишите её в причине обращения.
        </Text>
      )}
    </FieldFrame>
  );
}
