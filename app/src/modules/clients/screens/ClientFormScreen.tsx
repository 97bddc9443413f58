import { CLIENT_KINDS, MESSENGERS, type Client } from '@domkrat/core/clients/schemas';
import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useRouteParams } from '../../../navigation/routeParams';
import { useHasPermission, useRow } from '../../../sync/useCache';
import {
  Button,
  DraftNotice,
  FormChipField,
  FormNumberField,
  FormTextField,
  MissingRecordScreen,
  Row,
  ScrollContent,
  StackScreen,
  SwitchField,
} from '../../../ui';
import { ClientPhoneFields } from '../components/ClientPhoneFields';
import { CompanyFields } from '../components/CompanyFields';
import { useClientForm } from '../hooks/useClientForm';
import { CLIENT_KIND_LABELS, MESSENGER_LABELS } from '../model/clientLabels';

const KIND_OPTIONS = CLIENT_KINDS.map((value) => ({ value, label: CLIENT_KIND_LABELS[value] }));
const MESSENGER_OPTIONS = MESSENGERS.map((value) => ({ value, label: MESSENGER_LABELS[value] }));

function ClientForm({
  client,
  phone,
}: {
  client: Client | undefined;
  phone: string | undefined;
}): ReactNode {
  const { control, id, draftOffer, submitForm } = useClientForm(client, phone);
  const isCompany = useWatch({ control, name: 'kind' }) === 'company';
  const canSetDiscount = useHasPermission('orders.manage');

  return (
    <StackScreen
      title={client ? 'Данные клиента' : 'Новый клиент'}
      footer={<Button label="Сохранить" size="large" onPress={submitForm} />}
    >
      <ScrollContent isRefreshable={false}>
        <DraftNotice offer={draftOffer} />
        <FormChipField control={control} name="kind" label="Тип клиента" options={KIND_OPTIONS} />
        <FormTextField
          control={control}
          name="name"
          label={isCompany ? 'Название' : 'Фамилия и имя'}
          hint={isCompany ? 'Как в документах, например ООО «Такси Плюс»' : undefined}
          autoCapitalize="words"
        />
        {isCompany && <CompanyFields control={control} clientId={id} />}
        <ClientPhoneFields control={control} clientId={id} />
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
        {!isCompany && (
          <FormTextField
            control={control}
            name="address"
            label="Адрес"
            hint="Печатается в заказ-наряде"
          />
        )}
        {canSetDiscount && (
          <Row align="flex-start" gap={10}>
            <FormNumberField
              fill
              control={control}
              name="service_discount_pct"
              label="Скидка на работы"
              suffix="%"
            />
            <FormNumberField
              fill
              control={control}
              name="goods_discount_pct"
              label="Скидка на запчасти"
              suffix="%"
            />
          </Row>
        )}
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
    <ClientForm client={client} phone={phone} />
  );
}
