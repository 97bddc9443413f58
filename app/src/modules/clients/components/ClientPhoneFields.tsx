import { MAX_EXTRA_PHONE_COUNT } from '@domkrat/core/clients/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Button, FormTextField, Row } from '../../../ui';
import type { ClientFormControl } from '../hooks/useClientForm';
import { DuplicatePhoneNotice } from './DuplicateNotices';

interface Props {
  control: ClientFormControl;
  clientId: string;
}

interface PhoneFieldProps extends Props {
  name: 'phone' | `extra_phones.${number}.phone`;
  label: string;
  hint?: string;
}

function PhoneField({ clientId, ...fieldProps }: PhoneFieldProps): ReactNode {
  const navigation = useNavigation();
  const text = useWatch({ control: fieldProps.control, name: fieldProps.name });

  return (
    <>
      <FormTextField {...fieldProps} inputMode="tel" />
      <DuplicatePhoneNotice
        text={text}
        ownId={clientId}
        actionLabel="Открыть карточку"
        onSelect={(duplicate) => navigation.navigate('ClientCard', { clientId: duplicate.id })}
      />
    </>
  );
}

export function ClientPhoneFields(props: Props): ReactNode {
  const { fields, append } = useFieldArray({ control: props.control, name: 'extra_phones' });

  return (
    <>
      <PhoneField
        {...props}
        name="phone"
        label="Телефон"
        hint={fields.length > 0 ? 'Сообщения приходят на этот номер' : undefined}
      />
      {fields.map(({ id }, index) => (
        <PhoneField
          {...props}
          key={id}
          name={`extra_phones.${index}.phone`}
          label={`Телефон ${index + 2}`}
          hint={index === fields.length - 1 ? 'Чтобы удалить номер, сотрите его' : undefined}
        />
      ))}
      {fields.length < MAX_EXTRA_PHONE_COUNT && (
        <Row>
          <Button
            label="+ Ещё телефон"
            accessibilityLabel="Добавить телефон"
            variant="text"
            size="small"
            onPress={() => append({ phone: '' })}
          />
        </Row>
      )}
    </>
  );
}
