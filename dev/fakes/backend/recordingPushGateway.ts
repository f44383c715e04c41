import type { PushPayload } from '@samesky/contract';

import type {
  PushGateway,
  PushToken,
} from '../../../backend/src/modules/notifications/pushGateway';

export interface RecordingPushGateway extends PushGateway {
  registeredTokens: PushToken[];
  sentPushes: { userId: string; payload: PushPayload }[];
}

/** Records every call, then passes it to `delegate`, so that devices are still notified. */
export function createRecordingPushGateway(delegate: PushGateway): RecordingPushGateway {
  const gateway: RecordingPushGateway = {
    registeredTokens: [],
    sentPushes: [],
    register(token) {
      gateway.registeredTokens.push(token);
      return delegate.register(token);
    },
    send(userId, payload) {
      gateway.sentPushes.push({ userId, payload });
      return delegate.send(userId, payload);
    },
  };
  return gateway;
}
