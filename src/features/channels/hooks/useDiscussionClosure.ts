import { CommonActions, useRoute } from '@react-navigation/native';
import type { ClosureReason, Post } from '@samesky/contract';
import { useTranslation } from 'react-i18next';

import { useSocketEvent } from '../../../shared/api/useSocketEvent';
import { showToast } from '../../../shared/components/Toast';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';

/** When the user loses access to a discussion, says why and closes its screen and its threads. */
export function useDiscussionClosure({ id, channelId, discussionChatId }: Post): void {
  const { t } = useTranslation('channels');
  const navigation = useAppNavigation();
  const route = useRoute();

  function closeDiscussion(reason: ClosureReason): void {
    showToast(t(`closed.${reason}`), 'info');
    navigation.dispatch(state => {
      const routes = state.routes.filter(({ key, params = {} }) => {
        const isOwnThread = 'chatId' in params && params.chatId === discussionChatId;
        return key !== route.key && !isOwnThread;
      });
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  useSocketEvent('post.deleted', ({ postId }) => {
    if (postId === id) closeDiscussion('deleted');
  });
  useSocketEvent('channel.closed', event => {
    const isUnreadable = event.reason === 'deleted' || event.reason === 'madePrivate';
    if (event.channelId === channelId && isUnreadable) closeDiscussion(event.reason);
  });
  // When a follow ends, this is sent only if the discussion is no longer readable.
  useSocketEvent('chat.closed', ({ chatId, reason }) => {
    if (chatId === discussionChatId) closeDiscussion(reason);
  });
}
