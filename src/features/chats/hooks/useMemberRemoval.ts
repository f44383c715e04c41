import type { Chat, PublicUser } from '@samesky/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../../../shared/components/Dialog';
import { showToast } from '../../../shared/components/Toast';
import { useHttp } from '../../../shared/session/AccountContext';
import { useOfferNewInviteLink } from '../../invites';
import { invalidateMembers } from '../services/chatCache';
import { removeMember } from '../services/memberService';

export type RemovalKind = 'remove' | 'ban';

interface Removal {
  user: PublicUser;
  kind: RemovalKind;
}

/** The returned function asks first. In a private chat it then offers a new invite link. */
export function useMemberRemoval(chat: Chat): (removal: Removal) => Promise<void> {
  const { t } = useTranslation('chats');
  const http = useHttp();
  const queryClient = useQueryClient();
  const offerNewInviteLink = useOfferNewInviteLink({ kind: 'chat', id: chat.id });

  const mutation = useMutation({
    mutationFn: ({ user, kind }: Removal) =>
      removeMember(http, chat.id, user.id, { ban: kind === 'ban' }),
    onSuccess(_result, { user, kind }) {
      showToast(t(`removal.${kind}.done`, { username: user.username }));
      if (chat.privacy === 'private') void offerNewInviteLink();
    },
    onSettled: () => invalidateMembers(queryClient, chat.id),
  });

  return async function requestRemoval({ user, kind }) {
    const isConfirmed = await requestConfirmation({
      title: t(`removal.${kind}.title`, { username: user.username }),
      message: t(`removal.${kind}.message`),
      confirmLabel: t(`removal.${kind}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate({ user, kind });
  };
}
