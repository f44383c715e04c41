import type { UpdateUserRequest } from '@samesky/contract';
import { DatabaseError } from 'pg';

import type { Database } from '../../database/pool';

const UNIQUE_VIOLATION = '23505';

export interface PublicUserRecord {
  id: string;
  username: string;
  avatarImageId: string | null;
}

export interface UserRecord extends PublicUserRecord {
  /** Only a verified address is stored. */
  email: string | null;
  profileShared: boolean;
  adultConfirmed: boolean;
  suspendedAt: Date | null;
  createdAt: Date;
}

type NewUser = Pick<UserRecord, 'id' | 'username' | 'createdAt'>;

export interface AccountRepository {
  /** Returns null if the username is taken. */
  insertUser(user: NewUser): Promise<UserRecord | null>;
  findUserById(userId: string): Promise<UserRecord | null>;
  findUserByUsername(username: string): Promise<UserRecord | null>;
  findUserByEmail(email: string): Promise<UserRecord | null>;
  /** Leaves undefined fields unchanged. Returns null if the user does not exist. */
  updateUser(userId: string, changes: UpdateUserRequest): Promise<UserRecord | null>;
  /** Returns false if another user has the address. Must not run inside a transaction. */
  setEmail(userId: string, email: string): Promise<boolean>;
  setSuspendedAt(userId: string, suspendedAt: Date | null): Promise<void>;
}

export const PUBLIC_USER_COLUMNS = `
  users.id, users.username, users.avatar_image_id AS "avatarImageId"`;

export const USER_COLUMNS = `
  ${PUBLIC_USER_COLUMNS}, users.email,
  users.profile_shared AS "profileShared", users.adult_confirmed AS "adultConfirmed",
  users.suspended_at AS "suspendedAt", users.created_at AS "createdAt"`;

/** An SQL expression for the `PublicUserRecord` of the row `users`. */
export const PUBLIC_USER_JSON = `json_build_object(
  'id', users.id, 'username', users.username, 'avatarImageId', users.avatar_image_id)`;

export function createAccountRepository(database: Database): AccountRepository {
  return {
    async insertUser({ id, username, createdAt }) {
      const { rows } = await database.query<UserRecord>(
        `INSERT INTO users (id, username, created_at) VALUES ($1, $2, $3)
         ON CONFLICT (username) DO NOTHING
         RETURNING ${USER_COLUMNS}`,
        [id, username, createdAt],
      );
      return rows[0] ?? null;
    },

    async findUserById(userId) {
      const { rows } = await database.query<UserRecord>(
        `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`,
        [userId],
      );
      return rows[0] ?? null;
    },

    async findUserByUsername(username) {
      const { rows } = await database.query<UserRecord>(
        `SELECT ${USER_COLUMNS} FROM users WHERE username = $1`,
        [username],
      );
      return rows[0] ?? null;
    },

    async findUserByEmail(email) {
      const { rows } = await database.query<UserRecord>(
        `SELECT ${USER_COLUMNS} FROM users WHERE email = $1`,
        [email],
      );
      return rows[0] ?? null;
    },

    async updateUser(userId, { avatarImageId, profileShared, adultConfirmed }) {
      const { rows } = await database.query<UserRecord>(
        `UPDATE users SET
           avatar_image_id = CASE WHEN $2 THEN $3 ELSE avatar_image_id END,
           profile_shared = coalesce($4, profile_shared),
           adult_confirmed = coalesce($5, adult_confirmed)
         WHERE id = $1
         RETURNING ${USER_COLUMNS}`,
        [userId, avatarImageId !== undefined, avatarImageId, profileShared, adultConfirmed],
      );
      return rows[0] ?? null;
    },

    async setEmail(userId, email) {
      try {
        await database.query('UPDATE users SET email = $2 WHERE id = $1', [userId, email]);
        return true;
      } catch (error) {
        if (error instanceof DatabaseError && error.code === UNIQUE_VIOLATION) return false;
        throw error;
      }
    },

    async setSuspendedAt(userId, suspendedAt) {
      await database.query('UPDATE users SET suspended_at = $2 WHERE id = $1', [
        userId,
        suspendedAt,
      ]);
    },
  };
}
