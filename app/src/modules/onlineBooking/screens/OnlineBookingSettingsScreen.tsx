import type { OnlineBookingSettings } from '@domkrat/core/onlineBooking/schemas';
import type { ReactNode } from 'react';
import {
  Button,
  Card,
  FormSwitchField,
  QueryContent,
  ScrollContent,
  StackScreen,
} from '../../../ui';
import { BookingLinkCard } from '../components/BookingLinkCard';
import { OfferedServicesField } from '../components/OfferedServicesField';
import { useOnlineBookingForm, useOnlineBookingSettings } from '../hooks/useOnlineBookingSettings';

const TITLE = 'Онлайн-запись';

function LoadedSettings({ settings }: { settings: OnlineBookingSettings }): ReactNode {
  const { control, submitForm, isSending } = useOnlineBookingForm(settings);

  return (
    <StackScreen
      title={TITLE}
      footer={<Button label="Сохранить" size="large" isLoading={isSending} onPress={submitForm} />}
    >
      <ScrollContent isRefreshable={false}>
        <Card>
          <FormSwitchField
            control={control}
            name="is_enabled"
            label="Принимать заявки"
            hint="Клиент выбирает свободное время, а администратор подтверждает запись"
          />
        </Card>
        {settings.url !== null && <BookingLinkCard url={settings.url} />}
        <OfferedServicesField control={control} />
      </ScrollContent>
    </StackScreen>
  );
}

export function OnlineBookingSettingsScreen(): ReactNode {
  const query = useOnlineBookingSettings();

  return query.data ? (
    <LoadedSettings settings={query.data} />
  ) : (
    <StackScreen title={TITLE}>
      <ScrollContent>
        <QueryContent query={query}>{() => null}</QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
