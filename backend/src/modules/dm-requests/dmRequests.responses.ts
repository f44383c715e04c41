import type { DmRequest } from '@samesky/contract';

import { toPublicUser } from '../accounts/accounts.responses';
import type { DmRequestView } from './dmRequests.repository';

export function toDmRequest(request: DmRequestView): DmRequest {
  return {
    id: request.id,
    fromId: request.fromId,
    toId: request.toId,
    from: toPublicUser(request.from),
    status: request.status,
    chatId: request.chatId,
    createdAt: request.createdAt.toISOString(),
  };
}
