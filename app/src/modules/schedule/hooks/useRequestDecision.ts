import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { showToast } from '../../../stores/toastStore';
import { buildConfirmationRequest, buildUpdateBookingRequest } from '../services/scheduleRequests';

interface RequestDecision {
  confirmRequest: () => Promise<void>;
  declineRequest: () => Promise<void>;
  isSending: boolean;
}

export function useRequestDecision(bookingId: string, onDecided?: () => void): RequestDecision {
  const confirmation = useOnlineWrite(() => buildConfirmationRequest(bookingId));
  const cancellation = useOnlineWrite(() =>
    buildUpdateBookingRequest(bookingId, { status: 'cancelled' }),
  );

  async function confirmRequest(): Promise<void> {
    const response = await confirmation.sendWrite();
    if (!response) {
      return;
    }

    onDecided?.();
    showToast(
      'success',
      'Запись подтверждена',
      response.data.is_client_notified
        ? 'Отправляем клиенту сообщение.'
        : 'Сообщение отправить не удалось. Позвоните клиенту.',
    );
  }

  async function declineRequest(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Отклонить заявку?',
      message:
        'Время освободится. Клиент увидит отмену только по своей ссылке, поэтому лучше ему позвонить.',
      confirmLabel: 'Отклонить заявку',
      isDestructive: true,
    });

    if (isConfirmed && (await cancellation.sendWrite())) {
      onDecided?.();
      showToast('success', 'Заявка отклонена');
    }
  }

  return {
    confirmRequest,
    declineRequest,
    isSending: confirmation.isSending || cancellation.isSending,
  };
}
