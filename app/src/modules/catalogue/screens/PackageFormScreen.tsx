import {
  packageFieldsSchema,
  type PackageFields,
  type ServicePackage,
} from '@domkrat/core/catalogue/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { pickChangedFields } from '../../../common/formValues';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import {
  Button,
  FormTextField,
  MissingRecordScreen,
  ScrollContent,
  StackScreen,
} from '../../../ui';
import { ArchiveButton } from '../components/ArchiveButton';
import { PackageLinesEditor } from '../components/PackageLinesEditor';
import { createPackageOperation, updatePackageOperation } from '../services/catalogueOperations';

function PackageForm({
  servicePackage,
}: {
  servicePackage: ServicePackage | undefined;
}): ReactNode {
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

  return (
    <StackScreen
      title={servicePackage ? 'Комплекс' : 'Новый комплекс'}
      footer={<Button label="Сохранить" size="large" onPress={submitForm} />}
    >
      <ScrollContent isRefreshable={false}>
        <FormTextField control={control} name="name" label="Название" />
        <PackageLinesEditor control={control} />
        {servicePackage && (
          <ArchiveButton
            isArchived={servicePackage.archived}
            onChange={(archived) =>
              enqueueOperation(updatePackageOperation, {
                id: servicePackage.id,
                changed_fields: { archived },
              })
            }
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

export function PackageFormScreen(): ReactNode {
  const packageId = useRouteParams('PackageForm')?.packageId;
  const servicePackage = useRow('service_packages', packageId);

  return packageId && !servicePackage ? (
    <MissingRecordScreen title="Комплекс" />
  ) : (
    <PackageForm servicePackage={servicePackage} />
  );
}
