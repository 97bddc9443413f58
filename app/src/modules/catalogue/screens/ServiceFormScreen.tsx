import {
  serviceFieldsSchema,
  type Service,
  type ServiceFields,
} from '@domkrat/core/catalogue/schemas';
import type { Unit } from '@domkrat/core/common/quantity';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { pickChangedFields } from '../../../common/formValues';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import {
  Button,
  FormChipField,
  FormMoneyField,
  FormNumberField,
  FormTextField,
  MissingRecordScreen,
  ScrollContent,
  StackScreen,
  type Option,
} from '../../../ui';
import { ArchiveButton } from '../components/ArchiveButton';
import { EarlierPricesSection } from '../components/EarlierPricesSection';
import { createServiceOperation, updateServiceOperation } from '../services/catalogueOperations';

const formSchema = serviceFieldsSchema.extend({
  labour_hours: serviceFieldsSchema.shape.labour_hours.nullable().transform((hours) => hours ?? 0),
});

const UNIT_OPTIONS: Option<Unit>[] = [
  { value: 'piece', label: 'За работу' },
  { value: 'hour', label: 'За час' },
  { value: 'set', label: 'За комплект' },
];

function ServiceForm({ service }: { service: Service | undefined }): ReactNode {
  // Changes are measured from the row that the form opened with, not from a later sync.
  const [initialService] = useState(service);
  const enqueueOperation = useEnqueueOperation();
  const { control, handleSubmit, formState } = useForm<
    z.input<typeof formSchema>,
    unknown,
    ServiceFields
  >({
    resolver: zodResolver(formSchema),
    defaultValues: initialService ?? { name: '', unit: 'piece', labour_hours: null },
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

  return (
    <StackScreen
      title={service ? 'Работа' : 'Новая работа'}
      footer={<Button label="Сохранить" size="large" onPress={submitForm} />}
    >
      <ScrollContent isRefreshable={false}>
        <FormTextField control={control} name="name" label="Название" />
        <FormMoneyField control={control} name="price" label="Цена" />
        <FormChipField control={control} name="unit" label="Цена указана" options={UNIT_OPTIONS} />
        <FormNumberField
          control={control}
          name="labour_hours"
          label="Нормо-часы"
          suffix="ч"
          hint="Задают длительность записи в расписании"
        />
        {service && (
          <>
            <EarlierPricesSection prices={service.earlier_prices} />
            <ArchiveButton
              isArchived={service.archived}
              onChange={(archived) =>
                enqueueOperation(updateServiceOperation, {
                  id: service.id,
                  changed_fields: { archived },
                })
              }
            />
          </>
        )}
      </ScrollContent>
    </StackScreen>
  );
}

export function ServiceFormScreen(): ReactNode {
  const serviceId = useRouteParams('ServiceForm')?.serviceId;
  const service = useRow('services', serviceId);

  return serviceId && !service ? (
    <MissingRecordScreen title="Работа" />
  ) : (
    <ServiceForm service={service} />
  );
}
