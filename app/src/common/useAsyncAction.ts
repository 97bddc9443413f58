import { useRef, useState } from 'react';
import { showErrorToast } from '../stores/toastStore';

export interface AsyncActionOptions {
  /** The default shows the error as a toast. */
  onError?: (error: unknown) => void;
}

export interface AsyncAction {
  /** Resolves to null when `action` fails, or when the previous action is still running. */
  runAction: <Result>(action: () => Promise<Result>) => Promise<Result | null>;
  isRunning: boolean;
}

export function useAsyncAction({ onError = showErrorToast }: AsyncActionOptions = {}): AsyncAction {
  const [isRunning, setIsRunning] = useState(false);
  // State updates are batched, so only a ref stops a second press in the same frame.
  const isLocked = useRef(false);

  async function runAction<Result>(action: () => Promise<Result>): Promise<Result | null> {
    if (isLocked.current) {
      return null;
    }

    isLocked.current = true;
    setIsRunning(true);
    try {
      return await action();
    } catch (error) {
      onError(error);
      return null;
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}
