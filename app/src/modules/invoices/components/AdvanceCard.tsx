import type { Client } from '@domkrat/core/clients/schemas';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { useState, type ReactNode } from 'react';
import { useHasPermission } from '../../../sync/useCache';
import { Button, Card, Row, Text, ValueRow } from '../../../ui';
import { useClientDebt } from '../../orders/hooks/useClientDebt';
import { useApplyAdvanceWrite } from '../hooks/useAccountWrites';
import { RepaymentSheet } from './RepaymentSheet';

/** Renders no card for a client without an advance. */
export function AdvanceCard({ client }: { client: Client }): ReactNode {
  const canManage = useHasPermission('invoices.manage');
  const hasDebt = useClientDebt(client.id).amount > 0;
  const { sendWrite, isSending } = useApplyAdvanceWrite();
  const [isRepaying, setIsRepaying] = useState(false);

  return (
    <>
      {client.advance_balance > 0 && (
        <Card>
          <ValueRow
            isTotal
            label="Аванс"
            value={formatMoney(client.advance_balance)}
            valueColor="success"
          />
          <Text variant="detail" color="secondary">
            Зачтётся при выдаче следующего заказа
          </Text>
          {canManage && (
            <Row>
              {hasDebt && (
                <Button
                  fill
                  label="Зачесть в долг"
                  variant="outlined"
                  size="small"
                  isLoading={isSending}
                  onPress={() => sendWrite(client.id)}
                />
              )}
              <Button
                fill
                label="Вернуть"
                variant="outlined"
                size="small"
                onPress={() => setIsRepaying(true)}
              />
            </Row>
          )}
        </Card>
      )}
      {isRepaying && <RepaymentSheet client={client} onClose={() => setIsRepaying(false)} />}
    </>
  );
}
