import { useEffect } from 'react';
import { create } from 'zustand';

const useInterruptionStore = create(() => ({ lockCount: 0 }));

function changeLockCount(change: number): void {
  useInterruptionStore.setState(({ lockCount }) => ({ lockCount: lockCount + change }));
}

/** Defers the procedure banner for as long as the caller is mounted and `isActive` is true. */
export function useInterruptionLock(isActive = true): void {
  useEffect(() => {
    if (!isActive) return undefined;

    changeLockCount(1);
    return () => changeLockCount(-1);
  }, [isActive]);
}

export function useCanInterrupt(): boolean {
  return useInterruptionStore((state) => state.lockCount === 0);
}
