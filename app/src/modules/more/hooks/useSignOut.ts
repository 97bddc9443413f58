import { useSession } from '../../../session/SessionContext';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { showErrorToast } from '../../../stores/toastStore';

/** Returns a handler that asks for confirmation, with a warning about unsent edits. */
export function useSignOut(): () => Promise<void> {
  const { sync, signOut } = useSession();

  return async () => {
    const { operations, unconfirmedWrites } = sync.store.getState();
    const unsentCount =
      operations.filter(({ status }) => status !== 'accepted').length + unconfirmedWrites.length;

    const isConfirmed = await requestConfirmation({
      title: 'Выйти из приложения?',
      message:
        unsentCount > 0
          ? `Не отправлено правок: ${unsentCount}. Они останутся на этом телефоне и уйдут на сервер, только когда вы снова войдёте.`
          : 'Для входа понадобится новый код.',
      confirmLabel: 'Выйти',
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOut().catch(showErrorToast);
    }
  };
}
