import { canBeBusinessAccount } from '@domkrat/core/bankTransfers/statementRules';
import { formatDate } from '@domkrat/core/common/dateFormat';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useRow } from '../../../sync/useCache';
import type { Tone } from '../../../theme';
import { Badge, Card, Row, Text } from '../../../ui';
import type { StatementRow } from '../hooks/useStatementImport';
import { formatInvoiceReference } from '../model/accountLabels';

interface Props {
  row: StatementRow;
  /** Omitted while transfers are being recorded. */
  onSelectClient?: () => void;
}

function getRowStatus({ is_recorded, client_id, payer_account }: StatementRow): {
  label: string;
  tone: Tone;
} {
  if (is_recorded) return { label: 'Внесён', tone: 'success' };
  if (client_id) return { label: 'Новый', tone: 'brand' };

  return canBeBusinessAccount(payer_account)
    ? { label: 'Выберите клиента', tone: 'warning' }
    : { label: 'Не от организации', tone: 'neutral' };
}

export function StatementTransferRow({ row, onSelectClient }: Props): ReactNode {
  const client = useRow('clients', row.client_id);
  const details = [
    formatDate(row.date, useToday()),
    row.number && `№ ${row.number}`,
    formatInvoiceReference(row.invoice_number),
  ];
  const isAssignable = !row.is_recorded && canBeBusinessAccount(row.payer_account);

  return (
    <Card gap={6} onPress={isAssignable ? onSelectClient : undefined}>
      <Row align="flex-start">
        <Text fill variant="rowTitle" numberOfLines={2}>
          {client?.name ?? row.payer_name}
        </Text>
        <Text variant="amount">{formatMoney(row.amount)}</Text>
      </Row>
      <Text variant="detail" color="secondary" numberOfLines={3}>
        {row.purpose}
      </Text>
      <Row wrap justify="space-between">
        <Text variant="detail">{joinDetails(details)}</Text>
        <Badge {...getRowStatus(row)} />
      </Row>
    </Card>
  );
}
