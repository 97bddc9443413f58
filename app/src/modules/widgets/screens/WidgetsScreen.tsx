import { HandTapIcon } from 'phosphor-react-native/src/icons/HandTap';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import {
  Card,
  ListCard,
  ListRow,
  Notice,
  Row,
  ScrollContent,
  Section,
  StackScreen,
  SwitchField,
  Text,
} from '../../../ui';
import { WidgetPreview } from '../components/WidgetPreview';
import { useActivitySwitch } from '../hooks/useActivitySwitch';
import { useWidgetEntry } from '../hooks/useWidgetEntry';
import { VOICE_SHORTCUTS } from '../model/widgetLabels';

const IS_ANDROID = Platform.OS === 'android';

export const WIDGETS_SCREEN_TITLE = IS_ANDROID ? 'Виджеты и ярлыки' : 'Виджеты и Siri';

function ActivitySection(): ReactNode {
  const { isEnabled, isPermissionDenied, setEnabled } = useActivitySwitch();
  const settingName = IS_ANDROID ? 'уведомления' : '«Эфир активности»';

  return (
    <Section title="Экран блокировки">
      <Card>
        <SwitchField
          label="Показывать открытые заказы"
          hint="Номер, автомобиль и этап. Без имён и сумм."
          value={isEnabled}
          onChange={setEnabled}
        />
      </Card>
      {isPermissionDenied && (
        <Notice
          tone="warning"
          title="Нет разрешения"
          message={`Разрешите ${settingName} для «Домкрата» в настройках телефона и включите снова.`}
        />
      )}
    </Section>
  );
}

function VoiceShortcutSection(): ReactNode {
  return (
    <Section title="Спросите Siri">
      <ListCard>
        {VOICE_SHORTCUTS.map(({ phrase, result }) => (
          <ListRow key={phrase} icon={MicrophoneIcon} title={`«${phrase}»`} subtitle={result} />
        ))}
      </ListCard>
      <Text variant="detail" color="secondary">
        Суммы Siri называет только на разблокированном телефоне.
      </Text>
    </Section>
  );
}

function LauncherShortcutSection(): ReactNode {
  return (
    <Section title="Ярлыки">
      <ListCard>
        <ListRow
          icon={HandTapIcon}
          title="Удерживайте значок приложения"
          subtitle="Появятся «Новый заказ», «Доска», «Расписание» и «Смена»."
        />
      </ListCard>
    </Section>
  );
}

export function WidgetsScreen(): ReactNode {
  const entry = useWidgetEntry();

  return (
    <StackScreen title={WIDGETS_SCREEN_TITLE}>
      <ScrollContent>
        {entry && (
          <Section title="Главный экран телефона">
            <Row>
              <WidgetPreview kind="revenue" entry={entry} />
            </Row>
            <Row gap={10} align="stretch">
              <WidgetPreview kind="orders" entry={entry} />
              <WidgetPreview kind="till" entry={entry} />
            </Row>
            <Text variant="detail" color="secondary">
              Удерживайте пустое место на главном экране, откройте список виджетов и выберите
              «Домкрат». Данные обновляются, пока приложение открыто.
            </Text>
          </Section>
        )}
        <ActivitySection />
        {IS_ANDROID ? <LauncherShortcutSection /> : <VoiceShortcutSection />}
      </ScrollContent>
    </StackScreen>
  );
}
