import { createBankTransferSchema } from '@domkrat/core/bankTransfers/schemas';
import type { Client } from '@domkrat/core/clients/schemas';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { formatInvoiceTitle } from '@domkrat/core/invoices/invoiceLabels';
import type { InvoiceSummary } from '@domkrat/core/invoices/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useToday } from '../../../common/useNow';
import { showToast } from '../../../stores/toastStore';
import { ChipGroup, FormDateField, FormMoneyField, FormTextField } from '../../../ui';
import { MoneyFormSheet } from '../../../ui/MoneyFormSheet';
import { useTransferWrite } from '../hooks/useAccountWrites';

interface Props {
  client: Client;
  /** The unpaid ones, oldest first. */
  invoices: InvoiceSummary[];
  onClose: () => void;
}

export function TransferFormSheet({ client, invoices, onClose }: Props): ReactNode {
  const today = useToday();
  const moneyWrite = useTransferWrite();
  const { control, handleSubmit, formState, setValue, resetField } = useForm({
    resolver: zodResolver(createBankTransferSchema),
    defaultValues: {
      client_id: client.id,
      invoice_id: invoices[0]?.id ?? null,
      amount: invoices[0]?.amount_due,
      date: today,
      number: '',
    },
  });
  const invoiceId = useWatch({ control, name: 'invoice_id' });
  const isAmountTyped = formState.dirtyFields.amount;

  const submitForm = useFormSubmit(
    handleSubmit,
    moneyWrite.sendWrite,
    ({ data: { unallocated_amount } }) => {
      showToast(
        'success',
        'Перевод внесён',
        unallocated_amount > 0 ? `${formatMoney(unallocated_amount)} — в аванс` : undefined,
      );
      onClose();
    },
  );

  function selectInvoice(id: string | null): void {
    const invoice = invoices.find((candidate) => candidate.id === id);

    setValue('invoice_id', id);
    if (invoice && !isAmountTyped) {
      resetField('amount', { defaultValue: invoice.amount_due });
    }
  }

  const invoiceOptions = invoices.map((invoice) => ({
    value: invoice.id,
    label: `${formatInvoiceTitle(invoice)} · ${formatMoney(invoice.amount_due)}`,
  }));
  return (
    <MoneyFormSheet
      title="Перевод от клиента"
      submitLabel="Внести"
      moneyWrite={moneyWrite}
      hasUnsavedInput={formState.isDirty}
      onSubmit={submitForm}
      onClose={onClose}
    >
      {invoices.length > 0 && (
        <ChipGroup
          layout="wrap"
          options={[...invoiceOptions, { value: null, label: 'Без счёта' }]}
          value={invoiceId}
          onChange={selectInvoice}
        />
      )}
      <FormMoneyField
        control={control}
        name="amount"
        label="Сумма"
        hint={`Погасит ${invoiceId ? 'счёт, затем ' : ''}самые старые долги. Остаток станет авансом`}
      />
      <FormDateField control={control} name="date" label="Дата поступления" maxDate={today} />
      <FormTextField
        control={control}
        name="number"
        label="Номер платёжного поручения"
        inputMode="numeric"
      />
    </MoneyFormSheet>
  );
}
