import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatNumber } from '@domkrat/core/common/numberFormat';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactNode } from 'react';
import { useRow } from '../../../sync/useCache';
import { Button, ListCard, ListRow, Section } from '../../../ui';
import { formatPoints } from '../../clients/model/clientLabels';

interface Props {
  clientId: string | null;
  onChoose: () => void;
  onRemove: () => void;
}

export function BuyerSection({ clientId, onChoose, onRemove }: Props): ReactNode {
  const client = useRow('clients', clientId);
  const action = client ? (
    <Button
      label="Убрать"
      accessibilityLabel="Убрать клиента"
      variant="text"
      size="small"
      onPress={onRemove}
    />
  ) : (
    <Button label="+ Клиент" variant="text" size="small" onPress={onChoose} />
  );

  return (
    <Section title={client ? 'Покупатель' : 'Без клиента'} action={action}>
      {client && (
        <ListCard>
          <ListRow
            icon={UserIcon}
            title={client.name}
            subtitle={joinDetails([
              client.loyalty_points > 0 && formatPoints(client.loyalty_points),
              client.goods_discount_pct > 0 && `скидка ${formatNumber(client.goods_discount_pct)}%`,
            ])}
            onPress={onChoose}
          />
        </ListCard>
      )}
    </Section>
  );
}
