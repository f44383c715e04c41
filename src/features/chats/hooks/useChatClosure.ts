import { NavigationContainerRefContext, type Route } from '@react-navigation/native';
import type { ClosureReason } from '@samesky/contract';
import { useQueryClient } from '@tanstack/react-query';
import { partition } from 'es-toolkit/array';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { queryKeys } from '../../../shared/api/queryKeys';
import { showToast } from '../../../shared/components/Toast';
import { invalidateChatListings } from '../services/chatCache';
import type { LiveChat } from '../services/chatListUpdates';

/** Selfie rooms and post discussions are on other routes, which handle their own closure. */
const CHAT_ROUTE_NAMES = new Set(['Chat', 'ChatEditor', 'ChatSettings', 'Members']);

function hasChatId({ params }: Route<string>, chatId: string): boolean {
  return params !== undefined && 'chatId' in params && params.chatId === chatId;
}

/**
 * The returned function drops a chat from the lists, closes its screens and says why. Both the
 * socket event and the user's own request call it, in either order.
 */
export function useChatClosure(): (chatId: string, reason: ClosureReason) => void {
  const { t } = useTranslation('chats');
  const rootNavigation = useContext(NavigationContainerRefContext);
  const queryClient = useQueryClient();

  return function closeChat(chatId, reason) {
    queryClient.setQueryData<LiveChat[]>(queryKeys.chatList(), chats =>
      chats?.filter(({ id }) => id !== chatId),
    );
    invalidateChatListings(queryClient);

    const state = rootNavigation?.getRootState();
    if (!state) return;
    const [closedRoutes, routes] = partition(state.routes, route => hasChatId(route, chatId));
    if (!closedRoutes.some(({ name }) => CHAT_ROUTE_NAMES.has(name))) return;
    rootNavigation?.resetRoot({ ...state, routes, index: routes.length - 1 });
    showToast(t(`closed.${reason}`), 'info');
  };
}
