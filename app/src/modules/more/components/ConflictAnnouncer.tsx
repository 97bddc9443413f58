import type { ReactNode } from 'react';
import { useConflictToasts } from '../hooks/useConflictToasts';

export function ConflictAnnouncer(): ReactNode {
  useConflictToasts();

  return null;
}
