import type { Acknowledge } from '@samesky/contract';

import type { Unsubscribe } from '../../platform/adapters';
import { ApiError, isTransientError } from './apiError';
import type { AppSocket } from './socketClient';

const RETRY_DELAY_MS = 5000;

interface Subscription {
  kind: 'chat' | 'channel';
  id: string;
  /** Runs each time the server accepts or finally refuses. Earlier responses can lack changes. */
  onAnswered(): void;
}

/** Receives the events of a chat or channel without a membership or follow. */
export type Subscribe = (subscription: Subscription) => Unsubscribe;

/** Stacked screens can show the same chat or channel, so only the last one unsubscribes. */
export function createSubscriber(socket: AppSocket): Subscribe {
  const subscriptions = new Set<Subscription>();

  function requestSubscription(subscription: Subscription): void {
    if (!socket.connected || !subscriptions.has(subscription)) return;
    const handleAnswer: Acknowledge = answer => {
      if (!answer.ok && isTransientError(new ApiError(answer.error.code, answer.error.message))) {
        setTimeout(() => requestSubscription(subscription), RETRY_DELAY_MS);
      } else {
        subscription.onAnswered();
      }
    };
    const { kind, id } = subscription;
    if (kind === 'chat') socket.emit('chat.subscribe', { chatId: id }, handleAnswer);
    else socket.emit('channel.subscribe', { channelId: id }, handleAnswer);
  }

  function releaseSubscription(subscription: Subscription): void {
    subscriptions.delete(subscription);
    const { kind, id } = subscription;
    if (!socket.connected || [...subscriptions].some(other => other.id === id)) return;
    if (kind === 'chat') socket.emit('chat.unsubscribe', { chatId: id });
    else socket.emit('channel.unsubscribe', { channelId: id });
  }

  // The server forgets a socket's subscriptions when it disconnects.
  socket.on('connect', () => subscriptions.forEach(requestSubscription));

  return function addSubscription(subscription) {
    subscriptions.add(subscription);
    requestSubscription(subscription);
    return () => releaseSubscription(subscription);
  };
}
