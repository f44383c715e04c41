import { QueryClient } from '@tanstack/react-query';
import { range } from 'es-toolkit/math';

import { buildMessage } from '../../../../test/fake-socket-server/eventPayloads';
import { EMPTY_HISTORY, HISTORY_PAGE_SIZE, type History } from './history';
import { createMessageCache } from './messageCache';
import { messageKeys } from './messageKeys';

const CHAT_ID = crypto.randomUUID();
const HISTORY_KEY = messageKeys.history(CHAT_ID, null);

function createCacheWithClosedChat() {
  const queryClient = new QueryClient();
  queryClient.setQueryData(HISTORY_KEY, EMPTY_HISTORY);
  return {
    cache: createMessageCache(queryClient),
    getHistory: () => queryClient.getQueryData<History>(HISTORY_KEY),
  };
}

it('keeps one page of a busy chat that is not open', () => {
  const { cache, getHistory } = createCacheWithClosedChat();

  cache.addMessages(
    CHAT_ID,
    range(1, 1001).map(sequence => buildMessage({ sequence })),
  );

  expect(getHistory()?.pages.map(page => page.items.length)).toEqual([HISTORY_PAGE_SIZE]);
});

it("keeps a reply out of the chat's own history", () => {
  const { cache, getHistory } = createCacheWithClosedChat();

  cache.addMessages(CHAT_ID, [buildMessage({ parentId: crypto.randomUUID() })]);

  expect(getHistory()).toEqual(EMPTY_HISTORY);
});

it('removes the history of a cleared chat', () => {
  const { cache, getHistory } = createCacheWithClosedChat();

  cache.clearChat(CHAT_ID);

  expect(getHistory()).toBeUndefined();
});
