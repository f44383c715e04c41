import type { PublicUser, Role } from '@samesky/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../../shared/api/apiError';
import { requestConfirmation } from '../../../shared/components/Dialog';
import { showErrorToast, showToast } from '../../../shared/components/Toast';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useHttp } from '../../../shared/session/AccountContext';
import { useCurrentUser } from '../../../shared/session/useSession';
import { invalidateMembers } from '../services/chatCache';
import { changeRole } from '../services/memberService';

interface RoleChange {
  user: PublicUser;
  role: Role;
}

/** The returned function asks first if the user could be left unable to undo the change. */
export function useRoleChange(chatId: string): (change: RoleChange) => Promise<void> {
  const { t } = useTranslation('chats');
  const http = useHttp();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const currentUser = useCurrentUser();

  const mutation = useMutation({
    mutationFn: ({ user, role }: RoleChange) => changeRole(http, chatId, user.id, role),
    onSuccess: (_result, { user, role }) =>
      showToast(t(`role.changed.${role}`, { username: user.username })),
    onError(error, { role }) {
      if (hasErrorCode(error, 'LAST_ADMIN') && role !== 'admin') {
        navigation.push('Members', { chatId, handover: role });
      } else {
        showErrorToast(error);
      }
    },
    onSettled: () => invalidateMembers(queryClient, chatId),
    meta: { showsOwnError: true },
  });

  async function confirmChange({ user, role }: RoleChange): Promise<boolean> {
    if (role === 'admin') {
      return requestConfirmation({
        title: t('role.promotion.title', { username: user.username }),
        message: t('role.promotion.message'),
        confirmLabel: t('role.promotion.confirm'),
      });
    }
    if (user.id !== currentUser.id) return true;
    return requestConfirmation({
      title: t('role.selfDemotion.title'),
      message: t('role.selfDemotion.message'),
      confirmLabel: t('role.selfDemotion.confirm'),
      isDestructive: true,
    });
  }

  return async function requestRoleChange(change) {
    if (await confirmChange(change)) mutation.mutate(change);
  };
}
