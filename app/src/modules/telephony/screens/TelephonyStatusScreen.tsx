import type { Integration } from '@domkrat/core/organisations/schemas';
import { sortCalls } from '@domkrat/core/telephony/calls';
import { useNavigation } from '@react-navigation/native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { PhoneIncomingIcon } from 'phosphor-react-native/src/icons/PhoneIncoming';
import { PhoneSlashIcon } from 'phosphor-react-native/src/icons/PhoneSlash';
import { PhoneXIcon } from 'phosphor-react-native/src/icons/PhoneX';
import type { ReactNode } from 'react';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useRows } from '../../../sync/useCache';
import { ListCard, ListRow, Notice, ScrollContent, Section, StackScreen } from '../../../ui';

function StatusNotice({ integration }: { integration: Integration | undefined }): ReactNode {
  if (!integration) {
    return (
      <Notice
        tone="neutral"
        icon={PhoneSlashIcon}
        title="АТС не подключена"
        message="Напишите в поддержку «Домкрата»: она выдаст адрес и ключ для вашей АТС."
      />
    );
  }

  return integration.status === 'working' ? (
    <Notice
      tone="success"
      icon={CheckCircleIcon}
      title="АТС подключена"
      message="Она передаёт звонки в «Домкрат»."
    />
  ) : (
    <Notice
      tone="brand"
      icon={PhoneIncomingIcon}
      title="Ждём первый звонок"
      message="Позвоните на номер автосервиса, чтобы проверить подключение."
    />
  );
}

export function TelephonyStatusScreen(): ReactNode {
  const navigation = useNavigation();
  const formatDateTime = useDateTimeFormatter();
  const integration = useRows('integrations').find(({ kind }) => kind === 'telephony');
  const [lastCall] = sortCalls(useRows('calls'));

  return (
    <StackScreen title="Телефония">
      <ScrollContent>
        <StatusNotice integration={integration} />
        {lastCall && (
          <ListCard>
            <ListRow
              icon={PhoneIcon}
              title="Звонки"
              subtitle={`Последний — ${formatDateTime(lastCall.started_at)}`}
              onPress={() => navigation.navigate('CallLog')}
            />
          </ListCard>
        )}
        <Section title="Что видит администратор">
          <ListCard>
            <ListRow
              icon={PhoneIncomingIcon}
              title="Кто звонит"
              subtitle="Клиент, его автомобили и открытый заказ, пока приложение открыто"
            />
            <ListRow
              icon={PhoneXIcon}
              title="Кому перезвонить"
              subtitle="Пропущенные звонки остаются на главной, пока по ним не перезвонят"
            />
          </ListCard>
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}
