import { buildSearchKey, createQueryMatcher } from '@domkrat/core/common/search';
import type { SaveOnlineBookingInput } from '@domkrat/core/onlineBooking/schemas';
import { useNavigation } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import { WrenchIcon } from 'phosphor-react-native/src/icons/Wrench';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { sortByName } from '../../../common/sortByName';
import { useRows } from '../../../sync/useCache';
import { Chip, FieldFrame, Row, SearchField, StateMessage, Text } from '../../../ui';

const MAX_MATCH_COUNT = 12;

export function OfferedServicesField({
  control,
}: {
  control: Control<SaveOnlineBookingInput>;
}): ReactNode {
  const navigation = useNavigation();
  const { field, fieldState } = useController({ control, name: 'service_ids' });
  const services = sortByName(useRows('services')).filter((service) => !service.archived);
  const [query, setQuery] = useState('');

  if (services.length === 0) {
    return (
      <StateMessage
        icon={WrenchIcon}
        title="В прайсе пока нет работ"
        hint="Добавьте работы, на которые клиенты смогут записаться."
        action={{ label: 'Открыть прайс', onPress: () => navigation.navigate('Catalogue') }}
      />
    );
  }

  const matchesQuery = createQueryMatcher(query);
  const matches = services.filter(({ name }) => matchesQuery(buildSearchKey([name])));
  const listedIds = new Set([
    ...field.value,
    ...matches.slice(0, MAX_MATCH_COUNT).map(({ id }) => id),
  ]);

  return (
    <FieldFrame label="Работы на странице записи" error={fieldState.error?.message}>
      {services.length > MAX_MATCH_COUNT && (
        <SearchField placeholder="Найти другую работу" value={query} onChange={setQuery} />
      )}
      <Row wrap>
        {services
          .filter(({ id }) => listedIds.has(id))
          .map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={field.value.includes(id)}
              onPress={() => field.onChange(xor(field.value, [id]))}
            />
          ))}
      </Row>
      <Text variant="detail" color="secondary">
        {matches.length === 0
          ? 'В прайсе такой работы нет. Проверьте название.'
          : 'Цены и длительность берутся из прайса. На работу без нормы времени отводится час.'}
      </Text>
    </FieldFrame>
  );
}
