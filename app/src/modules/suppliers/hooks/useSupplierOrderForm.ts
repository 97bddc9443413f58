import {
  supplyDocumentSchema,
  type SupplierOrder,
  type SupplyDocumentInput,
} from '@domkrat/core/suppliers/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import type { DraftOffer } from '../../../drafts/useDraft';
import { useFormDraft } from '../../../drafts/useFormDraft';
import {
  buildCreateSupplierOrderRequest,
  buildUpdateSupplierOrderRequest,
} from '../services/supplierOrderRequests';
import type { SupplyForm } from './useSupplyLines';

interface SupplierOrderForm {
  form: SupplyForm;
  draftOffer: DraftOffer | undefined;
  submitForm: () => Promise<void>;
  isSending: boolean;
}

export function useSupplierOrderForm(
  supplierId: string,
  order: SupplierOrder | undefined,
): SupplierOrderForm {
  const navigation = useNavigation();
  const form = useForm<SupplyDocumentInput>({
    resolver: zodResolver(supplyDocumentSchema),
    defaultValues: {
      supplier_id: supplierId,
      comment: order?.comment ?? '',
      lines: order?.lines ?? [],
    },
  });
  const draft = useFormDraft(form, {
    formName: `supplier-order:${supplierId}`,
    record: order,
    schema: supplyDocumentSchema,
  });
  const exitForm = useFormExit(form.formState.isDirty, draft.clearDraft);
  const { sendWrite, isSending } = useOnlineWrite(
    ({ supplier_id, lines, comment }: SupplyDocumentInput) =>
      order
        ? buildUpdateSupplierOrderRequest(order.id, { lines, comment })
        : buildCreateSupplierOrderRequest({ id: draft.id, supplier_id, lines, comment }),
  );

  function openNewOrder(orderId: string): void {
    navigation.dispatch(StackActions.replace('SupplierOrder', { orderId }));
  }

  const submitForm = useFormSubmit(form.handleSubmit, sendWrite, ({ data }) =>
    exitForm(order ? undefined : () => openNewOrder(data.id)),
  );

  return { form, draftOffer: draft.offer, submitForm, isSending };
}
