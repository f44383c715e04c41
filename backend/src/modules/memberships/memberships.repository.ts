import type { Role } from '@samesky/contract';

import type { Database } from '../../database/pool';
import { PUBLIC_USER_JSON, type PublicUserRecord } from '../accounts/accounts.repository';

export interface NewMembership {
  chatId: string;
  userId: string;
  role: Role;
  joinedAt: Date;
}

export interface MembershipRecord extends NewMembership {
  isMuted: boolean;
  lastReadSequence: number;
  lastReadAt: Date;
}

export interface MemberRecord extends NewMembership {
  user: PublicUserRecord;
}

interface MemberFilter {
  /** A lowercase substring of the username. */
  query?: string;
  position?: Omit<NewMembership, 'chatId'> | null;
  limit: number;
}

export interface MembershipRepository {
  /** Counts the member and marks the existing history as read. Ignores an existing member. */
  insertMembership(membership: NewMembership): Promise<void>;
  /** The same for several users, in one statement. */
  insertMemberships(userIds: string[], fields: Omit<NewMembership, 'userId'>): Promise<void>;
  /** Also decrements the chat's member count. */
  deleteMembership(chatId: string, userId: string): Promise<void>;
  findMember(chatId: string, userId: string): Promise<MemberRecord | null>;
  /** Admins, then publishers, then subscribers; within a role, in the order of joining. */
  listMembers(chatId: string, filter: MemberFilter): Promise<MemberRecord[]>;
  hasOtherAdmin(chatId: string, userId: string): Promise<boolean>;
  setRole(chatId: string, userId: string, role: Role): Promise<void>;
  setNonAdminRoles(chatId: string, role: Role): Promise<void>;
  setMuted(chatId: string, userId: string, isMuted: boolean): Promise<void>;
}

const SELECT_MEMBERS = `
  SELECT chat_id AS "chatId", user_id AS "userId", role, joined_at AS "joinedAt",
    ${PUBLIC_USER_JSON} AS "user"
  FROM memberships JOIN users ON users.id = memberships.user_id`;

function toSubstringPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

export function createMembershipRepository(database: Database): MembershipRepository {
  async function insertMemberships(
    userIds: string[],
    { chatId, role, joinedAt }: Omit<NewMembership, 'userId'>,
  ): Promise<void> {
    await database.query(
      `WITH inserted AS (
         INSERT INTO memberships (chat_id, user_id, role, last_read_sequence, last_read_at,
           joined_at)
         SELECT id, unnest($2::uuid[]), $3, last_sequence, $4, $4 FROM chats WHERE id = $1
         ON CONFLICT DO NOTHING
         RETURNING chat_id
       )
       UPDATE chats SET member_count = member_count + (SELECT count(*) FROM inserted)
       WHERE id = $1 AND EXISTS (SELECT FROM inserted)`,
      [chatId, userIds, role, joinedAt],
    );
  }

  return {
    insertMembership: membership => insertMemberships([membership.userId], membership),
    insertMemberships,

    async deleteMembership(chatId, userId) {
      await database.query(
        `WITH deleted AS (
           DELETE FROM memberships WHERE (chat_id, user_id) = ($1, $2) RETURNING chat_id
         )
         UPDATE chats SET member_count = member_count - 1
         WHERE id = (SELECT chat_id FROM deleted)`,
        [chatId, userId],
      );
    },

    async findMember(chatId, userId) {
      const { rows } = await database.query<MemberRecord>(
        `${SELECT_MEMBERS} WHERE (chat_id, user_id) = ($1, $2)`,
        [chatId, userId],
      );
      return rows[0] ?? null;
    },

    async listMembers(chatId, { query, position, limit }) {
      const { rows } = await database.query<MemberRecord>(
        `${SELECT_MEMBERS}
         WHERE chat_id = $1
           AND ($2::text IS NULL OR users.username LIKE $2)
           AND ($3::text IS NULL OR (role, joined_at, user_id) > ($3, $4::timestamptz, $5::uuid))
         ORDER BY role, joined_at, user_id
         LIMIT $6`,
        [
          chatId,
          query ? toSubstringPattern(query) : null,
          position?.role,
          position?.joinedAt,
          position?.userId,
          limit,
        ],
      );
      return rows;
    },

    async hasOtherAdmin(chatId, userId) {
      const { rows } = await database.query(
        `SELECT FROM memberships WHERE chat_id = $1 AND role = 'admin' AND user_id <> $2
         ORDER BY joined_at LIMIT 1`,
        [chatId, userId],
      );
      return rows.length > 0;
    },

    async setRole(chatId, userId, role) {
      await database.query('UPDATE memberships SET role = $3 WHERE (chat_id, user_id) = ($1, $2)', [
        chatId,
        userId,
        role,
      ]);
    },

    async setNonAdminRoles(chatId, role) {
      await database.query(
        "UPDATE memberships SET role = $2 WHERE chat_id = $1 AND role NOT IN ('admin', $2)",
        [chatId, role],
      );
    },

    async setMuted(chatId, userId, isMuted) {
      await database.query(
        'UPDATE memberships SET is_muted = $3 WHERE (chat_id, user_id) = ($1, $2)',
        [chatId, userId, isMuted],
      );
    },
  };
}
