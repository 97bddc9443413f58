import type { ReactNode } from 'react';
import { Chip, FieldFrame, Row, SearchField, Text } from '../../../../ui';
import type { BookingForm } from '../../hooks/useBookingForm';
import { useBookingServices } from '../../hooks/useBookingServices';

export function ServicesField({ form }: { form: BookingForm }): ReactNode {
  const {
    query,
    setQuery,
    isCatalogueEmpty,
    hasUnlistedServices,
    hasNoMatch,
    listedServices,
    toggleService,
  } = useBookingServices(form);

  if (isCatalogueEmpty) {
    return null;
  }

  return (
    <FieldFrame label="Работы">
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
