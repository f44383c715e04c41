import { getOnlyRow, type Database } from '../../database/pool';

export interface EmailCodeKey {
  email: string;
  /** The user who is adding the address. Null for a sign-in. */
  requesterId: string | null;
}

export interface EmailCodeState {
  /** Null, like `expiresAt`, while no code is pending. */
  codeHash: string | null;
  expiresAt: Date | null;
  failedAttemptCount: number;
  lockedUntil: Date | null;
}

export const INITIAL_CODE_STATE: EmailCodeState = {
  codeHash: null,
  expiresAt: null,
  failedAttemptCount: 0,
  lockedUntil: null,
};

export interface EmailCodeRepository {
  findState(key: EmailCodeKey): Promise<EmailCodeState | null>;
  /** Creates the row if it is missing, and locks it until the transaction ends. */
  getStateForUpdate(key: EmailCodeKey, now: Date): Promise<EmailCodeState>;
  updateState(key: EmailCodeKey, state: EmailCodeState, now: Date): Promise<void>;
  deleteState(key: EmailCodeKey): Promise<void>;
  deleteIdleStates(updatedBefore: Date): Promise<void>;
}

const STATE_COLUMNS = `
  code_hash AS "codeHash", expires_at AS "expiresAt", failed_attempt_count AS "failedAttemptCount",
  locked_until AS "lockedUntil"`;

const KEY_CONDITION = 'email = $1 AND requester_id IS NOT DISTINCT FROM $2';

export function createEmailCodeRepository(database: Database): EmailCodeRepository {
  return {
    async findState({ email, requesterId }) {
      const { rows } = await database.query<EmailCodeState>(
        `SELECT ${STATE_COLUMNS} FROM email_codes WHERE ${KEY_CONDITION}`,
        [email, requesterId],
      );
      return rows[0] ?? null;
    },

    async getStateForUpdate({ email, requesterId }, now) {
      // The update changes nothing. It makes the statement lock and return an existing row.
      const { rows } = await database.query<EmailCodeState>(
        `INSERT INTO email_codes (email, requester_id, updated_at) VALUES ($1, $2, $3)
         ON CONFLICT (email, requester_id) DO UPDATE SET email = $1
         RETURNING ${STATE_COLUMNS}`,
        [email, requesterId, now],
      );
      return getOnlyRow(rows);
    },

    async updateState(
      { email, requesterId },
      { codeHash, expiresAt, failedAttemptCount, lockedUntil },
      now,
    ) {
      await database.query(
        `UPDATE email_codes SET code_hash = $3, expires_at = $4, failed_attempt_count = $5,
           locked_until = $6, updated_at = $7
         WHERE ${KEY_CONDITION}`,
        [email, requesterId, codeHash, expiresAt, failedAttemptCount, lockedUntil, now],
      );
    },

    async deleteState({ email, requesterId }) {
      await database.query(`DELETE FROM email_codes WHERE ${KEY_CONDITION}`, [email, requesterId]);
    },

    async deleteIdleStates(updatedBefore) {
      await database.query('DELETE FROM email_codes WHERE updated_at < $1', [updatedBefore]);
    },
  };
}
