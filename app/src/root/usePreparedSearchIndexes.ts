import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useSession } from '../session/SessionContext';
import { prepareSearchIndexes } from './prepareSearchIndexes';

export function usePreparedSearchIndexes(): void {
  const { store } = useSession().sync;

  useEffect(() => {
    const controller = new AbortController();
    // A search builds whatever an aborted preparation has left out.
    prepareSearchIndexes(() => store.getState().tables, controller.signal).catch(noop);
    return () => controller.abort();
  }, [store]);
}
