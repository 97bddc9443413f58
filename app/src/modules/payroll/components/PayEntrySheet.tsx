import { formatMonth } from '@domkrat/core/common/dateFormat';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { getReversalErrorCode } from '@domkrat/core/payroll/payEntries';
import type { PayEntry } from '@domkrat/core/payroll/schemas';
import type { ReactNode } from 'react';
import { getPaymentSourceLabel } from '../../../common/enumLabels';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useHasPermission, useRow } from '../../../sync/useCache';
import { Badge, Card, Row, Sheet, Text, ValueRow } from '../../../ui';
import { getPayEntryTitle } from '../model/payEntryTexts';
import { getPayEntryStatus } from '../model/payLabels';
import { ReversePayEntryButton } from './ReversePayEntryButton';

export function PayEntrySheet({
  entry,
  onClose,
}: {
  entry: PayEntry;
  onClose: () => void;
}): ReactNode {
  const formatInstant = useDateTimeFormatter();
  const author = useRow('employees', entry.created_by);
  const canReverse = useHasPermission('payroll.manage') && getReversalErrorCode(entry) === null;
  const status = getPayEntryStatus(entry);

  return (
    <Sheet
      title={getPayEntryTitle(entry)}
      onClose={onClose}
      footer={canReverse && <ReversePayEntryButton entry={entry} onReversed={onClose} />}
    >
      <Row wrap justify="space-between">
        <Text variant="display">{formatMoney(entry.amount)}</Text>
        {status && <Badge {...status} />}
      </Row>
      {!!entry.comment && <Text>{entry.comment}</Text>}
      <Card>
        <ValueRow label="Месяц" value={formatMonth(entry.period)} />
        {entry.payment_source && (
          <ValueRow label="Откуда деньги" value={getPaymentSourceLabel(entry.payment_source)} />
        )}
        {author && <ValueRow label="Автор" value={author.name} />}
        <ValueRow label="Записано" value={formatInstant(entry.created_at)} />
        {!!entry.confirmed_at && (
          <ValueRow label="Получено" value={formatInstant(entry.confirmed_at)} />
        )}
        {!!entry.reversed_at && (
          <ValueRow label="Отменено" value={formatInstant(entry.reversed_at)} />
        )}
      </Card>
    </Sheet>
  );
}
