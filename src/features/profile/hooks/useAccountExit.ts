import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../shared/components/Toast';
import { useAccountServices, type AccountServices } from '../../../shared/session/AccountContext';
import { deleteAccount } from '../services/profileService';
import { revokeCurrentSession } from '../services/sessionService';

/** The socket closes first. If the server closed it, the app would report a revoked session. */
async function endSession(
  { http, sessionStore, socket }: AccountServices,
  sendRequest: (client: AxiosInstance) => Promise<void>,
): Promise<void> {
  socket.disconnect();
  try {
    await sendRequest(http);
  } catch (error) {
    if (sessionStore.getState().session) socket.connect();
    throw error;
  }
  await sessionStore.getState().clearSession();
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const services = useAccountServices();
  return useMutation({ mutationFn: () => endSession(services, revokeCurrentSession) });
}

export function useAccountDeletion(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation('profile');
  const services = useAccountServices();
  return useMutation({
    mutationFn: () => endSession(services, deleteAccount),
    onSuccess: () => showToast(t('deletion.done')),
  });
}
