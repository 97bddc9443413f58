import { create } from 'zustand';

export interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface PendingConfirmation extends ConfirmationRequest {
  resolveAnswer: (isConfirmed: boolean) => void;
}

export const useConfirmationStore = create<{ confirmation: PendingConfirmation | null }>(() => ({
  confirmation: null,
}));

/** Shows a confirmation sheet. Dismissing it resolves to false. */
export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  useConfirmationStore.getState().confirmation?.resolveAnswer(false);

  return new Promise((resolve) => {
    function resolveAnswer(isConfirmed: boolean): void {
      useConfirmationStore.setState({ confirmation: null });
      resolve(isConfirmed);
    }

    useConfirmationStore.setState({ confirmation: { ...request, resolveAnswer } });
  });
}

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: 'Выйти без сохранения?',
    message: 'Введённые данные будут потеряны.',
    confirmLabel: 'Не сохранять',
    cancelLabel: 'Продолжить ввод',
    isDestructive: true,
  });
}
