import { isMarkingFailure } from '@domkrat/core/fiscal/failureReasons';
import {
  CODE_REPLACEMENT_PERMISSIONS,
  type FiscalDocumentSummary,
} from '@domkrat/core/fiscal/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useHasPermission, useRow } from '../../../sync/useCache';
import { Button } from '../../../ui';

/** Opens the screen that removes the cause of the failure, when the app has one. */
export function ReceiptRemedyButton({ receipt }: { receipt: FiscalDocumentSummary }): ReactNode {
  const navigation = useNavigation();
  const canReplaceCodes = useHasPermission(CODE_REPLACEMENT_PERMISSIONS);
  const canAttachReceipts = useHasPermission('settings.manage');
  const order = useRow('work_orders', receipt.order_id);
  const hasCodes =
    (receipt.kind === 'settlement' || receipt.kind === 'return') &&
    order?.status === 'closed' &&
    order.lines.some((line) => line.marking_codes.length > 0);

  if (canReplaceCodes && hasCodes && isMarkingFailure(receipt.failure_reason)) {
    return (
      <Button
        label="Исправить коды"
        size="small"
        onPress={() => navigation.navigate('ReceiptCodes', { documentId: receipt.id })}
      />
    );
  }

  return (
    canAttachReceipts &&
    receipt.failure_reason === 'possible_duplicate' && (
      <Button
        label="Сравнить чеки"
        size="small"
        onPress={() => navigation.navigate('UnmatchedReceipts')}
      />
    )
  );
}
