import { joinDetails } from '@domkrat/core/common/joinDetails';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useRow } from '../../../../sync/useCache';
import {
  Button,
  Chip,
  FieldFrame,
  FormTextField,
  ListCard,
  ListRow,
  Row,
  SearchField,
  Section,
} from '../../../../ui';
import { DuplicatePhoneNotice } from '../../../clients/components/DuplicateNotices';
import { FormCarNameField } from '../../../clients/components/FormCarNameField';
import { VehicleSuggestions } from '../../../clients/components/VehicleSuggestions';
import { formatVehicleName } from '../../../clients/model/clientLabels';
import { formatOrderNumber } from '../../../orders/model/orderLabels';
import { StoredTyreSets } from '../../../tyreSets/components/StoredTyreSets';
import type { BookingForm } from '../../hooks/useBookingForm';
import { ClientVehicleChips } from '../ClientVehicleChips';
import { OrderChip } from './OrderChip';

const BLANK_SUBJECT = {
  order_id: null,
  client_id: null,
  vehicle_id: null,
  contact_name: '',
  contact_phone: '',
  vehicle_name: '',
};

const NAME_QUERY_PATTERN = /^\D+$/;
const PHONE_QUERY_PATTERN = /^[+\d][\d\s()-]{4,}$/;

interface Props {
  form: BookingForm;
  /** True after the arrival, when the booking stays with its order. */
  isLocked: boolean;
}

function SelectedSubject({ form, isLocked, clientId }: Props & { clientId: string }): ReactNode {
  const client = useRow('clients', clientId);
  const vehicle = useRow('vehicles', form.values.vehicle_id);
  const order = useRow('work_orders', form.values.order_id);

  return (
    <>
      <ListCard>
        <ListRow
          title={client?.name ?? 'Клиент'}
          subtitle={joinDetails([
            vehicle && formatVehicleName(vehicle),
            vehicle?.plate,
            order && `заказ ${formatOrderNumber(order)}`,
          ])}
          trailing={
            !isLocked && (
              <Button
                label="Изменить"
                accessibilityLabel="Изменить клиента"
                variant="text"
                size="small"
                onPress={() => form.changeValues(BLANK_SUBJECT)}
              />
            )
          }
        />
      </ListCard>
      {!vehicle && (
        <ClientVehicleChips
          clientId={clientId}
          onSelect={({ id }) => form.changeValues({ vehicle_id: id })}
        />
      )}
      <StoredTyreSets clientId={clientId} vehicleId={vehicle?.id} />
    </>
  );
}

function ContactFields({ form, onCancel }: { form: BookingForm; onCancel: () => void }): ReactNode {
  const { control, values, changeValues } = form;

  return (
    <Section
      title="Новый клиент"
      action={<Button label="Найти в базе" variant="text" size="small" onPress={onCancel} />}
    >
      <FormTextField control={control} name="contact_name" label="Имя" autoCapitalize="words" />
      <FormTextField control={control} name="contact_phone" label="Телефон" inputMode="tel" />
      <DuplicatePhoneNotice
        text={values.contact_phone}
        actionLabel="Выбрать этого клиента"
        onSelect={({ id }) => changeValues({ ...BLANK_SUBJECT, client_id: id })}
      />
      <FormCarNameField control={control} name="vehicle_name" />
    </Section>
  );
}

/** Selects who is booked: a known client, an unfinished order or a new caller. */
export function SubjectFields({ form, isLocked }: Props): ReactNode {
  const { control, values, changeValues } = form;
  const { errors } = useFormState({ control, name: 'contact_name' });
  const [query, setQuery] = useState('');
  const [isNewContact, setIsNewContact] = useState(false);

  // The fields of an edited booking or a restored draft stay open while they are retyped.
  if (
    !isNewContact &&
    !values.client_id &&
    (values.contact_name !== '' || values.contact_phone !== '')
  ) {
    setIsNewContact(true);
  }

  function startNewContact(): void {
    const text = query.trim();
    if (PHONE_QUERY_PATTERN.test(text)) {
      changeValues({ contact_phone: text });
    } else if (NAME_QUERY_PATTERN.test(text)) {
      changeValues({ contact_name: text });
    }
    setIsNewContact(true);
  }

  function cancelNewContact(): void {
    changeValues(BLANK_SUBJECT);
    setIsNewContact(false);
  }

  if (values.client_id) {
    return <SelectedSubject form={form} isLocked={isLocked} clientId={values.client_id} />;
  }
  if (isNewContact) {
    return <ContactFields form={form} onCancel={cancelNewContact} />;
  }

  return (
    <FieldFrame label="Клиент" error={errors.contact_name?.message}>
      <SearchField
        placeholder="Имя, телефон или госномер"
        value={query}
        onChange={setQuery}
        autoFocus
      />
      <VehicleSuggestions
        query={query}
        onSelect={({ client, vehicle }) =>
          changeValues({ client_id: client.id, vehicle_id: vehicle?.id ?? null })
        }
      />
      <Row wrap>
        <Chip label="Новый клиент" onPress={startNewContact} />
        <OrderChip form={form} />
      </Row>
    </FieldFrame>
  );
}
