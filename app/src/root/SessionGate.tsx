import type { SessionTokens } from '@domkrat/core/auth/schemas';
import { QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useDevice } from '../device/DeviceContext';
import { SignInFlow } from '../modules/auth/components/SignInFlow';
import { FirstSyncScreen } from '../modules/auth/screens/FirstSyncScreen';
import { LaunchScreen } from '../modules/auth/screens/LaunchScreen';
import { UpdateRequiredScreen } from '../modules/auth/screens/UpdateRequiredScreen';
import { createSession } from '../session/createSession';
import { SessionContext, type Session } from '../session/SessionContext';
import { useSessionLifecycle } from '../session/useSessionLifecycle';
import { showErrorToast } from '../stores/toastStore';
import { useSyncState } from '../sync/useCache';
import { manifests } from './manifests';

function SyncGate({ children }: { children: ReactNode }): ReactNode {
  const isUpdateRequired = useSyncState((state) => state.isUpdateRequired);
  const hasCache = useSyncState((state) => state.cache.cursor !== null);

  if (isUpdateRequired) return <UpdateRequiredScreen />;
  return hasCache ? children : <FirstSyncScreen />;
}

function SessionProvider({
  session,
  children,
}: {
  session: Session;
  children: ReactNode;
}): ReactNode {
  useSessionLifecycle(session);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <SyncGate>{children}</SyncGate>
      </QueryClientProvider>
    </SessionContext>
  );
}

/** Renders `children` once an employee is signed in and their cache has data. */
export function SessionGate({
  apiUrl,
  children,
}: {
  apiUrl: string;
  children: ReactNode;
}): ReactNode {
  const { tokenStorage, widgets } = useDevice();
  const [session, setSession] = useState<Session | 'restoring' | 'signed_out'>('restoring');
  const runningSession = useRef<Session>(null);

  const startSession = useCallback(
    function openSession(tokens: SessionTokens): void {
      const newSession = createSession({
        apiUrl,
        tokens,
        tokenStorage,
        manifests,
        onSwitched(newTokens) {
          widgets.clearContent();
          tokenStorage.writeTokens(newTokens).catch(showErrorToast);
          openSession(newTokens);
        },
        onEnded: () => setSession('signed_out'),
      });
      runningSession.current = newSession;
      setSession(newSession);
      void newSession.sync.loadStoredState().catch(showErrorToast).then(newSession.sync.runLoop);
    },
    [apiUrl, tokenStorage, widgets],
  );

  useEffect(() => {
    tokenStorage.readTokens().then(
      (tokens) => (tokens ? startSession(tokens) : setSession('signed_out')),
      () => setSession('signed_out'),
    );

    return () => {
      runningSession.current?.sync.stopLoop();
      runningSession.current?.queryClient.clear();
    };
  }, [tokenStorage, startSession]);

  useEffect(() => {
    if (session === 'signed_out') widgets.clearContent();
  }, [session, widgets]);

  function completeSignIn(tokens: SessionTokens): void {
    tokenStorage.writeTokens(tokens).catch(showErrorToast);
    startSession(tokens);
  }

  if (session === 'restoring') return <LaunchScreen />;
  if (session === 'signed_out') return <SignInFlow apiUrl={apiUrl} onSignedIn={completeSignIn} />;
  return (
    <SessionProvider key={session.employeeId} session={session}>
      {children}
    </SessionProvider>
  );
}
