import type { ReactNode } from 'react';
import { Button, Card, Column, FormTextField, ListCard, ListRow, Row, Text } from '../../../ui';
import type { ClientVehicleForm } from '../hooks/useClientVehicleForm';
import { formatClientPhone, formatVehicleName } from '../model/clientLabels';
import { DuplicatePhoneNotice, DuplicatePlateNotice } from './DuplicateNotices';
import { FormCarNameField } from './FormCarNameField';
import { PlateBadge } from './PlateBadge';
import { PlateNotice } from './PlateNotice';

interface Props {
  form: ClientVehicleForm;
  /** Makes the plate field a search: it takes the focus and shows these matches below itself. */
  renderSuggestions?: (plateText: string) => ReactNode;
}

function ChangeButton({ form }: Pick<Props, 'form'>): ReactNode {
  return (
    <Button label="Изменить" variant="text" size="small" onPress={() => form.selectRecords({})} />
  );
}

/** The selected client, or the fields of a new one. */
export function ClientFields({ form }: Pick<Props, 'form'>): ReactNode {
  const { control, client, values, selectRecords } = form;

  if (client) {
    return (
      <ListCard>
        <ListRow
          title={client.name}
          subtitle={formatClientPhone(client)}
          trailing={<ChangeButton form={form} />}
        />
      </ListCard>
    );
  }

  return (
    <>
      <FormTextField control={control} name="phone" label="Телефон" inputMode="tel" />
      <DuplicatePhoneNotice
        text={values.phone}
        actionLabel="Выбрать этого клиента"
        onSelect={({ id }) => selectRecords({ client_id: id })}
      />
      <FormTextField control={control} name="name" label="Фамилия и имя" autoCapitalize="words" />
    </>
  );
}

export function ClientVehicleFields({ form, renderSuggestions }: Props): ReactNode {
  const { control, client, vehicle, selectRecords, focusField } = form;
  const { plate, car_name, phone, name } = form.values;
  // Until another field is filled, the plate can be a search query.
  const isNewVehicle = [car_name, phone, name].some(Boolean);

  if (vehicle) {
    return (
      <Card>
        <Row>
          <Column fill gap={4} align="flex-start">
            <PlateBadge vehicle={vehicle} />
            <Text variant="rowTitle">{formatVehicleName(vehicle)}</Text>
            <Text variant="detail" color="secondary">
              {client?.name}
            </Text>
          </Column>
          <ChangeButton form={form} />
        </Row>
      </Card>
    );
  }

  return (
    <>
      <FormTextField
        control={control}
        name="plate"
        label="Госномер"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={!!renderSuggestions}
      />
      <PlateNotice control={control} name="plate" warnsIfUnusual={isNewVehicle} />
      {renderSuggestions ? (
        renderSuggestions(plate)
      ) : (
        <DuplicatePlateNotice
          text={plate}
          actionLabel="Выбрать этот автомобиль"
          onSelect={({ id, client_id }) => selectRecords({ client_id, vehicle_id: id })}
        />
      )}
      <FormCarNameField
        control={control}
        name="car_name"
        onSuggestionSelect={client ? undefined : () => focusField('phone')}
      />
      <ClientFields form={form} />
    </>
  );
}
