import { sortBy } from 'es-toolkit';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { getErrorMessage } from '../api/getErrorMessage';

const MAX_QUEUE_LENGTH = 4;
const DISPLAY_ORDER = { error: 0, warning: 1, success: 2, info: 2 };

export type ToastKind = 'success' | 'info' | 'warning' | 'error';

export interface Toast {
  /** Equal for equal texts, so a repeated toast is shown once. */
  key: string;
  kind: ToastKind;
  message: string;
  detail?: string;
  action?: { label: string; onPress: () => unknown };
}

/** Only the first toast is visible. */
export const useToastStore = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

export function dismissToast(key: string): void {
  useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.key !== key) }));
}

/**
 * Replaces the visible toast, except that warnings are queued: a save can report several of them
 * and then its success. `action` adds a button, such as «Отменить».
 */
export function showToast(
  kind: ToastKind,
  message: string,
  detail?: string,
  action?: Toast['action'],
): void {
  const key = detail ? `${message}. ${detail}` : message;

  function isRetained(toast: Toast): boolean {
    if (toast.key === key) return false;
    // A save's warning can arrive after the toast that offers to undo that save.
    return toast.kind === 'warning' || (kind === 'warning' && !action && !!toast.action);
  }

  useToastStore.setState(({ toasts }) => {
    const queue = [...toasts.filter(isRetained), { key, kind, message, detail, action }];
    return {
      toasts: sortBy(queue.slice(-MAX_QUEUE_LENGTH), [(toast) => DISPLAY_ORDER[toast.kind]]),
    };
  });
  AccessibilityInfo.announceForAccessibility(key);
}

export function showErrorToast(error: unknown): void {
  showToast('error', getErrorMessage(error));
}
