import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A loopback TCP proxy between the app and a test server, which a test can cut. */
export async function startNetworkProxy(targetUrl: string) {
  const connections = new Set<Socket>();
  let isConnected = true;

  const server = createServer({ noDelay: true }, client => {
    if (!isConnected) {
      client.destroy();
      return;
    }
    const upstream = connect({
      host: '127.0.0.1',
      port: Number(new URL(targetUrl).port),
      noDelay: true,
    });
    connections.add(client);
    pipeline(client, upstream, client, () => connections.delete(client));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setConnected(newState: boolean) {
    isConnected = newState;
    if (!isConnected) connections.forEach(connection => connection.destroy());
  }

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setConnected,
    close() {
      setConnected(false);
      server.close();
    },
  };
}
