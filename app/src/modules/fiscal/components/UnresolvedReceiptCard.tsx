import { SECOND_MS } from '@domkrat/core/common/localTime';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import {
  RECEIPT_RETRY_PERMISSIONS,
  type FiscalDocumentSummary,
} from '@domkrat/core/fiscal/schemas';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { ReceiptXIcon } from 'phosphor-react-native/src/icons/ReceiptX';
import type { ReactNode } from 'react';
import { useNow } from '../../../common/useNow';
import { useHasPermission, useRow } from '../../../sync/useCache';
import { Button, Notice, Text } from '../../../ui';
import { useReceiptRetry } from '../hooks/useReceiptRetry';
import {
  describeUnresolvedReceipt,
  formatRetryCountdown,
  getDocumentKindLabel,
  getReceiptStatusLabel,
  getReceiptStatusTone,
} from '../model/receiptLabels';
import { ReceiptRemedyButton } from './ReceiptRemedyButton';

interface Props {
  receipt: FiscalDocumentSummary;
  /** False on the screen that the button would open. */
  hasRemedyButton?: boolean;
  /** Further actions, below the retry button. */
  children?: ReactNode;
}

function ReceiptCaption({ receipt }: Props): ReactNode {
  const now = useNow(SECOND_MS);
  const orderNumber = useRow('work_orders', receipt.order_id)?.number;
  const subject = orderNumber ? `Заказ № ${orderNumber}` : getDocumentKindLabel(receipt.kind);

  return (
    <Text variant="detail" color="secondary">
      {receipt.status === 'failed' && receipt.next_attempt_at
        ? `${subject} · ${formatRetryCountdown(receipt.next_attempt_at, now)}`
        : subject}
    </Text>
  );
}

export function UnresolvedReceiptCard({
  receipt,
  hasRemedyButton = true,
  children,
}: Props): ReactNode {
  const { retryReceipt, isRetrying } = useReceiptRetry(receipt);
  const canRetry = useHasPermission(RECEIPT_RETRY_PERMISSIONS);
  const isFailed = receipt.status === 'failed';

  return (
    <Notice
      tone={getReceiptStatusTone(receipt.status)}
      icon={isFailed ? ReceiptXIcon : HourglassIcon}
      title={getReceiptStatusLabel(receipt.status)}
      value={formatMoney(receipt.amount)}
      message={describeUnresolvedReceipt(receipt)}
    >
      <ReceiptCaption receipt={receipt} />
      {hasRemedyButton && <ReceiptRemedyButton receipt={receipt} />}
      {canRetry && (isFailed || isRetrying) && (
        <Button
          label="Повторить сейчас"
          variant="outlined"
          size="small"
          icon={ArrowClockwiseIcon}
          isLoading={isRetrying}
          onPress={retryReceipt}
        />
      )}
      {children}
    </Notice>
  );
}
