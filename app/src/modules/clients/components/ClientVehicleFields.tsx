import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, Card, Column, FormTextField, ListCard, ListRow, Row, Text } from '../../../ui';
import type { ClientVehicleForm } from '../hooks/useClientVehicleForm';
import { formatClientPhone, formatVehicleName } from '../model/clientLabels';
import { DuplicatePhoneNotice, DuplicatePlateNotice } from './DuplicateNotices';
import { FormCarNameField } from './FormCarNameField';
import { PlateBadge } from './PlateBadge';

interface Props {
  form: ClientVehicleForm;
  /** Makes the plate field a search: it takes the focus and shows these matches below itself. */
  renderSuggestions?: (plateText: string) => ReactNode;
}

export function ClientVehicleFields({ form, renderSuggestions }: Props): ReactNode {
  const { control, client, vehicle, selectRecords, focusField } = form;
  const [plate, phone] = useWatch({ control, name: ['plate', 'phone'] });
  const changeButton = (
    <Button label="Изменить" variant="text" size="small" onPress={() => selectRecords({})} />
  );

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
          {changeButton}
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
      {client ? (
        <ListCard>
          <ListRow
            title={client.name}
            subtitle={formatClientPhone(client)}
            trailing={changeButton}
          />
        </ListCard>
      ) : (
        <>
          <FormTextField control={control} name="phone" label="Телефон" inputMode="tel" />
          <DuplicatePhoneNotice
            text={phone}
            actionLabel="Выбрать этого клиента"
            onSelect={({ id }) => selectRecords({ client_id: id })}
          />
          <FormTextField
            control={control}
            name="name"
            label="Фамилия и имя"
            autoCapitalize="words"
          />
        </>
      )}
    </>
  );
}
