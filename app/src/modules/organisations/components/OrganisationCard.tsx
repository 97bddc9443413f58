import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { ReactNode } from 'react';
import { getRoleLabel } from '../../../common/enumLabels';
import { Badge, Card, Column, Divider, Row, Text, ValueRow } from '../../../ui';
import type { ListedOrganisation } from '../hooks/useOrganisationList';

interface Props {
  organisation: ListedOrganisation;
  /** The card's action. */
  children: ReactNode;
}

export function OrganisationCard({ organisation, children }: Props): ReactNode {
  const { revenue_today, shift_status, expected_cash, unsentCount } = organisation;

  return (
    <Card gap={10}>
      <Row align="flex-start">
        <Column fill gap={2}>
          <Text variant="strong" role="heading">
            {organisation.name}
          </Text>
          <Text variant="detail" color="secondary">
            {getRoleLabel(organisation.role)}
          </Text>
        </Column>
        {organisation.isCurrent && <Badge label="Вы здесь" />}
      </Row>
      <Divider />
      {revenue_today !== undefined && (
        <ValueRow label="Выручка сегодня" value={formatMoney(revenue_today)} />
      )}
      <ValueRow label="Открытые заказы" value={String(organisation.open_order_count)} />
      {expected_cash === undefined ? (
        <ValueRow
          label="Касса"
          value={shift_status === 'open' ? 'Смена открыта' : 'Смена закрыта'}
        />
      ) : (
        <ValueRow label="Наличные в кассе" value={formatMoney(expected_cash)} />
      )}
      {unsentCount > 0 && (
        <Text variant="detail" color="warning">
          Не отправлено правок: {unsentCount}. Они уйдут на сервер, когда вы перейдёте сюда.
        </Text>
      )}
      {children}
    </Card>
  );
}
