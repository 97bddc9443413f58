import type { SupplierOrder } from '@domkrat/core/suppliers/schemas';
import type { ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import { DraftNotice, FormTextField, ScrollContent, StackScreen } from '../../../ui';
import { SupplierOrderLoader } from '../components/SupplierOrderLoader';
import { SupplyFormFooter } from '../components/SupplyFormFooter';
import { SupplyLinesEditor } from '../components/SupplyLinesEditor';
import { useSupplierOrderForm } from '../hooks/useSupplierOrderForm';

function SupplierOrderForm({
  supplierId,
  order,
}: {
  supplierId: string;
  order?: SupplierOrder;
}): ReactNode {
  const supplier = useRow('suppliers', supplierId);
  const { form, draftOffer, submitForm, isSending } = useSupplierOrderForm(supplierId, order);
  const { control } = form;

  return (
    <StackScreen
      title={order ? `Заказ № ${order.number}` : 'Заказ поставщику'}
      subtitle={supplier?.name}
      footer={
        <SupplyFormFooter
          control={control}
          name="lines"
          submitLabel="Сохранить заказ"
          isSending={isSending}
          onSubmit={submitForm}
        />
      }
    >
      <ScrollContent isRefreshable={false}>
        <DraftNotice offer={draftOffer} />
        <SupplyLinesEditor form={form} />
        <FormTextField
          control={control}
          name="comment"
          label="Комментарий"
          hint="Поставщик увидит его в заказе"
        />
      </ScrollContent>
    </StackScreen>
  );
}

export function SupplierOrderFormScreen(): ReactNode {
  const { supplierId, orderId } = useRouteParams('SupplierOrderForm');

  return orderId ? (
    <SupplierOrderLoader title="Заказ поставщику" orderId={orderId}>
      {(order) => <SupplierOrderForm supplierId={supplierId} order={order} />}
    </SupplierOrderLoader>
  ) : (
    <SupplierOrderForm supplierId={supplierId} />
  );
}
