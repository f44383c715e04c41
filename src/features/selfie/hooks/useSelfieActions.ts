import type { User } from '@samesky/contract';
import {
  useIsMutating,
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useAdapters } from '../../../platform/AdaptersContext';
import { uploadImage } from '../../../shared/api/imageUpload';
import { useHttp } from '../../../shared/session/AccountContext';
import { storeCurrentUser } from '../../auth';
import { confirmAdult, joinQueue, leaveSelfieChat } from '../services/selfieService';
import { useSelfieStore } from '../store/selfieStore';
import { getCachedStatus, invalidateStatus, setCachedStatus } from './useSelfieStatus';

const JOIN_MUTATION_KEY = ['joinSelfieQueue'];

export function useConfirmAdult(): UseMutationResult<User, Error, void> {
  const http = useHttp();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => confirmAdult(http),
    onSuccess: user => storeCurrentUser(queryClient, user),
  });
}

interface QueueJoining {
  /** Also true for a request that another screen started. */
  isJoining: boolean;
  joinWithSelfie(photoUri: string): void;
}

export function useJoinQueue(): QueueJoining {
  const { images } = useAdapters();
  const http = useHttp();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationKey: JOIN_MUTATION_KEY,
    async mutationFn(photoUri: string) {
      const image = await uploadImage(http, images, photoUri);
      return joinQueue(http, image.id);
    },
    onSuccess(status) {
      // `selfie.matched` can arrive before a response that still says "waiting".
      if (getCachedStatus(queryClient)?.kind !== 'matched') setCachedStatus(queryClient, status);
      useSelfieStore.setState({ isAwaitingMatch: true });
    },
    // The entry exists if only the response was lost.
    onError: () => void invalidateStatus(queryClient),
  });
  const isJoining = useIsMutating({ mutationKey: JOIN_MUTATION_KEY }) > 0;
  return { isJoining, joinWithSelfie: mutate };
}

/** Leaves the queue, or ends the match. */
export function useLeaveSelfieChat(): UseMutationResult<void, Error, void> {
  const http = useHttp();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => leaveSelfieChat(http),
    onSuccess() {
      setCachedStatus(queryClient, { kind: 'idle' });
      useSelfieStore.setState({ isAwaitingMatch: false });
    },
  });
}
