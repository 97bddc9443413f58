import type { DeviceSession, Employee } from '@domkrat/core/employees/schemas';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import type { ReactNode } from 'react';
import { useDateTimeFormatter } from '../../../common/useNow';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { showToast } from '../../../stores/toastStore';
import {
  Badge,
  Card,
  IconButton,
  ListCard,
  ListRow,
  QueryContent,
  Section,
  Text,
} from '../../../ui';
import { useDevicesQuery } from '../../employees/hooks/useEmployeeQueries';
import { useSignOutDeviceWrite } from '../../employees/hooks/useEmployeeWrites';

interface Props {
  employee: Employee;
  canSignOut: boolean;
}

function DeviceRow({ employee, canSignOut, device }: Props & { device: DeviceSession }): ReactNode {
  const formatDateTime = useDateTimeFormatter();
  const { sendWrite, isSending } = useSignOutDeviceWrite(employee.id, device.id);
  const deviceName = device.device_name || 'Неизвестное устройство';
  const versionLine = device.app_version && `\nВерсия приложения ${device.app_version}`;

  async function signOutDevice(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Отключить устройство?',
      message: `${deviceName}. Чтобы снова войти на нём, понадобится новый код.`,
      confirmLabel: 'Отключить',
      isDestructive: true,
    });
    if (isConfirmed && (await sendWrite())) {
      showToast('success', 'Устройство отключено');
    }
  }

  const signOutButton = canSignOut && (
    <IconButton
      icon={SignOutIcon}
      tone="error"
      label={`Отключить: ${deviceName}`}
      isDisabled={isSending}
      onPress={signOutDevice}
    />
  );

  return (
    <ListRow
      icon={DeviceMobileIcon}
      title={deviceName}
      subtitle={`На связи ${formatDateTime(device.refreshed_at)}${versionLine}`}
      trailing={device.is_current ? <Badge label="Этот телефон" /> : signOutButton}
    />
  );
}

export function DevicesSection(props: Props): ReactNode {
  const devicesQuery = useDevicesQuery(props.employee.id);

  return (
    <Section title="Устройства">
      <QueryContent query={devicesQuery}>
        {(devices) =>
          devices.length > 0 ? (
            <ListCard>
              {devices.map((device) => (
                <DeviceRow key={device.id} device={device} {...props} />
              ))}
            </ListCard>
          ) : (
            <Card>
              <Text color="secondary">
                Устройств нет. Чтобы войти, сотрудник вводит в приложении свой телефон или почту и
                получает код.
              </Text>
            </Card>
          )
        }
      </QueryContent>
    </Section>
  );
}
