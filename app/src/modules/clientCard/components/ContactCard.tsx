import type { Client } from '@domkrat/core/clients/schemas';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatPhone } from '@domkrat/core/common/phone';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Avatar, CallButton, Card, Column, Divider, Row, Text } from '../../../ui';
import { formatClientPhone } from '../../clients/model/clientLabels';
import { formatDiscounts } from '../../orders/model/orderLabels';

function listDetails(client: Client): string[] {
  const { tax_id, kpp, address } = client;
  const identifiers = joinDetails([tax_id && `ИНН ${tax_id}`, kpp && `КПП ${kpp}`]);

  return compact([identifiers, address, formatDiscounts(client)]);
}

export function ContactCard({ client }: { client: Client }): ReactNode {
  const details = listDetails(client);

  return (
    <Card gap={10}>
      <Row gap={12}>
        {client.kind !== 'company' && <Avatar name={client.name} size={48} />}
        <Column fill>
          <Text variant={client.kind === 'company' ? 'rowTitle' : 'heading'}>{client.name}</Text>
          <Text color="secondary" selectable>
            {formatClientPhone(client)}
          </Text>
        </Column>
        {client.phone !== null && <CallButton phone={client.phone} />}
      </Row>
      {client.extra_phones.map((phone) => (
        <Row key={phone} gap={12}>
          <Column fill>
            <Text selectable>{formatPhone(phone)}</Text>
            <Text variant="detail" color="secondary">
              Дополнительный телефон
            </Text>
          </Column>
          <CallButton phone={phone} />
        </Row>
      ))}
      {client.phone === null && client.phone_suffix !== null && (
        <Text variant="detail" color="secondary">
          Контакты скрыты. Позвонить можно из заказа, который ещё не выдан.
        </Text>
      )}
      {(details.length > 0 || client.notes !== '') && <Divider />}
      {details.length > 0 && (
        <Text variant="detail" color="secondary" selectable>
          {details.join('\n')}
        </Text>
      )}
      {client.notes !== '' && <Text>{client.notes}</Text>}
    </Card>
  );
}
