import type { ReactNode } from 'react';
import { useWidgetPublisher } from '../hooks/useWidgetPublisher';

export function WidgetPublisher(): ReactNode {
  useWidgetPublisher();

  return null;
}
