import type { ReactNode } from 'react';
import { useWriteReporting } from '../hooks/useWriteReporting';

export function WriteReporter(): ReactNode {
  useWriteReporting();

  return null;
}
