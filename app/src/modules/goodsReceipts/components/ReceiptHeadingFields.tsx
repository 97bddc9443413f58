import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { sortByName } from '../../../common/sortByName';
import { useRows } from '../../../sync/useCache';
import { FormDateField, FormSelectField, FormTextField, Row } from '../../../ui';
import { NEW_SUPPLIER, type ReceiptHeading } from '../model/receiptHeading';

export function ReceiptHeadingFields({
  isSupplierFixed,
}: {
  isSupplierFixed?: boolean;
}): ReactNode {
  const { control } = useFormContext<ReceiptHeading>();
  const supplierId = useWatch({ control, name: 'supplier_id' });
  const suppliers = useRows('suppliers').filter(
    ({ id, archived }) => !archived || id === supplierId,
  );
  const options = [
    ...sortByName(suppliers).map(({ id, name }) => ({ value: id, label: name })),
    { value: NEW_SUPPLIER, label: 'Новый поставщик' },
  ];

  return (
    <>
      {!isSupplierFixed && (
        <FormSelectField control={control} name="supplier_id" label="Поставщик" options={options} />
      )}
      {supplierId === NEW_SUPPLIER && (
        <FormTextField control={control} name="new_supplier_name" label="Название поставщика" />
      )}
      <Row gap={12} align="flex-start">
        <FormTextField
          fill
          control={control}
          name="invoice_no"
          label="Номер накладной"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormDateField fill control={control} name="invoice_date" label="Дата накладной" />
      </Row>
    </>
  );
}
