import {
  supplyDocumentSchema,
  type GoodsReceiptInput,
  type SupplierOrder,
} from '@domkrat/core/suppliers/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useOnlineWrite } from '../../../api/legacy/useOnlineWrite';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import { FormTextField, ScrollContent, StackScreen } from '../../../ui';
import { SupplierOrderLoader } from '../components/SupplierOrderLoader';
import { SupplyFormFooter } from '../components/SupplyFormFooter';
import { SupplyLinesEditor } from '../components/SupplyLinesEditor';
import { buildCreateOrderRequest, buildUpdateOrderRequest } from '../services/supplierRequests';

function SupplierOrderForm({
  supplierId,
  order,
}: {
  supplierId: string;
  order?: SupplierOrder;
}): ReactNode {
  const navigation = useNavigation();
  const supplier = useRow('suppliers', supplierId);
  const { sendWrite, isSending } = useOnlineWrite<SupplierOrder>();

  const form = useForm<GoodsReceiptInput>({
    resolver: zodResolver(supplyDocumentSchema),
    defaultValues: {
      supplier_id: supplierId,
      comment: order?.comment ?? '',
      lines: order?.lines ?? [],
    },
  });
  const { control, handleSubmit, formState } = form;
  const exitForm = useFormExit(formState.isDirty);

  function openNewOrder(orderId: string): void {
    navigation.dispatch(StackActions.replace('SupplierOrder', { orderId }));
  }

  const submitForm = useFormSubmit(
    handleSubmit,
    ({ supplier_id, lines, comment }) =>
      sendWrite(
        order
          ? buildUpdateOrderRequest(order.id, { lines, comment })
          : buildCreateOrderRequest({ supplier_id, lines, comment }),
      ),
    ({ data }) => exitForm(order ? undefined : () => openNewOrder(data.id)),
  );

  return (
    <StackScreen
      title={order ? `Заказ № ${order.number}` : 'Заказ поставщику'}
      subtitle={supplier?.name}
      footer={
        <SupplyFormFooter
          control={control}
          submitLabel="Сохранить заказ"
          isSending={isSending}
          onSubmit={submitForm}
        />
      }
    >
      <ScrollContent isRefreshable={false}>
        <SupplyLinesEditor form={form} hasReorderButton />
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
