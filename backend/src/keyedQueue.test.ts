import { setImmediate } from 'node:timers/promises';

import { createKeyedQueue } from './keyedQueue';

/** Queues a slow operation and then a fast one. Resolves to the order of their completion. */
async function getCompletionOrder(slowKey: string, fastKey: string) {
  const runInOrder = createKeyedQueue();
  const completions: string[] = [];
  await Promise.all([
    runInOrder(slowKey, async () => completions.push(await setImmediate('slow'))),
    runInOrder(fastKey, async () => completions.push('fast')),
  ]);
  return completions;
}

it('runs the operations of one key in call order', async () => {
  expect(await getCompletionOrder('a', 'a')).toEqual(['slow', 'fast']);
});

it('runs the operations of different keys concurrently', async () => {
  expect(await getCompletionOrder('a', 'b')).toEqual(['fast', 'slow']);
});

it('continues after a failed operation', async () => {
  const runInOrder = createKeyedQueue();

  const results = await Promise.allSettled([
    runInOrder('a', () => Promise.reject(new Error('The operation failed'))),
    runInOrder('a', () => Promise.resolve()),
  ]);

  expect(results.map(result => result.status)).toEqual(['rejected', 'fulfilled']);
});
