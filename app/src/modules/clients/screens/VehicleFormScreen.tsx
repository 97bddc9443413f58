import type { Vehicle } from '@domkrat/core/clients/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import {
  Button,
  DraftNotice,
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
import { PlateNotice } from '../components/PlateNotice';
import { useVehicleForm } from '../hooks/useVehicleForm';

function VehicleForm({
  clientId,
  vehicle,
}: {
  clientId: string;
  vehicle: Vehicle | undefined;
}): ReactNode {
  const navigation = useNavigation();
  const { control, id, typedPlate, draftOffer, submitForm } = useVehicleForm(clientId, vehicle);
  const [enteredPlate, setEnteredPlate] = useState(typedPlate);

  return (
    <StackScreen
      title={vehicle ? 'Данные автомобиля' : 'Новый автомобиль'}
      footer={<Button label="Сохранить" size="large" onPress={submitForm} />}
    >
      <ScrollContent isRefreshable={false}>
        <DraftNotice offer={draftOffer} />
        <FormTextField
          control={control}
          name="plate"
          label="Госномер"
          hint="Если номера нет, достаточно марки или VIN"
          autoCapitalize="characters"
          autoCorrect={false}
          onBlur={() => setEnteredPlate(typedPlate)}
        />
        <PlateNotice control={control} name="plate" warnsIfUnusual={typedPlate === enteredPlate} />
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
