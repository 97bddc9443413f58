import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { FiscalResponseCode } from '@domkrat/core/fiscal/contract';
import { describeFailure } from '@domkrat/core/fiscal/failureReasons';
import { OPERATION_TYPES } from '@domkrat/core/fiscal/receiptQr';
import { PATENT_VAT_MESSAGE } from '@domkrat/core/organisations/taxes';
import type { CodeMessages } from '../../../api/codeMessage';

export const fiscalCodeMessages: CodeMessages<FiscalResponseCode> = {
  register_unavailable: ({ reason }) => describeFailure(String(reason)),
  receipt_already_resolved: 'Этот чек уже пробит. Больше ничего делать не нужно.',
  receipt_already_recorded: 'Чек с такими ФН и ФД уже записан для другой оплаты.',
  unmatched_receipt_changed: 'С этим чеком уже разобрался коллега. Обновите список.',
  marking_code_not_replaceable:
    'Чек сейчас на кассе или код уже заменён. Проверьте чек и повторите.',
  marking_code_registered: 'Этот код уже пробит при продаже. Чек можно пробить только без кода.',
  patent_with_vat: `${PATENT_VAT_MESSAGE}.`,
  receipt_amount_mismatch: ({ amount, expected_amount }) =>
    `Это чек на ${formatMoney(Number(amount))}, а нужен на ${formatMoney(Number(expected_amount))}.`,
  receipt_operation_mismatch: ({ expected_operation_type }) =>
    expected_operation_type === OPERATION_TYPES.sale
      ? 'Нужен чек с признаком «Приход».'
      : 'Нужен чек с признаком «Возврат прихода».',
};
