import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createHttpClient } from './httpClient';

async function requestWithHandler(handler: RequestListener, timeout?: number) {
  const server = createServer(handler);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const serverUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  try {
    return await createHttpClient(serverUrl, () => 'token').get('/me', { timeout });
  } finally {
    server.closeAllConnections();
    server.close();
  }
}

it('gives requests a timeout of 15 s', async () => {
  const response = await requestWithHandler((_request, serverResponse) => serverResponse.end());

  expect(response.config.timeout).toBe(15_000);
});

it('reports a server that does not answer as TIMEOUT', async () => {
  await expect(requestWithHandler(() => {}, 20)).rejects.toMatchObject({ code: 'TIMEOUT' });
});

it('reports a dropped connection as NETWORK_ERROR', async () => {
  await expect(requestWithHandler(request => request.destroy())).rejects.toMatchObject({
    code: 'NETWORK_ERROR',
  });
});

it("does not take a proxy's 401 page for a revoked session", async () => {
  const request = requestWithHandler((_request, response) => response.writeHead(401).end('<html>'));

  await expect(request).rejects.toMatchObject({ code: 'INTERNAL_ERROR' });
});
