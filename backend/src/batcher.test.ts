import { createBatcher, createKeyedBatcher } from './batcher';

function createRecordingBatcher(maxBatchSize: number) {
  const batches: string[][] = [];
  const addItem = createBatcher<string>(maxBatchSize, async items => {
    batches.push(items);
    if (items.includes('invalid')) throw new Error('The batch holds an invalid item');
  });
  return { addItem, batches };
}

it('processes concurrent items in one batch', async () => {
  const { addItem, batches } = createRecordingBatcher(10);

  await Promise.all(['a', 'b', 'c'].map(addItem));

  expect(batches).toEqual([['a', 'b', 'c']]);
});

it('starts a new batch at the maximum size, in order', async () => {
  const { addItem, batches } = createRecordingBatcher(2);

  await Promise.all(['a', 'b', 'c'].map(addItem));

  expect(batches).toEqual([['a', 'b'], ['c']]);
});

it('rejects only the items of a failed batch', async () => {
  const { addItem } = createRecordingBatcher(1);

  const results = await Promise.allSettled(['invalid', 'b'].map(addItem));

  expect(results.map(result => result.status)).toEqual(['rejected', 'fulfilled']);
});

it('batches the items of each key separately', async () => {
  const { addItem } = createKeyedBatcher(10, async (items: string[]) => items);

  const batches = await Promise.all([addItem('x', 'a'), addItem('y', 'b'), addItem('x', 'c')]);

  expect(batches).toEqual([['a', 'c'], ['b'], ['a', 'c']]);
});

it('forgets a key once its batch has failed', async () => {
  const batcher = createKeyedBatcher(10, () => Promise.reject(new Error('The batch failed')));

  await Promise.allSettled([batcher.addItem('x', 'a')]);

  expect(batcher.hasPendingItems('x')).toBe(false);
});
