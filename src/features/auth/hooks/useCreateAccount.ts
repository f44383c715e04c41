import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAdapters } from '../../../platform/AdaptersContext';
import { useAccountServices } from '../../../shared/session/AccountContext';
import { createAccount } from '../services/accountService';

export function useCreateAccount(): UseMutationResult<void, Error, { username: string }> {
  const { device } = useAdapters();
  const { http, sessionStore } = useAccountServices();
  return useMutation({
    async mutationFn({ username }) {
      const session = await createAccount(http, { username, deviceName: device.name });
      await sessionStore.getState().saveSession(session);
    },
    meta: { showsOwnError: true },
  });
}
