import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useDevice } from '../../../device/DeviceContext';
import { showErrorToast, showToast } from '../../../stores/toastStore';
import { Button, CallButton, Row } from '../../../ui';

const SMS_BODY_SEPARATOR = Platform.OS === 'ios' ? '&' : '?';

interface Props {
  /** Null leaves only the share sheet. */
  phone: string | null;
  text: string;
}

/** Sends `text` from the employee's own phone, which needs neither a messenger nor the server. */
export function ManualSendButtons({ phone, text }: Props): ReactNode {
  const { openUrl, files } = useDevice();

  function openSmsDraft(): Promise<void> {
    return openUrl(`sms:${phone}${SMS_BODY_SEPARATOR}body=${encodeURIComponent(text)}`).catch(() =>
      showToast('error', 'С этого устройства нельзя отправить SMS.'),
    );
  }

  return (
    <Row>
      {phone !== null && (
        <Button
          fill
          label="SMS"
          accessibilityLabel="Отправить SMS"
          variant="outlined"
          size="small"
          icon={ChatTextIcon}
          onPress={openSmsDraft}
        />
      )}
      <Button
        fill
        label="Поделиться"
        variant="outlined"
        size="small"
        icon={ShareNetworkIcon}
        onPress={() => files.shareText(text).catch(showErrorToast)}
      />
      {phone !== null && <CallButton phone={phone} />}
    </Row>
  );
}
