import { expect, type BrowserContext } from '@playwright/test';

/**
 * Watches for what no test may cause: a page error, a blocked resource or a request off loopback.
 * Returns the way to close the tabs and check. It intercepts nothing, as that turns the cache off.
 */
export function guard(context: BrowserContext) {
  const faults: string[] = [];
  context.on('weberror', fault => faults.push(String(fault.error().stack)));
  context.on('console', message => {
    // Refused and failed requests are logged as errors too, and tests cause those on purpose.
    const isRequest = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isRequest) {
      faults.push(message.text());
    }
  });
  context.on('request', request => {
    const { hostname, href } = new URL(request.url());
    if (hostname && hostname !== '127.0.0.1') {
      faults.push(`A request left loopback: ${href}`);
    }
  });
  return async () => {
    await context.close();
    expect.soft(faults).toEqual([]);
  };
}
