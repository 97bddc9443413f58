import { formatDuration } from '@domkrat/core/common/dateFormat';
import type { ReactNode } from 'react';
import { Chip, FieldFrame, Row, SearchField, Text } from '../../../../ui';
import type { BookingForm } from '../../hooks/useBookingForm';
import { useBookingServices } from '../../hooks/useBookingServices';
import { MAX_SUGGESTED_MINUTES } from '../../model/bookingFormValues';

export function ServicesField({ form }: { form: BookingForm }): ReactNode {
  const {
    query,
    setQuery,
    isCatalogueEmpty,
    hasUnlistedServices,
    hasNoMatch,
    listedServices,
    labourMinutes,
    toggleService,
  } = useBookingServices(form);

  if (isCatalogueEmpty) {
    return null;
  }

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
            isSelected={form.values.service_ids.includes(id)}
            onPress={() => toggleService(id)}
          />
        ))}
        {query === null && hasUnlistedServices && (
          <Chip label="Другая…" onPress={() => setQuery('')} />
        )}
      </Row>
      {hasNoMatch && (
        <Text variant="detail" color="secondary">
          В прайсе такой работы нет. Опишите её в причине обращения.
        </Text>
      )}
    </FieldFrame>
  );
}
