import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { useServerQuery } from '../../../api/useServerQuery';
import { useDevice } from '../../../device/DeviceContext';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { showToast } from '../../../stores/toastStore';
import {
  buildGetDispatcherLinkRequest,
  buildIssueDispatcherLinkRequest,
  buildRevokeDispatcherLinkRequest,
} from '../services/accountRequests';

interface DispatcherLinkState {
  hasLink: boolean;
  isIssuing: boolean;
  /** Issues the link if the client has none, and opens the share sheet. */
  shareLink: () => Promise<void>;
  revokeLink: () => Promise<void>;
}

export function useDispatcherLink(clientId: string): DispatcherLinkState {
  const { files } = useDevice();
  const url = useServerQuery(buildGetDispatcherLinkRequest(clientId)).data?.url;
  const issuing = useOnlineWrite(buildIssueDispatcherLinkRequest);
  const revocation = useOnlineWrite(buildRevokeDispatcherLinkRequest);

  async function shareLink(): Promise<void> {
    const currentUrl = (await issuing.sendWrite(clientId))?.data.url;
    if (currentUrl) {
      await files.shareText(currentUrl);
    }
  }

  async function revokeLink(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Отозвать ссылку?',
      message:
        'Страница и открытые с неё заказы перестанут открываться у всех. Потом можно отправить новую ссылку.',
      confirmLabel: 'Отозвать',
      isDestructive: true,
    });
    if (isConfirmed && (await revocation.sendWrite(clientId))) {
      showToast('success', 'Ссылка отозвана');
    }
  }

  return { hasLink: Boolean(url), isIssuing: issuing.isSending, shareLink, revokeLink };
}
