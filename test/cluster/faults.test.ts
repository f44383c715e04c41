import { addCleanup } from '../../bench/support/cleanups';
import { startNetworkProxy } from '../app/networkProxy';
import { connectTestSocket } from '../backend/testSocket';
import { createTestUser } from '../factories/users';
import { startChatLoad, type ChatLoad } from './chatLoad';
import { startCluster, stopCluster, type TestCluster } from './testCluster';
import { waitUntil } from './waitUntil';

let cluster: TestCluster;

beforeEach(async () => {
  cluster = await startCluster({ rateLimitMultiplier: 1000 });
});
afterEach(stopCluster);

/** Every acknowledged message is stored once and in its sender's order, and every client has all. */
async function expectNoLoss(load: ChatLoad) {
  await load.finish();
  const { rows } = await cluster.pool.query(
    'SELECT id, sender_id, sequence FROM messages ORDER BY sequence',
  );

  expect(rows.at(-1).sequence).toBe(rows.length);
  for (const { userId, acknowledgedIds, listKnownIds } of load.clients) {
    expect(rows.filter(row => row.sender_id === userId).map(row => row.id)).toEqual(
      acknowledgedIds,
    );
    await waitUntil(() => expect(listKnownIds().length).toBe(rows.length));
    expect(listKnownIds()).toEqual(rows.map(row => row.id));
  }
}

it('loses nothing when an instance is killed', async () => {
  const load = await startChatLoad([cluster.first, cluster.second]);

  await cluster.first.stop('SIGKILL');
  await cluster.first.start();

  await expectNoLoss(load);
});

it('loses nothing in a rolling restart', async () => {
  const load = await startChatLoad([cluster.first, cluster.second]);

  for (const instance of [cluster.first, cluster.second]) {
    expect(await instance.stop('SIGTERM')).toBe(0);
    await instance.start();
  }

  await expectNoLoss(load);
});

it('loses nothing when PostgreSQL drops every connection', async () => {
  const load = await startChatLoad([cluster.first, cluster.second]);

  // Repeats until one of the dropped connections was in the middle of storing messages.
  await waitUntil(async () => {
    const { rows } = await cluster.pool.query(`
      SELECT pg_terminate_backend(pid), state = 'active' AND query LIKE '%new_messages%' AS "isStoring"
      FROM pg_stat_activity
      WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`);
    expect(rows.some(row => row.isStoring)).toBe(true);
  });

  await expectNoLoss(load);
});

it('loses nothing when Redis restarts', async () => {
  const load = await startChatLoad([cluster.first, cluster.second]);

  await cluster.redis.stop();
  await cluster.redis.start();

  await expectNoLoss(load);
});

it('loses nothing when Redis stops answering for a while', async () => {
  const load = await startChatLoad([cluster.first, cluster.second]);

  cluster.redis.pause();
  await waitUntil(async () =>
    expect(await cluster.first.readMetric('samesky_redis_available')).toBe(0),
  );
  cluster.redis.resume();

  await expectNoLoss(load);
});

it("loses nothing when the clients' connections are cut", async () => {
  const proxy = await startNetworkProxy(cluster.first.url);
  addCleanup(proxy.close);
  const load = await startChatLoad([proxy, cluster.second]);

  proxy.setConnected(false);
  proxy.setConnected(true);

  await expectNoLoss(load);
});

it('resets the connections of the surviving instance after a crash', async () => {
  const socket = await connectTestSocket(await createTestUser(cluster.second));
  // A starting instance sends a heartbeat before it listens, so the other one now knows of it.
  await cluster.first.stop('SIGTERM');
  await cluster.first.start();

  await cluster.first.stop('SIGKILL');

  expect(await socket.waitForDisconnect()).toBe('transport close');
});
