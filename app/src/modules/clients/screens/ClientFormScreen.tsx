import {
  clientFieldsSchema,
  MESSENGERS,
  type Client,
  type ClientFields,
} from '@domkrat/core/clients/schemas';
import { phoneSchema } from '@domkrat/core/common/fieldSchemas';
import { formatPhone } from '@domkrat/core/common/phone';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { allowBlank, pickChangedFields } from '../../../common/formValues';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import {
  Button,
  FormChipField,
  FormTextField,
  MissingRecordScreen,
  ScrollContent,
  StackScreen,
  SwitchField,
} from '../../../ui';
import { DuplicatePhoneNotice } from '../components/DuplicateNotices';
import { MESSENGER_LABELS } from '../model/clientLabels';
import { createClientOperation, updateClientOperation } from '../services/clientOperations';

const formSchema = clientFieldsSchema.extend({ phone: allowBlank(phoneSchema) });

const MESSENGER_OPTIONS = MESSENGERS.map((value) => ({ value, label: MESSENGER_LABELS[value] }));

function ClientForm(props: {
  client: Client | undefined;
  phone: string | null | undefined;
}): ReactNode {
  // The form keeps the row that it opened with, so a background sync changes nothing in it.
  const [client] = useState(props.client);
  const [id] = useState(() => client?.id ?? randomUUID());
  const navigation = useNavigation();
  const enqueueOperation = useEnqueueOperation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: client?.name ?? '',
      phone: props.phone ? formatPhone(props.phone) : '',
      messenger: client?.messenger ?? 'whatsapp',
      address: client?.address ?? '',
      notes: client?.notes ?? '',
      marketing_consent_at: client?.marketing_consent_at ?? null,
    },
  });
  const typedPhone = useWatch({ control, name: 'phone' });
  const exitForm = useFormExit(formState.isDirty);

  function saveClient(fields: ClientFields): Promise<boolean> {
    if (!client) {
      const messenger =
        !fields.phone && fields.messenger === 'whatsapp' ? 'none' : fields.messenger;
      return enqueueOperation(createClientOperation, { ...fields, id, messenger });
    }

    return enqueueOperation(updateClientOperation, {
      id,
      changed_fields: pickChangedFields(fields, client),
      base_revision: client.revision,
    });
  }

  function openNewClientCard(): void {
    navigation.dispatch(StackActions.replace('ClientCard', { clientId: id }));
  }

  const submitForm = useFormSubmit(handleSubmit, saveClient, () =>
    exitForm(client ? undefined : openNewClientCard),
  );

  return (
    <StackScreen
      title={client ? 'Данные клиента' : 'Новый клиент'}
      footer={<Button label="Сохранить" size="large" onPress={submitForm} />}
    >
      <ScrollContent isRefreshable={false}>
        <FormTextField control={control} name="name" label="Фамилия и имя" autoCapitalize="words" />
        <FormTextField control={control} name="phone" label="Телефон" inputMode="tel" />
        <DuplicatePhoneNotice
          text={typedPhone}
          ownId={id}
          actionLabel="Открыть карточку"
          onSelect={(duplicate) => navigation.navigate('ClientCard', { clientId: duplicate.id })}
        />
        <FormChipField
          control={control}
          name="messenger"
          label="Куда писать"
          options={MESSENGER_OPTIONS}
        />
        <Controller
          control={control}
          name="marketing_consent_at"
          render={({ field }) => (
            <SwitchField
              label="Согласие на рассылку"
              hint="Без него клиент получает только сообщения о своих заказах"
              value={field.value !== null}
              onChange={(hasConsent) =>
                field.onChange(hasConsent ? new Date().toISOString() : null)
              }
            />
          )}
        />
        <FormTextField
          control={control}
          name="address"
          label="Адрес"
          hint="Печатается в заказ-наряде"
        />
        <FormTextField control={control} name="notes" label="Заметка" multiline />
      </ScrollContent>
    </StackScreen>
  );
}

export function ClientFormScreen(): ReactNode {
  const { clientId, phone } = useRouteParams('ClientForm') ?? {};
  const client = useRow('clients', clientId);

  return clientId && !client ? (
    <MissingRecordScreen title="Клиент" />
  ) : (
    <ClientForm client={client} phone={client ? client.phone : phone} />
  );
}
