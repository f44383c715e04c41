type RunInOrder = <Result>(key: string, operation: () => Promise<Result>) => Promise<Result>;

/** Operations with the same key run one at a time, in call order. Others run concurrently. */
export function createKeyedQueue(): RunInOrder {
  const latestResults = new Map<string, Promise<unknown>>();

  return async function runInOrder(key, operation) {
    const result = latestResults.get(key)?.then(operation, operation) ?? operation();
    latestResults.set(key, result);
    try {
      return await result;
    } finally {
      if (latestResults.get(key) === result) latestResults.delete(key);
    }
  };
}
