import { normalizePlate } from '@domkrat/core/clients/plates';
import { vehicleFieldsSchema, type Vehicle } from '@domkrat/core/clients/schemas';
import { shortTextSchema } from '@domkrat/core/common/fieldSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { pickChangedFields } from '../../../common/formValues';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import {
  Button,
  FormNumberField,
  FormSwitchField,
  FormTextField,
  MissingRecordScreen,
  Row,
  ScrollContent,
  StackScreen,
} from '../../../ui';
import { DuplicatePlateNotice } from '../components/DuplicateNotices';
import { FormCarNameField } from '../components/FormCarNameField';
import { splitCarName } from '../model/carNames';
import { createVehicleOperation, updateVehicleOperation } from '../services/clientOperations';

const formSchema = vehicleFieldsSchema.pick({ plate: true, vin: true, mileage: true }).extend({
  is_foreign: z.boolean(),
  car_name: shortTextSchema,
  // A number field would show the year as `2 019`.
  year: z
    .string()
    .transform((text) => (text.trim() ? Number(text) : null))
    .pipe(vehicleFieldsSchema.shape.year),
});

function VehicleForm({
  clientId,
  ...props
}: {
  clientId: string;
  vehicle: Vehicle | undefined;
}): ReactNode {
  const navigation = useNavigation();
  const [vehicle] = useState(props.vehicle);
  const [id] = useState(() => vehicle?.id ?? randomUUID());
  const enqueueOperation = useEnqueueOperation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      plate: vehicle?.plate ?? '',
      is_foreign: vehicle?.plate_format === 'foreign',
      car_name: vehicle ? `${vehicle.make} ${vehicle.model}`.trim() : '',
      year: String(vehicle?.year ?? ''),
      vin: vehicle?.vin ?? '',
      mileage: vehicle?.mileage ?? null,
    },
  });
  const typedPlate = useWatch({ control, name: 'plate' });
  const exitForm = useFormExit(formState.isDirty);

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
      changed_fields: changedFields.plate ? { ...changedFields, ...plateFields } : changedFields,
      base_revision: vehicle.revision,
    });
  }

  const submitForm = useFormSubmit(handleSubmit, saveVehicle, () => exitForm());

  return (
    <StackScreen
      title={vehicle ? 'Данные автомобиля' : 'Новый автомобиль'}
      footer={<Button label="Сохранить" size="large" onPress={submitForm} />}
    >
      <ScrollContent isRefreshable={false}>
        <FormTextField
          control={control}
          name="plate"
          label="Госномер"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <DuplicatePlateNotice
          text={typedPlate}
          ownId={id}
          actionLabel="Открыть карточку"
          onSelect={(duplicate) => navigation.navigate('VehicleCard', { vehicleId: duplicate.id })}
        />
        <FormSwitchField
          control={control}
          name="is_foreign"
          label="Иностранный номер"
          hint="Включите, если он похож на российский"
        />
        <FormCarNameField control={control} name="car_name" />
        <Row align="flex-start" gap={10}>
          <FormTextField
            fill
            control={control}
            name="year"
            label="Год выпуска"
            inputMode="numeric"
            maxLength={4}
          />
          <FormNumberField
            fill
            control={control}
            name="mileage"
            label="Пробег"
            suffix="км"
            inputMode="numeric"
          />
        </Row>
        <FormTextField
          control={control}
          name="vin"
          label="VIN или номер кузова"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </ScrollContent>
    </StackScreen>
  );
}

export function VehicleFormScreen(): ReactNode {
  const { clientId, vehicleId } = useRouteParams('VehicleForm');
  const client = useRow('clients', clientId);
  const vehicle = useRow('vehicles', vehicleId);

  if (!client || (vehicleId && !vehicle)) {
    return <MissingRecordScreen title="Автомобиль" />;
  }
  return <VehicleForm clientId={clientId} vehicle={vehicle} />;
}
