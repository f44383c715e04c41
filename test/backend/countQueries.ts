import { Client } from 'pg';

/** Counts the SQL statements that run during `operation`, the session lookup included. */
export async function countQueries(operation: () => PromiseLike<unknown>): Promise<number> {
  const querySpy = jest.spyOn(Client.prototype, 'query');
  try {
    await operation();
    return querySpy.mock.calls.length;
  } finally {
    querySpy.mockRestore();
  }
}
