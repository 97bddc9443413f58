import {
  packageFieldsSchema,
  type PackageFields,
  type ServicePackage,
} from '@domkrat/core/catalogue/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { pickChangedFields } from '../../../common/formValues';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { createPackageOperation, updatePackageOperation } from '../services/catalogueOperations';

interface PackageForm {
  control: Control<PackageFields>;
  submitForm: () => Promise<void>;
  setArchived: (id: string, isArchived: boolean) => Promise<boolean>;
}

export function usePackageForm(servicePackage: ServicePackage | undefined): PackageForm {
  // Changes are measured from the row that the form opened with, not from a later sync.
  const [initialPackage] = useState(servicePackage);
  const enqueueOperation = useEnqueueOperation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(packageFieldsSchema),
    defaultValues: { name: initialPackage?.name ?? '', lines: initialPackage?.lines ?? [] },
  });
  const exitForm = useFormExit(formState.isDirty);

  function savePackage(fields: PackageFields): Promise<boolean> {
    if (!initialPackage) {
      return enqueueOperation(createPackageOperation, { ...fields, id: randomUUID() });
    }

    return enqueueOperation(updatePackageOperation, {
      id: initialPackage.id,
      changed_fields: pickChangedFields(fields, initialPackage),
      base_revision: initialPackage.revision,
    });
  }

  const submitForm = useFormSubmit(handleSubmit, savePackage, () => exitForm());

  return {
    control,
    submitForm,
    setArchived: (id, archived) =>
      enqueueOperation(updatePackageOperation, { id, changed_fields: { archived } }),
  };
}
