import type { Channel, Chat } from '@samesky/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../../../shared/components/Dialog';
import { showToast } from '../../../shared/components/Toast';
import { useHttp } from '../../../shared/session/AccountContext';
import {
  getTargetQueryKey,
  regenerateInviteToken,
  type InviteTarget,
} from '../services/inviteService';

interface InviteLinkRegeneration {
  isPending: boolean;
  /** Shows `message` in a dialog, and regenerates the link if the user confirms. */
  confirmRegeneration(message: string): Promise<void>;
}

export function useRegenerateInviteLink(target: InviteTarget): InviteLinkRegeneration {
  const { t } = useTranslation('invites');
  const http = useHttp();
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () => regenerateInviteToken(http, target),
    onSuccess(inviteToken) {
      queryClient.setQueryData<Chat | Channel>(
        getTargetQueryKey(target),
        chatOrChannel => chatOrChannel && { ...chatOrChannel, inviteToken },
      );
      showToast(t('regenerate.done'));
    },
  });

  async function confirmRegeneration(message: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('regenerate.title'),
      message,
      confirmLabel: t('regenerate.action'),
      cancelLabel: t('regenerate.keep'),
    });
    if (isConfirmed) mutate();
  }

  return { isPending, confirmRegeneration };
}

/** The returned function offers a new link. Call it after a removal from a private target. */
export function useOfferNewInviteLink(target: InviteTarget): () => Promise<void> {
  const { t } = useTranslation('invites');
  const { confirmRegeneration } = useRegenerateInviteLink(target);
  return () => confirmRegeneration(t('regenerate.afterRemovalMessage'));
}
