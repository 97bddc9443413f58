import { useSession } from '../../../session/SessionContext';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { showErrorToast } from '../../../stores/toastStore';

interface RejectedOperationActions {
  retryOperation: () => Promise<void>;
  /** Asks for confirmation. */
  discardOperation: () => Promise<void>;
}

export function useRejectedOperation(operationId: string): RejectedOperationActions {
  const { sync } = useSession();

  async function retryOperation(): Promise<void> {
    await sync.retryOperation(operationId).catch(showErrorToast);
  }

  async function discardOperation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Удалить правку?',
      message: 'Она и связанные с ней правки не попадут на сервер.',
      confirmLabel: 'Удалить правку',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sync.discardOperation(operationId).catch(showErrorToast);
    }
  }

  return { retryOperation, discardOperation };
}
