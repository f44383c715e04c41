import type { Message, Page } from '@samesky/contract';
import type { InfiniteData } from '@tanstack/react-query';

import { flattenPages } from '../../../shared/api/pagination';

export const HISTORY_PAGE_SIZE = 50;

/**
 * Says that older messages exist below a page that the server did not produce. It is never sent:
 * paging uses the last page's cursor, and a history that lost its last page is refetched first.
 */
const PLACEHOLDER_CURSOR = 'placeholder';

/** The loaded messages of a chat or thread, newest first. */
export type History = InfiniteData<Page<Message>>;

export const EMPTY_HISTORY: History = {
  pages: [{ items: [], nextCursor: null }],
  pageParams: [undefined],
};

/** Oldest first. A deleted message remains only as the placeholder of its thread. */
export function listVisibleMessages(history: History): Message[] {
  return flattenPages(history)
    .filter(message => message.status === 'sent' || message.replyCount > 0)
    .reverse();
}

/** Bounds the first page, which is all that a closed conversation and the offline cache keep. */
function splitFirstPage(history: History): History {
  const [firstPage, ...olderPages] = history.pages;
  if (!firstPage || firstPage.items.length < 2 * HISTORY_PAGE_SIZE) return history;
  return {
    pages: [
      { items: firstPage.items.slice(0, HISTORY_PAGE_SIZE), nextCursor: PLACEHOLDER_CURSOR },
      { ...firstPage, items: firstPage.items.slice(HISTORY_PAGE_SIZE) },
      ...olderPages,
    ],
    pageParams: [undefined, ...history.pageParams],
  };
}

function replacePageItems(history: History, target: Page<Message>, items: Message[]): History {
  return {
    ...history,
    pages: history.pages.map(page => (page === target ? { ...page, items } : page)),
  };
}

/** Undefined if `sequence` belongs to a page that is not loaded. */
function findPageForSequence({ pages }: History, sequence: number): Page<Message> | undefined {
  const coveringPage = pages.find(page => page.items.some(item => item.sequence <= sequence));
  const lastPage = pages.at(-1);
  return coveringPage ?? (lastPage?.nextCursor === null ? lastPage : undefined);
}

/** Inserts by sequence. A message that is already present keeps its current state. */
export function insertMessage(history: History, message: Message): History {
  const page = findPageForSequence(history, message.sequence);
  if (!page || page.items.some(item => item.id === message.id)) return history;
  const items = [
    ...page.items.filter(item => item.sequence > message.sequence),
    message,
    ...page.items.filter(item => item.sequence < message.sequence),
  ];
  return splitFirstPage(replacePageItems(history, page, items));
}

export function updateMessage(
  history: History,
  messageId: string,
  update: (message: Message) => Message,
): History {
  const page = history.pages.find(({ items }) => items.some(item => item.id === messageId));
  if (!page) return history;
  const items = page.items.map(item => (item.id === messageId ? update(item) : item));
  return replacePageItems(history, page, items);
}

export function keepNewestPages(history: History, pageCount: number): History {
  const { pages, pageParams } = history;
  if (pages.length <= pageCount) return history;
  return { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
}
