import { formatNumericDate } from '@domkrat/core/common/dateFormat';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { OPERATION_TYPES } from '@domkrat/core/fiscal/receiptQr';
import type { UnmatchedReceipt } from '@domkrat/core/fiscal/unmatchedReceipts';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { useState, type ReactNode } from 'react';
import { useDateTimeFormatter } from '../../../common/useNow';
import { Button, Card, Column, IconTile, Notice, Row, Text } from '../../../ui';
import { useUnmatchedReceiptActions } from '../hooks/useUnmatchedReceiptActions';
import { ReasonSheet } from './ReasonSheet';

const COMMON_REASONS = ['Пробит в другой программе', 'Отменён на кассе'];

const OPERATION_LABELS: Partial<Record<number, string>> = {
  [OPERATION_TYPES.sale]: 'Приход',
  [OPERATION_TYPES.saleReturn]: 'Возврат прихода',
};

function ReceiptHeading({ receipt }: { receipt: UnmatchedReceipt }): ReactNode {
  const details = receipt.fiscal_details;
  const [date, time] = details?.issued_at.split('T') ?? [];
  const issuedAt = date ? `${formatNumericDate(date)} ${time}` : 'касса не отдала его данные';

  return (
    <Row gap={12}>
      <IconTile
        icon={ReceiptIcon}
        tone={receipt.status === 'open' ? 'warning' : 'neutral'}
        size={40}
      />
      <Column fill gap={2}>
        <Row>
          <Text fill variant="rowTitle">
            {(details && OPERATION_LABELS[details.operation_type]) ?? 'Документ кассы'}
          </Text>
          {details && <Text variant="amount">{formatMoney(details.amount)}</Text>}
        </Row>
        <Text variant="detail" color="secondary">
          {`ФД № ${receipt.document_number} · ${issuedAt}`}
        </Text>
      </Column>
    </Row>
  );
}

export function UnmatchedReceiptCard({ receipt }: { receipt: UnmatchedReceipt }): ReactNode {
  const formatDateTime = useDateTimeFormatter();
  const [isDismissing, setIsDismissing] = useState(false);
  const { attachReceipt, sendNewReceipt, dismissReceipt, reopenReceipt } =
    useUnmatchedReceiptActions(receipt);
  const hasCandidates = receipt.candidates.length > 0;

  if (receipt.status === 'dismissed') {
    return (
      <Card gap={12}>
        <ReceiptHeading receipt={receipt} />
        <Text color="secondary">{receipt.dismissal_reason}</Text>
        <Button label="Вернуть в список" variant="outlined" size="small" onPress={reopenReceipt} />
      </Card>
    );
  }

  return (
    <Card gap={12}>
      <ReceiptHeading receipt={receipt} />
      {receipt.candidates.map((candidate) => (
        <Notice
          key={candidate.fiscal_document_id}
          tone="brand"
          title={candidate.order_number ? `Заказ № ${candidate.order_number}` : 'Аванс клиента'}
          value={formatMoney(candidate.amount)}
          message={`Внесено ${formatDateTime(candidate.created_at)}. Это та же оплата?`}
        >
          <Row>
            <Button fill label="Да, та же" size="small" onPress={() => attachReceipt(candidate)} />
            <Button
              fill
              label="Нет, другая"
              variant="outlined"
              size="small"
              onPress={() => sendNewReceipt(candidate)}
            />
          </Row>
        </Notice>
      ))}
      {!hasCandidates && (
        <Text variant="detail" color="secondary">
          Оплаты на эту сумму пока нет.
        </Text>
      )}
      <Button
        label="Оплата не нужна"
        variant={hasCandidates ? 'text' : 'outlined'}
        size="small"
        onPress={() => setIsDismissing(true)}
      />
      {isDismissing && (
        <ReasonSheet
          title="Скрыть чек"
          message={`Чек останется на кассе, но не войдёт в выручку.${hasCandidates ? ' По ожидающим оплатам касса пробьёт новые чеки.' : ''}`}
          commonReasons={COMMON_REASONS}
          submitLabel="Скрыть"
          saveReason={dismissReceipt}
          onClose={() => setIsDismissing(false)}
        />
      )}
    </Card>
  );
}
