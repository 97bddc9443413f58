import { normalizePlate } from '@domkrat/core/clients/plates';
import {
  hasVehicleIdentity,
  MISSING_IDENTITY_ISSUE,
  vehicleFieldsSchema,
  type Vehicle,
} from '@domkrat/core/clients/schemas';
import { shortTextSchema } from '@domkrat/core/common/fieldSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { pickChangedFields } from '../../../common/formValues';
import type { SchemaControl } from '../../../common/SchemaControl';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import type { DraftOffer } from '../../../drafts/useDraft';
import { useFormDraft } from '../../../drafts/useFormDraft';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { splitCarName } from '../model/carNames';
import { createVehicleOperation, updateVehicleOperation } from '../services/clientOperations';

const formSchema = vehicleFieldsSchema
  .pick({ plate: true, vin: true, mileage: true })
  .extend({
    is_foreign: z.boolean(),
    car_name: shortTextSchema,
    // A number field would show the year as `2 019`.
    year: z
      .string()
      .transform((text) => (text.trim() ? Number(text) : null))
      .pipe(vehicleFieldsSchema.shape.year),
  })
  .refine(
    ({ car_name, ...fields }) => hasVehicleIdentity({ ...fields, make: car_name }),
    MISSING_IDENTITY_ISSUE,
  );

interface VehicleForm {
  control: SchemaControl<typeof formSchema>;
  /** Generated in advance for a new vehicle. */
  id: string;
  typedPlate: string;
  draftOffer: DraftOffer | undefined;
  submitForm: () => Promise<void>;
}

/** Edits `latestVehicle`, or creates a vehicle of `clientId` when it is undefined. */
export function useVehicleForm(clientId: string, latestVehicle: Vehicle | undefined): VehicleForm {
  // Changes are measured from the row that the form opened with, not from a later sync.
  const [vehicle] = useState(latestVehicle);
  const enqueueOperation = useEnqueueOperation();
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      plate: vehicle?.plate ?? '',
      // The switch only overrides detection, so a corrected plate becomes Russian by itself.
      is_foreign:
        vehicle?.plate_format === 'foreign' && normalizePlate(vehicle.plate).plate_format === 'ru',
      car_name: vehicle ? `${vehicle.make} ${vehicle.model}`.trim() : '',
      year: String(vehicle?.year ?? ''),
      vin: vehicle?.vin ?? '',
      mileage: vehicle?.mileage ?? null,
    },
  });
  const typedPlate = useWatch({ control, name: 'plate' });
  const draft = useFormDraft(
    { control, reset },
    { formName: `vehicle:${clientId}`, record: vehicle, schema: formSchema },
  );
  const id = vehicle?.id ?? draft.id;
  const exitForm = useFormExit(formState.isDirty, draft.clearDraft);

  function saveVehicle({
    plate,
    is_foreign,
    car_name,
    ...otherFields
  }: z.output<typeof formSchema>): Promise<boolean> {
    const plateFields = normalizePlate(plate, is_foreign ? 'foreign' : undefined);
    const fields = { ...plateFields, ...splitCarName(car_name), ...otherFields };
    if (!vehicle) {
      return enqueueOperation(createVehicleOperation, { ...fields, id, client_id: clientId });
    }

    const changedFields = pickChangedFields(fields, vehicle);
    return enqueueOperation(updateVehicleOperation, {
      id,
      // A plate sent without its format has the format detected again.
      changed_fields:
        'plate' in changedFields ? { ...changedFields, ...plateFields } : changedFields,
      base_revision: draft.baseRevision,
    });
  }

  const submitForm = useFormSubmit(handleSubmit, saveVehicle, () => exitForm());

  return { control, id, typedPlate, draftOffer: draft.offer, submitForm };
}
