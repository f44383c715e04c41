import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useAdapters } from '../../../platform/AdaptersContext';
import { useAccountServices, useHttp } from '../../../shared/session/AccountContext';
import { requestEmailCode, verifyEmailCode } from '../services/emailService';
import { storeCurrentUser } from './useCurrentUserRefresh';

/** The mutation takes the address. */
export function useCodeRequest(): UseMutationResult<void, Error, string> {
  const http = useHttp();
  return useMutation({
    mutationFn: email => requestEmailCode(http, email),
    meta: { showsOwnError: true },
  });
}

/** The mutation takes the code. It signs in or, for a signed-in user, stores the address. */
export function useCodeVerification(email: string): UseMutationResult<void, Error, string> {
  const { device } = useAdapters();
  const { http, sessionStore } = useAccountServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(code) {
      const session = await verifyEmailCode(http, { email, code, deviceName: device.name });
      await storeCurrentUser(queryClient, session.user);
      await sessionStore.getState().saveSession(session);
    },
    meta: { showsOwnError: true },
  });
}
