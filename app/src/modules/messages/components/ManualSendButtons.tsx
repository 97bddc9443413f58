import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import type { ReactNode } from 'react';
import { useDevice } from '../../../device/DeviceContext';
import { showErrorToast } from '../../../stores/toastStore';
import { Button, CallButton, Row } from '../../../ui';
import { useSmsDraft } from '../hooks/useSmsDraft';

interface Props {
  /** Null leaves only the share sheet. */
  phone: string | null;
  text: string;
}

/** Sends `text` from the employee's own phone, which needs neither a messenger nor the server. */
export function ManualSendButtons({ phone, text }: Props): ReactNode {
  const { files } = useDevice();
  const openSmsDraft = useSmsDraft();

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
          onPress={() => openSmsDraft(phone, text)}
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
