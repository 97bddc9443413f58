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
import { createOrderOperation } from '../../orders/services/orderOperations';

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

function copyLine(line: OrderLine, mechanicId: string | null): IdentifiedLine {
  return {
    ...pick(line, ['kind', 'item_id', 'service_id', 'name', 'unit', 'price']),
    id: randomUUID(),
    qty: subtractQuantity(line.qty, line.returned_qty),
    mechanic_id: mechanicId,
  };
}

export function useWarrantyOrderForm(
  originalOrder: WorkOrder,
  clientId: string,
): WarrantyOrderForm {
  const navigation = useNavigation();
  const employees = useTable('employees');
  const enqueueOperation = useEnqueueOperation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      complaint: '',
      mileage: null,
      line_ids: [],
      mechanic_id:
        listOrderMechanicIds(originalOrder).find((id) => employees.get(id)?.active) ?? null,
      is_mechanic_fault: false,
    },
  });
  const exitForm = useFormExit(formState.isDirty);

  const repeatableLines = originalOrder.lines.filter(
    (line) => !line.is_client_part && line.returned_qty < line.qty,
  );

  async function saveOrder({
    line_ids,
    ...fields
  }: z.output<typeof formSchema>): Promise<string | null> {
    const id = randomUUID();
    const isSaved = await enqueueOperation(createOrderOperation, {
      ...fields,
      id,
      client_id: clientId,
      vehicle_id: originalOrder.vehicle_id,
      original_order_id: originalOrder.id,
      lines: repeatableLines
        .filter((line) => line_ids.includes(line.id))
        .map((line) => copyLine(line, fields.mechanic_id)),
    });
    return isSaved ? id : null;
  }

  const submitForm = useFormSubmit(handleSubmit, saveOrder, (orderId) =>
    exitForm(() => navigation.dispatch(StackActions.replace('Order', { orderId }))),
  );

  return { control, repeatableLines, submitForm };
}
