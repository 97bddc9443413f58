import { useEffect } from 'react';
import { useSession } from '../session/SessionContext';
import { useSearchIndexStore } from '../stores/searchIndexStore';
import { prepareSearchIndexes } from './prepareSearchIndexes';

function markDirectoryPrepared(): void {
  useSearchIndexStore.setState({ isDirectoryPrepared: true });
}

export function usePreparedSearchIndexes(): void {
  const { store } = useSession().sync;

  useEffect(() => {
    const controller = new AbortController();

    // A search builds whatever a failed preparation has left out.
    prepareSearchIndexes(
      () => store.getState().tables,
      controller.signal,
      markDirectoryPrepared,
    ).catch(() => controller.signal.aborted || markDirectoryPrepared());

    return () => {
      controller.abort();
      useSearchIndexStore.setState({ isDirectoryPrepared: false });
    };
  }, [store]);
}
