import type { BalanceResponseCode } from '@domkrat/core/balances/contract';
import type { BankTransferResponseCode } from '@domkrat/core/bankTransfers/contract';
import type { InvoiceResponseCode } from '@domkrat/core/invoices/contract';
import type { CodeMessages } from '../../../api/codeMessage';
import { formatKopecks } from '../../../common/detailValues';

export const invoiceCodeMessages: CodeMessages<
  InvoiceResponseCode | BankTransferResponseCode | BalanceResponseCode
> = {
  order_client_mismatch: ({ order_number }) =>
    `Заказ № ${String(order_number)} оформлен на другого клиента. Уберите его из счёта.`,
  order_not_billable: ({ order_number }) =>
    `По заказу № ${String(order_number)} нечего оплачивать. Уберите его из счёта.`,
  order_invoiced: ({ order_number, invoice_number }) =>
    `Заказ № ${String(order_number)} уже входит в счёт № ${String(invoice_number)}. Сначала отмените этот счёт.`,
  invoice_cancelled: 'Этот счёт уже отменён.',
  reminder_without_invoice:
    'Организации напоминают только о выставленных счетах. Сначала выставьте счёт.',
  bank_account_mismatch: 'Номер счёта не подходит к БИК. Сверьте каждую цифру в обоих.',

  client_not_company:
    'Перевод от частного лица проводится через кассу: «К оплате» в заказе, способ «Перевод».',
  transfer_date_in_future: 'Эта дата ещё не наступила. Укажите день, когда прошёл перевод.',
  transfer_already_recorded: 'Перевод с этим номером, датой и суммой уже внесён.',
  transfer_not_reversible: 'Этот перевод уже отменён.',
  transfer_partly_repaid:
    'Часть этих денег уже вернули клиенту. Чтобы отменить перевод, сначала отмените возврат аванса.',
  invoice_client_mismatch: 'Счёт выставлен другому клиенту. Выберите другой счёт.',
  amount_exceeds_advance: ({ advance_balance }) =>
    `Можно вернуть не больше ${formatKopecks(advance_balance)}.`,
  statement_unreadable: ({ number }) =>
    typeof number === 'string'
      ? `В документе № ${number} не читается дата или сумма. Выгрузите выписку из банка заново.`
      : 'Это не выписка или файл повреждён. Выгрузите из банка выписку в формате 1С: обычно это kl_to_1c.txt.',

  order_without_debt: 'По этому заказу уже нет долга.',
  debt_not_written_off: 'Списание уже отменено.',
  opening_debt_not_cancellable: 'По этому долгу уже есть оплата или списание. Сначала отмените их.',
  points_below_zero: 'У клиента нет столько баллов.',
};
