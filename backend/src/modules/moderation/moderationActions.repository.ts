import type { Database } from '../../database/pool';

export type ModerationActionKind =
  | 'removeMessage'
  | 'removePost'
  | 'removeChat'
  | 'removeChannel'
  | 'removeAvatar'
  | 'removeUserContent'
  | 'removeAccount'
  | 'disconnectUser';

export interface ModerationAction {
  id: string;
  kind: ModerationActionKind;
  targetId: string;
}

export interface ModerationActionRepository {
  insertAction(action: ModerationAction, createdAt: Date): Promise<void>;
  /** Gives the oldest action to exactly one caller. A claim older than `staleBefore` has lapsed. */
  claimNextAction(now: Date, staleBefore: Date): Promise<ModerationAction | null>;
  isActionPending(actionId: string): Promise<boolean>;
  deleteAction(actionId: string): Promise<void>;
}

export function createModerationActionRepository(database: Database): ModerationActionRepository {
  return {
    async insertAction({ id, kind, targetId }, createdAt) {
      await database.query(
        'INSERT INTO moderation_actions (id, kind, target_id, created_at) VALUES ($1, $2, $3, $4)',
        [id, kind, targetId, createdAt],
      );
    },

    async claimNextAction(now, staleBefore) {
      const { rows } = await database.query<ModerationAction>(
        `UPDATE moderation_actions SET claimed_at = $1
         WHERE id = (
           SELECT id FROM moderation_actions
           WHERE claimed_at IS NULL OR claimed_at < $2
           ORDER BY created_at
           LIMIT 1
           FOR UPDATE SKIP LOCKED
         )
         RETURNING id, kind, target_id AS "targetId"`,
        [now, staleBefore],
      );
      return rows[0] ?? null;
    },

    async isActionPending(actionId) {
      const { rows } = await database.query('SELECT FROM moderation_actions WHERE id = $1', [
        actionId,
      ]);
      return rows.length > 0;
    },

    async deleteAction(actionId) {
      await database.query('DELETE FROM moderation_actions WHERE id = $1', [actionId]);
    },
  };
}
