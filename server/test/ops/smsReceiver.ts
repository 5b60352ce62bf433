import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { afterTest } from './cliProcess';

/** An SMS gateway on loopback. */
export async function startSmsReceiver(
  respond: (response: ServerResponse) => unknown = response => response.end(),
) {
  const received: { to: string; text: string; authorization?: string }[] = [];
  const server = createServer(async (request, response) => {
    const { authorization } = request.headers;
    received.push({ ...(await json(request)), authorization });
    respond(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  afterTest(() => server.close().closeAllConnections());
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/sms`,
    received,
    lastCode: () => /\d{6}/.exec(received.at(-1).text)[0],
  };
}
