import type { PublicUser, Role } from '@samesky/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../../../shared/components/Dialog';
import { showToast } from '../../../shared/components/Toast';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useHttp } from '../../../shared/session/AccountContext';
import { useCurrentUser } from '../../../shared/session/useSession';
import { invalidateMembers } from '../services/chatCache';
import { changeRole, removeMember } from '../services/memberService';
import { useChatClosure } from './useChatClosure';

/** What the last admin does once there is another: leave, or take this role. */
export type Handover = 'leave' | Exclude<Role, 'admin'>;

/** The returned function asks first, promotes `successor`, and then carries out `handover`. */
export function useAdminHandover(
  chatId: string,
  handover: Handover,
): (successor: PublicUser) => Promise<void> {
  const { t } = useTranslation('chats');
  const http = useHttp();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const closeChat = useChatClosure();

  const mutation = useMutation({
    async mutationFn(successor: PublicUser) {
      await changeRole(http, chatId, successor.id, 'admin');
      if (handover === 'leave') await removeMember(http, chatId, user.id);
      else await changeRole(http, chatId, user.id, handover);
    },
    onSuccess(_result, { username }) {
      if (handover === 'leave') {
        closeChat(chatId, 'left');
        return;
      }
      showToast(t('role.changed.admin', { username }));
      void invalidateMembers(queryClient, chatId);
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return async function requestHandover(successor) {
    const outcome = handover === 'leave' ? 'leave' : 'demotion';
    const isConfirmed = await requestConfirmation({
      title: t('role.promotion.title', { username: successor.username }),
      message: t(`handover.${outcome}Message`),
      confirmLabel: t(`handover.${outcome}Confirm`),
    });
    if (isConfirmed) mutation.mutate(successor);
  };
}
