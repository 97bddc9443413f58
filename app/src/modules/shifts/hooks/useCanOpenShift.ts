import { useHasPermission } from '../../../sync/useCache';
import { useOpenShift } from './useOpenShift';

export function useCanOpenShift(): boolean {
  const openShift = useOpenShift();
  return useHasPermission('till.operate') && !openShift;
}
