import { startTestPool } from '../../../test/fixtures/startTestPool';
import type { LabelerPool } from './labelerPool';

describe('labeler pool', () => {
  let pool: LabelerPool;

  beforeEach(async () => {
    const workerPath = require.resolve('../../../test/fixtures/echo.worker');
    pool = await startTestPool({ workerPath, maxQueueLength: 1 });
  });
  afterEach(() => pool.close());

  const submitTask = (text: string) => pool.labelPhoto(Buffer.from(text));

  it('refuses a task beyond the queue limit, with a retry delay', async () => {
    const results = await Promise.allSettled(['running', 'queued', 'extra'].map(submitTask));

    expect(results).toMatchObject([
      { status: 'fulfilled' },
      { status: 'fulfilled' },
      { reason: { code: 'SERVER_BUSY', retryAfterMs: 3000 } },
    ]);
  });

  it('accepts tasks again once the queue has drained', async () => {
    await Promise.allSettled(['running', 'queued', 'extra'].map(submitTask));

    await expect(submitTask('later')).resolves.toMatchObject({ labels: ['later'] });
  });

  it('fails the task of a worker that crashes', async () => {
    await expect(submitTask('crash')).rejects.toThrow('worker exited');
  });

  it('gives a queued task to the replacement of a crashed worker', async () => {
    const [, queuedResult] = await Promise.allSettled(['crash', 'queued'].map(submitTask));

    expect(queuedResult).toMatchObject({ value: { labels: ['queued'] } });
  });

  it('replaces a worker after every crash', async () => {
    await Promise.allSettled(['crash', 'crash'].map(submitTask));

    await expect(submitTask('later')).resolves.toMatchObject({ labels: ['later'] });
  });
});
