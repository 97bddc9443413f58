import { buildRequest } from '@domkrat/core/api/buildRequest';
import { authEndpoints } from '@domkrat/core/auth/endpoints';
import type { SessionTokens } from '@domkrat/core/auth/schemas';
import { noop } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { createApiClient } from '../api/createApiClient';
import { getCodeMessage, getErrorMessage } from '../api/getErrorMessage';
import { appStorage } from '../common/appStorage';
import type { TokenStorage } from '../device/deviceAdapters';
import type { ModuleManifest } from '../manifest/moduleManifest';
import { showErrorToast, showToast } from '../stores/toastStore';
import { clearStoredCaches } from '../sync/cacheStorage';
import { createSyncEngine } from '../sync/createSyncEngine';
import { createQueryClient } from './createQueryClient';
import { createQueryInvalidator } from './createQueryInvalidator';
import type { Session } from './SessionContext';

interface SessionOptions {
  apiUrl: string;
  tokens: SessionTokens;
  tokenStorage: TokenStorage;
  manifests: ModuleManifest[];
  onSwitched: (tokens: SessionTokens) => void;
  onEnded: () => void;
}

export function createSession({
  apiUrl,
  tokens,
  tokenStorage,
  manifests,
  onSwitched,
  onEnded,
}: SessionOptions): Session {
  const queryClient = createQueryClient(tokens.employee_id);
  const invalidateQueries = createQueryInvalidator(queryClient);
  let isEnded = false;

  const api = createApiClient({
    apiUrl,
    tokens,
    async onTokensRefreshed(newTokens) {
      if (!isEnded) await tokenStorage.writeTokens(newTokens);
    },
    onSessionRevoked() {
      if (isEnded) return;
      showToast('info', 'Сеанс завершён. Войдите заново.');
      void endSession();
    },
  });

  const sync = createSyncEngine({
    employeeId: tokens.employee_id,
    api,
    storage: appStorage,
    operationDefinitions: manifests.flatMap(({ operations = [] }) => operations),
    generateId: randomUUID,
    onWriteResponse: ({ warnings }) =>
      warnings.forEach((warning) => showToast('warning', getCodeMessage(warning))),
    onOperationRejected: ({ description }, error) =>
      showToast('error', `Не отправлено: ${description.title}`, getErrorMessage(error)),
    onCacheReset: () => void queryClient.resetQueries(),
    onChangesPulled: (pages) => invalidateQueries(pages.flatMap((page) => page.changed_tables)),
  });

  async function stopSession(): Promise<void> {
    isEnded = true;
    await sync.closeCache();
    await queryClient.cancelQueries();
  }

  async function endSession(): Promise<void> {
    await stopSession();
    // The loop has stopped, so the session must end even when the storage fails.
    await tokenStorage.clearTokens().catch(showErrorToast);
    await clearStoredCaches(appStorage).catch(showErrorToast);
    onEnded();
  }

  return {
    employeeId: tokens.employee_id,
    api,
    sync,
    queryClient,
    async switchOrganisation(orgId) {
      const request = buildRequest(authEndpoints.switchOrganisation, { body: { org_id: orgId } });
      const response = await api.sendRequest(request);
      if (isEnded) return;

      await stopSession();
      onSwitched(response.data);
    },
    signOut() {
      // Offline the request fails, and the server's session expires with its refresh token.
      api.sendWrite(buildRequest(authEndpoints.signOut, {}), randomUUID()).catch(noop);
      return endSession();
    },
  };
}
