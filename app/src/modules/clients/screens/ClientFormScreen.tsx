import { MESSENGERS, type Client } from '@domkrat/core/clients/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import {
  Button,
  DraftNotice,
  FormChipField,
  FormTextField,
  MissingRecordScreen,
  ScrollContent,
  StackScreen,
  SwitchField,
} from '../../../ui';
import { DuplicatePhoneNotice } from '../components/DuplicateNotices';
import { useClientForm } from '../hooks/useClientForm';
import { MESSENGER_LABELS } from '../model/clientLabels';

const MESSENGER_OPTIONS = MESSENGERS.map((value) => ({ value, label: MESSENGER_LABELS[value] }));

function ClientForm({
  client,
  phone,
}: {
  client: Client | undefined;
  phone: string | null | undefined;
}): ReactNode {
  const { control, id, typedPhone, draftOffer, submitForm } = useClientForm(client, phone);
  const navigation = useNavigation();

  return (
    <StackScreen
      title={client ? 'Данные клиента' : 'Новый клиент'}
      footer={<Button label="Сохранить" size="large" onPress={submitForm} />}
    >
      <ScrollContent isRefreshable={false}>
        <DraftNotice offer={draftOffer} />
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
