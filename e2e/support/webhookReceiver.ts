import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { test as baseTest } from './fixtures';

interface WebhookReceiver {
  url: string;
  responseStatus: number;
  requests: { body: string; headers: Record<string, string> }[];
}

/** Adds `receiver`, a loopback server that records the requests that it gets. */
export const test = baseTest.extend<{ receiver: WebhookReceiver }>({
  // Playwright reads a fixture's dependencies from this pattern.
  // eslint-disable-next-line no-empty-pattern
  receiver: async ({}, use) => {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    const receiver: WebhookReceiver = {
      url: `http://127.0.0.1:${port}/events`,
      responseStatus: 204,
      requests: [],
    };
    server.on('request', async (request, response) => {
      const headers = request.headers as Record<string, string>;
      receiver.requests.push({ body: await text(request), headers });
      response.writeHead(receiver.responseStatus).end();
    });
    await use(receiver);
    server.close();
  },
});
