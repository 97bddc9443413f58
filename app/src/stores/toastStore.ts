import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { getErrorMessage } from '../api/getErrorMessage';

const MAX_TOAST_COUNT = 3;

export type ToastKind = 'success' | 'info' | 'warning' | 'error';

export interface Toast {
  /** Equal for equal texts, so a repeated toast is shown once. */
  key: string;
  kind: ToastKind;
  message: string;
  detail?: string;
  action?: { label: string; onPress: () => unknown };
}

export const useToastStore = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

export function dismissToast(key: string): void {
  useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.key !== key) }));
}

export function showToast(
  kind: ToastKind,
  message: string,
  detail?: string,
  action?: Toast['action'],
): void {
  const key = detail ? `${message}. ${detail}` : message;

  dismissToast(key);
  useToastStore.setState(({ toasts }) => ({
    toasts: [...toasts, { key, kind, message, detail, action }].slice(-MAX_TOAST_COUNT),
  }));
  AccessibilityInfo.announceForAccessibility(key);
}

export function showErrorToast(error: unknown): void {
  showToast('error', getErrorMessage(error));
}
