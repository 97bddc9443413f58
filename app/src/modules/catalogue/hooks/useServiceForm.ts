import {
  serviceFieldsSchema,
  type Service,
  type ServiceFields,
} from '@domkrat/core/catalogue/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { pickChangedFields } from '../../../common/formValues';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { createServiceOperation, updateServiceOperation } from '../services/catalogueOperations';

const formSchema = serviceFieldsSchema.extend({
  labour_hours: serviceFieldsSchema.shape.labour_hours.nullable().transform((hours) => hours ?? 0),
});

interface ServiceForm {
  control: Control<z.input<typeof formSchema>, unknown, ServiceFields>;
  submitForm: () => Promise<void>;
  setArchived: (id: string, isArchived: boolean) => Promise<boolean>;
}

export function useServiceForm(service: Service | undefined): ServiceForm {
  // Changes are measured from the row that the form opened with, not from a later sync.
  const [initialService] = useState(service);
  const enqueueOperation = useEnqueueOperation();
  const { control, handleSubmit, formState } = useForm<
    z.input<typeof formSchema>,
    unknown,
    ServiceFields
  >({
    resolver: zodResolver(formSchema),
    defaultValues: initialService ?? {
      name: '',
      unit: 'piece',
      labour_hours: null,
      interval_months: null,
      interval_km: null,
    },
  });
  const exitForm = useFormExit(formState.isDirty);

  function saveService(fields: ServiceFields): Promise<boolean> {
    if (!initialService) {
      return enqueueOperation(createServiceOperation, { ...fields, id: randomUUID() });
    }

    return enqueueOperation(updateServiceOperation, {
      id: initialService.id,
      changed_fields: pickChangedFields(fields, initialService),
      base_revision: initialService.revision,
    });
  }

  const submitForm = useFormSubmit(handleSubmit, saveService, () => exitForm());

  return {
    control,
    submitForm,
    setArchived: (id, archived) =>
      enqueueOperation(updateServiceOperation, { id, changed_fields: { archived } }),
  };
}
