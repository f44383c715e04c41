import type { StorageAdapter } from '../../../platform/adapters';

/** A chat's key is a prefix of the keys of its threads. */
export function getDraftKey(chatId: string, parentId: string | null): string {
  return `messageDraft:${chatId}:${parentId ?? ''}`;
}

export async function deleteChatDrafts(storage: StorageAdapter, chatId: string): Promise<void> {
  const keyPrefix = getDraftKey(chatId, null);
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
  await Promise.all(keys.map(key => storage.removeItem(key)));
}
