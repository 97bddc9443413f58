import { subtractQuantity } from '@domkrat/core/common/quantity';
import { orderFieldsSchema } from '@domkrat/core/orders/inputSchemas';
import { listOrderMechanicIds } from '@domkrat/core/orders/listOrderMechanicIds';
import type { OrderLine, WorkOrder } from '@domkrat/core/orders/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { SchemaControl } from '../../../common/SchemaControl';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useTable } from '../../../sync/useCache';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import type { IdentifiedLine } from '../../orders/model/orderPrediction';
import { createOrderOperation, type NewOrder } from '../../orders/services/orderOperations';
import { useRejectedOrder } from './useRejectedOrder';

const formSchema = orderFieldsSchema.pick({ complaint: true, mileage: true }).extend({
  line_ids: z.array(z.string()),
  mechanic_id: z.string().nullable(),
  is_mechanic_fault: z.boolean(),
});

interface WarrantyOrderForm {
  control: SchemaControl<typeof formSchema>;
  /** The lines of the original order that the shop supplied and the client kept. */
  repeatableLines: OrderLine[];
  submitForm: () => Promise<void>;
}

function copyLine(line: OrderLine, id: string, mechanicId: string | null): IdentifiedLine {
  return {
    ...pick(line, ['kind', 'item_id', 'service_id', 'name', 'unit', 'price']),
    id,
    qty: subtractQuantity(line.qty, line.returned_qty),
    mechanic_id: mechanicId,
  };
}

/** Pairs the ids of `originalLines` with those of their copies in `order`. */
function matchCopiedLines(
  originalLines: OrderLine[],
  order: NewOrder | undefined,
): Map<string, string> {
  const copyIds = new Map<string, string>();

  for (const copy of order?.lines ?? []) {
    const original = originalLines.find(({ id, name }) => name === copy.name && !copyIds.has(id));
    if (original) copyIds.set(original.id, copy.id);
  }
  return copyIds;
}

export function useWarrantyOrderForm(
  originalOrder: WorkOrder,
  clientId: string,
  rejectedOrderId: string | undefined,
): WarrantyOrderForm {
  const navigation = useNavigation();
  const employees = useTable('employees');
  const enqueueOperation = useEnqueueOperation();
  const { rejectedOrder } = useRejectedOrder(rejectedOrderId);

  const repeatableLines = originalOrder.lines.filter(
    (line) => !line.is_client_part && line.returned_qty < line.qty,
  );
  const copyIds = matchCopiedLines(repeatableLines, rejectedOrder);
  const mechanicId = rejectedOrder
    ? rejectedOrder.mechanic_id
    : listOrderMechanicIds(originalOrder).find((id) => employees.get(id)?.active);

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      complaint: rejectedOrder?.complaint ?? '',
      mileage: rejectedOrder?.mileage ?? null,
      line_ids: [...copyIds.keys()],
      mechanic_id: mechanicId ?? null,
      is_mechanic_fault: rejectedOrder?.is_mechanic_fault ?? false,
    },
  });
  const exitForm = useFormExit(formState.isDirty);

  async function saveOrder({
    line_ids,
    ...fields
  }: z.output<typeof formSchema>): Promise<string | null> {
    // A correction keeps the ids, to which the dependent edits refer.
    const id = rejectedOrder?.id ?? randomUUID();
    const isSaved = await enqueueOperation(createOrderOperation, {
      ...fields,
      id,
      client_id: clientId,
      vehicle_id: originalOrder.vehicle_id,
      original_order_id: originalOrder.id,
      lines: repeatableLines
        .filter((line) => line_ids.includes(line.id))
        .map((line) => copyLine(line, copyIds.get(line.id) ?? randomUUID(), fields.mechanic_id)),
    });
    return isSaved ? id : null;
  }

  function leaveScreen(orderId: string): void {
    navigation.dispatch(
      rejectedOrder ? StackActions.pop() : StackActions.replace('Order', { orderId }),
    );
  }

  const submitForm = useFormSubmit(handleSubmit, saveOrder, (orderId) =>
    exitForm(() => leaveScreen(orderId)),
  );

  return { control, repeatableLines, submitForm };
}
