import type { AppContext } from '../../context';

/** The message module calls this after a commit that added or deleted comments of `post`. */
export async function announceDiscussionChange(
  _context: AppContext,
  _post: { id: string; channelId: string },
): Promise<void> {}
