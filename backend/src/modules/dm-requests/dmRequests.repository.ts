import type { DmRequest } from '@samesky/contract';

import type { Database } from '../../database/pool';
import { PUBLIC_USER_JSON, type PublicUserRecord } from '../accounts/accounts.repository';

export interface DmRequestRecord {
  id: string;
  fromId: string;
  toId: string;
  status: DmRequest['status'];
  chatId: string | null;
  createdAt: Date;
  resolvedAt: Date | null;
}

/** A request together with its sender. */
export interface DmRequestView extends DmRequestRecord {
  from: PublicUserRecord;
}

export interface DmRequestRepository {
  /**
   * Serializes all changes to the requests between two users until the transaction ends, even if
   * there is none yet. Returns their requests in both directions.
   */
  lockRequestsBetween(firstUserId: string, secondUserId: string): Promise<DmRequestView[]>;
  /** Replaces any request with the same sender and receiver. */
  saveRequest(request: DmRequestRecord): Promise<void>;
  findRequest(requestId: string): Promise<DmRequestView | null>;
  /** Newest first. Omits a request if either user has blocked the other. */
  listPendingRequests(
    toId: string,
    position: Pick<DmRequestRecord, 'createdAt' | 'id'> | null,
    limit: number,
  ): Promise<DmRequestView[]>;
}

const SELECT_REQUESTS = `
  SELECT request.id, from_id AS "fromId", to_id AS "toId", status, chat_id AS "chatId",
    request.created_at AS "createdAt", resolved_at AS "resolvedAt", ${PUBLIC_USER_JSON} AS "from"
  FROM dm_requests AS request JOIN users ON users.id = request.from_id`;

export function createDmRequestRepository(database: Database): DmRequestRepository {
  return {
    async lockRequestsBetween(firstUserId, secondUserId) {
      const userIds = [firstUserId, secondUserId].sort();
      await database.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
        `dm-requests:${userIds.join(':')}`,
      ]);
      const { rows } = await database.query<DmRequestView>(
        `${SELECT_REQUESTS} WHERE (from_id, to_id) IN (($1, $2), ($2, $1))`,
        userIds,
      );
      return rows;
    },

    async saveRequest({ id, fromId, toId, status, chatId, createdAt, resolvedAt }) {
      await database.query(
        `INSERT INTO dm_requests (id, from_id, to_id, status, chat_id, created_at, resolved_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (from_id, to_id) DO UPDATE
         SET id = $1, status = $4, chat_id = $5, created_at = $6, resolved_at = $7`,
        [id, fromId, toId, status, chatId, createdAt, resolvedAt],
      );
    },

    async findRequest(requestId) {
      const { rows } = await database.query<DmRequestView>(
        `${SELECT_REQUESTS} WHERE request.id = $1`,
        [requestId],
      );
      return rows[0] ?? null;
    },

    async listPendingRequests(toId, position, limit) {
      const { rows } = await database.query<DmRequestView>(
        `${SELECT_REQUESTS}
         WHERE to_id = $1 AND status = 'pending'
           AND ($2::timestamptz IS NULL OR (request.created_at, request.id) < ($2, $3::uuid))
           AND NOT EXISTS (
             SELECT FROM blocks WHERE (blocker_id, blocked_id) IN (($1, from_id), (from_id, $1))
           )
         ORDER BY request.created_at DESC, request.id DESC
         LIMIT $4`,
        [toId, position?.createdAt, position?.id, limit],
      );
      return rows;
    },
  };
}
