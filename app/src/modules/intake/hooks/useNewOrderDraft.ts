import { pick } from 'es-toolkit';
import { z } from 'zod';
import { useDraft, type Draft } from '../../../drafts/useDraft';
import { clientVehicleSchema } from '../../clients/hooks/useClientVehicleForm';
import { newOrderSchema, type NewOrderValues } from '../model/newOrderValues';
import type { OrderOwnerForm } from './useOrderOwnerForm';

const draftSchema = newOrderSchema.extend({
  owner: clientVehicleSchema,
  client_id: z.string().nullable(),
  vehicle_id: z.string().nullable(),
  has_vehicle: z.boolean(),
});

interface Options {
  values: NewOrderValues;
  ownerForm: OrderOwnerForm;
  hasInput: boolean;
  restoreValues: (values: NewOrderValues) => void;
}

/** Stores the fields of the order, its client and its vehicle as one draft. */
export function useNewOrderDraft({ values, ownerForm, hasInput, restoreValues }: Options): Draft {
  return useDraft({
    formName: 'new-order',
    schema: draftSchema,
    hasInput,
    values: {
      ...values,
      owner: ownerForm.values,
      client_id: ownerForm.client?.id ?? null,
      vehicle_id: ownerForm.vehicle?.id ?? null,
      has_vehicle: ownerForm.hasVehicle,
    },
    onRestore(draft) {
      restoreValues(pick(draft, newOrderSchema.keyof().options));
      ownerForm.fillValues(draft.owner);
      ownerForm.selectRecords({
        client_id: draft.client_id ?? undefined,
        vehicle_id: draft.vehicle_id ?? undefined,
      });
      ownerForm.setHasVehicle(draft.has_vehicle);
    },
  });
}
