import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactNode } from 'react';
import { useRow, useRows } from '../../../../sync/useCache';
import { FieldFrame, IconButton, ListCard, ListRow, TextField } from '../../../../ui';
import { searchCatalogue } from '../../../catalogue/model/catalogueSearch';

const LABEL = 'Что предложить при замечании';
const MAX_SUGGESTION_COUNT = 4;

interface Props {
  serviceId: string | null | undefined;
  onChange: (serviceId: string | null) => void;
}

export function ServiceField({ serviceId, onChange }: Props): ReactNode {
  const service = useRow('services', serviceId);
  const services = useRows('services');
  const [query, setQuery] = useState('');

  if (service) {
    return (
      <FieldFrame label={LABEL}>
        <ListCard>
          <ListRow
            title={service.name}
            subtitle={joinDetails([formatMoney(service.price), service.archived && 'в архиве'])}
            trailing={
              <IconButton icon={XIcon} label="Отвязать работу" onPress={() => onChange(null)} />
            }
          />
        </ListCard>
      </FieldFrame>
    );
  }

  const hasQuery = query.trim() !== '';
  const matches = hasQuery
    ? searchCatalogue(services, query).filter(({ archived }) => !archived)
    : [];

  return (
    <>
      <TextField
        label={LABEL}
        placeholder="Работа из прайса"
        hint={hasQuery && matches.length === 0 ? 'В прайсе такой работы нет' : undefined}
        value={query}
        onChangeText={setQuery}
      />
      {matches.length > 0 && (
        <ListCard>
          {matches.slice(0, MAX_SUGGESTION_COUNT).map(({ id, name, price }) => (
            <ListRow
              key={id}
              title={name}
              value={formatMoney(price)}
              onPress={() => onChange(id)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
