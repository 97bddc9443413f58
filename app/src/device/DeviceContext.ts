import { createContext } from 'react';
import { useRequiredContext } from '../common/useRequiredContext';
import type { DeviceAdapters } from './deviceAdapters';

export const DeviceContext = createContext<DeviceAdapters | null>(null);

export function useDevice(): DeviceAdapters {
  return useRequiredContext(DeviceContext, 'DeviceContext');
}
