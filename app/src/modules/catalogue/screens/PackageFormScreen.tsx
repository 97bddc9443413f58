import type { ServicePackage } from '@domkrat/core/catalogue/schemas';
import type { ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import {
  Button,
  FormTextField,
  MissingRecordScreen,
  ScrollContent,
  StackScreen,
} from '../../../ui';
import { ArchiveButton } from '../components/ArchiveButton';
import { PackageLinesEditor } from '../components/PackageLinesEditor';
import { usePackageForm } from '../hooks/usePackageForm';

function PackageForm({
  servicePackage,
}: {
  servicePackage: ServicePackage | undefined;
}): ReactNode {
  const { control, submitForm, setArchived } = usePackageForm(servicePackage);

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
            onChange={(archived) => setArchived(servicePackage.id, archived)}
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
