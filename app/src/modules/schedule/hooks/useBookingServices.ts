import type { Service } from '@domkrat/core/catalogue/schemas';
import { buildSearchKey, createQueryMatcher } from '@domkrat/core/common/search';
import { calculateDurationMinutes } from '@domkrat/core/schedule/bookings';
import { compact, countBy, union, xor } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { sortByName } from '../../../common/sortByName';
import { listRows } from '../../../sync/tables';
import { useRows, useTable } from '../../../sync/useCache';
import type { BookingForm } from './useBookingForm';

const SUGGESTION_COUNT = 5;

interface BookingServices {
  /** Null while the search field is hidden. */
  query: string | null;
  setQuery: (query: string) => void;
  isCatalogueEmpty: boolean;
  hasUnlistedServices: boolean;
  hasNoMatch: boolean;
  /** The suggested services, followed by the other selected ones. */
  listedServices: Service[];
  toggleService: (serviceId: string) => void;
}

/** Suggests the most frequently booked services. The selection sets the duration. */
export function useBookingServices(form: BookingForm): BookingServices {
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

  function calculateLabourMinutes(ids: string[]): number {
    return calculateDurationMinutes(ids.map((id) => services.get(id)?.labour_hours ?? 0));
  }

  function toggleService(id: string): void {
    const service_ids = xor(selectedIds, [id]);

    form.changeWork({ service_ids }, calculateLabourMinutes(service_ids));
    setQuery(null);
  }

  const matchesQuery = createQueryMatcher(query ?? '');
  const suggestedIds = rankedEntries
    .filter(({ searchKey }) => matchesQuery(searchKey))
    .slice(0, SUGGESTION_COUNT)
    .map(({ id }) => id);
  const listedServices = compact(union(suggestedIds, selectedIds).map((id) => services.get(id)));

  return {
    query,
    setQuery,
    isCatalogueEmpty: rankedEntries.length === 0,
    hasUnlistedServices: rankedEntries.length > SUGGESTION_COUNT,
    hasNoMatch: suggestedIds.length === 0,
    listedServices,
    toggleService,
  };
}
