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

interface KeyedBatcher<Item, Result> {
  addItem(key: string, item: Item): Promise<Result>;
  hasPendingItems(key: string): boolean;
}

/** One batcher for each key that has pending items, so that a slow key delays no other. */
export function createKeyedBatcher<Item, Result>(
  maxBatchSize: number,
  processBatch: (items: Item[], key: string) => Promise<Result>,
): KeyedBatcher<Item, Result> {
  const queues = new Map<string, { addItem(item: Item): Promise<Result>; pendingCount: number }>();

  return {
    async addItem(key, item) {
      const queue = queues.get(key) ?? {
        addItem: createBatcher(maxBatchSize, (items: Item[]) => processBatch(items, key)),
        pendingCount: 0,
      };
      queues.set(key, queue);
      queue.pendingCount += 1;
      try {
        return await queue.addItem(item);
      } finally {
        queue.pendingCount -= 1;
        if (queue.pendingCount === 0) queues.delete(key);
      }
    },

    hasPendingItems: key => queues.has(key),
  };
}
