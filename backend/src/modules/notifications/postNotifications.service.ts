import { linkPaths, type PushPayload } from '@samesky/contract';

import type { AppContext } from '../../context';
import type { Repositories } from '../../database/repositories';
import { toPreview } from './notifications.responses';
import type { FanoutBatch } from './recipients.repository';

const FANOUT_BATCH_SIZE = 500;

async function claimFanoutBatch({ notifications }: Repositories): Promise<FanoutBatch | null> {
  const batch = await notifications.lockNextFanoutBatch(FANOUT_BATCH_SIZE);
  if (!batch) return null;
  const lastFollowerId = batch.followerIds[FANOUT_BATCH_SIZE - 1];
  if (lastFollowerId) await notifications.advanceFanout(batch.postId, lastFollowerId);
  else await notifications.deleteFanout(batch.postId);
  return batch;
}

/** Runs as a job, so that publishing a post takes the same time for any number of followers. */
export async function notifyFollowersOfPosts({
  pushGateway,
  repositories,
}: AppContext): Promise<void> {
  let batch = await repositories.runInTransaction(claimFanoutBatch);
  while (batch) {
    const payload: PushPayload = {
      type: 'post',
      sourceName: batch.channelName,
      path: linkPaths.channel(batch.channelId),
      preview: toPreview(batch.postText),
      postId: batch.postId,
    };
    await Promise.all(batch.followerIds.map(userId => pushGateway.send(userId, payload)));
    batch = await repositories.runInTransaction(claimFanoutBatch);
  }
}
