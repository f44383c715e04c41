import type { PushPayload } from '@samesky/contract';

/** A device's push token. It ends with the session that registered it. */
export interface PushToken {
  value: string;
  sessionId: string;
  userId: string;
}

export interface PushGateway {
  register(token: PushToken): Promise<void>;
  send(userId: string, payload: PushPayload): Promise<void>;
}
