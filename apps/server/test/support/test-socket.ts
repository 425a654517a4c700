import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

/** Opens `/chat` for the duration of the test, and records what arrives. */
export async function openSocket(accessToken, serverUrl) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/chat`);
  const connection = { socket, messageTypes: [], records: [], closeCode: undefined };
  socket.on('message', (data) => {
    const { type, records = [] } = JSON.parse(data);
    connection.messageTypes.push(type);
    connection.records.push(...records);
  });
  socket.on('close', (code) => (connection.closeCode = code));
  onTestFinished(() => socket.close());
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'authenticate', accessToken }));
  return connection;
}

export async function connectClient(client, serverUrl = client.server.url) {
  const connection = await openSocket(client.session.accessToken, serverUrl);
  await expect.poll(() => connection.messageTypes).toContain('ready');
  return connection;
}
