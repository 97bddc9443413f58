import type { AnsweredRequest } from '@domkrat/core/onlineBooking/schemas';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { useDialler } from '../../../device/useDialler';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { showToast } from '../../../stores/toastStore';
import { buildConfirmationRequest, buildDeclineRequest } from '../services/scheduleRequests';

interface RequestDecision {
  confirmRequest: () => Promise<void>;
  declineRequest: () => Promise<void>;
  isSending: boolean;
}

export function useRequestDecision(bookingId: string, onDecided?: () => void): RequestDecision {
  const confirmation = useOnlineWrite(() => buildConfirmationRequest(bookingId));
  const decline = useOnlineWrite(() => buildDeclineRequest(bookingId));
  const dialPhone = useDialler();

  function reportDecision(message: string, request: AnsweredRequest): void {
    const phone = request.contact_phone;
    const callAction = phone ? { label: 'Позвонить', onPress: () => dialPhone(phone) } : undefined;

    onDecided?.();
    if (request.is_client_notified) {
      showToast('success', message, 'Отправляем клиенту сообщение.');
    } else {
      showToast('warning', message, 'Сообщение клиенту не уйдёт.', callAction);
    }
  }

  async function confirmRequest(): Promise<void> {
    const response = await confirmation.sendWrite();
    if (response) {
      reportDecision('Запись подтверждена', response.data);
    }
  }

  async function declineRequest(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Отклонить заявку?',
      message: 'Время освободится. Клиенту из базы отправим сообщение, а новому нужно позвонить.',
      confirmLabel: 'Отклонить заявку',
      isDestructive: true,
    });

    const response = isConfirmed && (await decline.sendWrite());
    if (response) {
      reportDecision('Заявка отклонена', response.data);
    }
  }

  return { confirmRequest, declineRequest, isSending: confirmation.isSending || decline.isSending };
}
