import { once } from 'node:events';

import { WebSocket } from 'ws';

const PING_FRAME = '2';
const PONG_FRAME = '3';

/** A WebSocket that has not yet sent Socket.IO's handshake, for what its client never does. */
export async function openRawSocket(serverUrl: string, headers: Record<string, string> = {}) {
  const webSocket = new WebSocket(`${serverUrl}/socket.io/?EIO=4&transport=websocket`, { headers });
  await once(webSocket, 'message');
  return webSocket;
}

export function formatHandshake(token: string): string {
  return `40${JSON.stringify({ token })}`;
}

export async function connectRawSocket({ serverUrl, token }: { serverUrl: string; token: string }) {
  const webSocket = await openRawSocket(serverUrl);
  webSocket.send(formatHandshake(token));
  const [answer] = await once(webSocket, 'message');
  if (!String(answer).startsWith('40')) throw new Error(`The handshake was refused: ${answer}`);
  webSocket.on('message', (frame: Buffer) => {
    if (frame.length === 1 && String(frame) === PING_FRAME) webSocket.send(PONG_FRAME);
  });
  return webSocket;
}
