import type { Adapters } from '../../platform/adapters';
import { hasErrorCode } from '../../shared/api/apiError';
import { createConnectionStore } from '../../shared/api/connectionStore';
import { createHttpClient } from '../../shared/api/httpClient';
import { createSocketClient } from '../../shared/api/socketClient';
import { createSubscriber } from '../../shared/api/subscriptions';
import { showErrorToast } from '../../shared/components/Toast';
import type { AccountServices } from '../../shared/session/AccountContext';
import { createAccountStorage } from '../../shared/session/accountStorage';
import type { SessionStore } from '../../shared/session/sessionStore';

/** `userId` is null while signed out. */
export function createAccountServices(
  { serverUrl, storage }: Adapters,
  sessionStore: SessionStore,
  userId: string | null,
): AccountServices {
  const isAccountCurrent = (): boolean => sessionStore.getState().session?.user.id === userId;
  // Work that outlives its account must not run with the next account's token.
  const getToken = (): string | undefined =>
    isAccountCurrent() ? sessionStore.getState().session?.token : undefined;

  const connectionStore = createConnectionStore();
  const http = createHttpClient(serverUrl, getToken);
  const socket = createSocketClient(serverUrl, getToken);
  http.interceptors.response.use(
    response => {
      connectionStore.setState({ isOffline: false });
      return response;
    },
    async (error: unknown) => {
      if (hasErrorCode(error, 'NETWORK_ERROR', 'TIMEOUT'))
        connectionStore.setState({ isOffline: true });
      if (hasErrorCode(error, 'UNAUTHENTICATED') && isAccountCurrent()) {
        showErrorToast(error);
        await sessionStore.getState().clearSession();
      }
      throw error;
    },
  );

  return {
    accountStorage: createAccountStorage(storage, userId ?? 'anonymous', isAccountCurrent),
    addSubscription: createSubscriber(socket),
    connectionStore,
    http,
    sessionStore,
    socket,
  };
}
