import type { Role } from '@samesky/contract';

import type { Database } from '../../database/pool';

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

export interface MembershipRepository {
  /** Counts the member and marks the existing history as read. Ignores an existing member. */
  insertMembership(membership: NewMembership): Promise<void>;
}

export function createMembershipRepository(database: Database): MembershipRepository {
  return {
    async insertMembership({ chatId, userId, role, joinedAt }) {
      await database.query(
        `WITH inserted AS (
           INSERT INTO memberships (chat_id, user_id, role, last_read_sequence, last_read_at,
             joined_at)
           SELECT id, $2, $3, last_sequence, $4, $4 FROM chats WHERE id = $1
           ON CONFLICT DO NOTHING
           RETURNING chat_id
         )
         UPDATE chats SET member_count = member_count + 1
         WHERE id = (SELECT chat_id FROM inserted)`,
        [chatId, userId, role, joinedAt],
      );
    },
  };
}
