import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function spawnRedis(port: number, directory: string) {
  const options = ['--bind', '127.0.0.1', '--port', String(port), '--save', ''];
  const child = spawn('redis-server', options, {
    cwd: directory,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  await new Promise<void>((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', line => {
      if (line.includes('Ready to accept connections')) resolve();
    });
    exit.then(
      () => reject(new Error(`redis-server exited before it listened on port ${port}`)),
      cause => reject(new Error('The cluster tests need redis-server on PATH', { cause })),
    );
  });
  return { child, exit };
}

/** A Redis of the tests' own, so that they can stop it. */
export async function startRedisServer(directory: string) {
  const port = await findFreePort();
  let server = await spawnRedis(port, directory);

  return {
    url: `redis://127.0.0.1:${port}`,
    /** Leaves its connections open and unanswered, as a network partition does. */
    pause: () => server.child.kill('SIGSTOP'),
    resume: () => server.child.kill('SIGCONT'),
    async stop() {
      server.child.kill('SIGKILL');
      await server.exit;
    },
    async start() {
      server = await spawnRedis(port, directory);
    },
  };
}
