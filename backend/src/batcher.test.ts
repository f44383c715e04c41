import { createBatcher } from './batcher';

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
