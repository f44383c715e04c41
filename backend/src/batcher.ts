import { setImmediate } from 'node:timers/promises';

/**
 * Group commit. Batches run one at a time, in order; items that arrive while one runs form the
 * next. The returned function settles as `processBatch` does for the item's batch.
 */
export function createBatcher<Item, Result = void>(
  maxBatchSize: number,
  processBatch: (items: Item[]) => Promise<Result>,
): (item: Item) => Promise<Result> {
  let openBatch: Item[] | null = null;
  let latestCompletion: Promise<Result>;

  async function runBatch(items: Item[], previousCompletion?: Promise<Result>): Promise<Result> {
    await Promise.allSettled([previousCompletion]);
    // Lets the rest of this event-loop turn's items join the batch.
    await setImmediate();
    if (openBatch === items) openBatch = null;
    return processBatch(items);
  }

  return function addItem(item) {
    if (!openBatch || openBatch.length >= maxBatchSize) {
      openBatch = [];
      latestCompletion = runBatch(openBatch, latestCompletion);
    }
    openBatch.push(item);
    return latestCompletion;
  };
}
