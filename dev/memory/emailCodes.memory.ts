import { remove } from 'es-toolkit';

import {
  INITIAL_CODE_STATE,
  type EmailCodeKey,
  type EmailCodeRepository,
  type EmailCodeState,
} from '../../backend/src/modules/email/emailCodes.repository';
import { copyRow, type MemoryTables } from './memoryTables';

function hasKey(row: EmailCodeKey, key: EmailCodeKey): boolean {
  return row.email === key.email && row.requesterId === key.requesterId;
}

export function createMemoryEmailCodeRepository(tables: MemoryTables): EmailCodeRepository {
  const findState = (key: EmailCodeKey): EmailCodeState | null =>
    copyRow(tables.emailCodes.find(row => hasKey(row, key)));

  return {
    findState: async key => findState(key),

    getStateForUpdate: async key => findState(key) ?? INITIAL_CODE_STATE,

    async updateState(key, state, now) {
      remove(tables.emailCodes, row => hasKey(row, key));
      tables.emailCodes.push({ ...state, ...key, updatedAt: now });
    },

    async deleteState(key) {
      remove(tables.emailCodes, row => hasKey(row, key));
    },

    async deleteIdleStates(updatedBefore) {
      remove(tables.emailCodes, row => row.updatedAt < updatedBefore);
    },
  };
}
