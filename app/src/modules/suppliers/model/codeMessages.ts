import type { SupplierResponseCode } from '@domkrat/core/suppliers/contract';
import type { CodeMessages } from '../../../api/codeMessage';

export const supplierCodeMessages: CodeMessages<SupplierResponseCode> = {
  duplicate_invoice: ({ invoice_no }) =>
    `Накладную № ${String(invoice_no)} уже принимали. Если это повтор, отмените лишний приход.`,
  item_not_delivered: ({ name }) =>
    `Товар «${String(name)}» у этого поставщика не покупали. Если это ошибка, отмените возврат.`,
  part_not_awaited:
    'Одну из этих запчастей уже заказали, получили или убрали из заказа. Откройте список заново.',
  received_line_returned:
    'Товар, который вы убрали из прихода, уже возвращали поставщику. Сначала отмените этот возврат.',
  supplier_order_locked:
    'Заказ уже отправлен или по нему был приход. Обновите экран и проверьте его.',
  supplier_order_received: 'Этот заказ уже получен. Проверьте приходы по нему.',
  supplier_entry_irreversible: 'Эта запись уже отменена.',
  supplier_has_debt:
    'С поставщиком не закрыты расчёты. В архив можно убрать только при нулевом долге.',
};
