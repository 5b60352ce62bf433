import type { BrowserContext } from '@playwright/test';

/** Collects what no test may cause: a page error, a blocked resource or a request off loopback. */
export async function guard(context: BrowserContext) {
  const faults: string[] = [];
  context.on('weberror', fault => faults.push(String(fault.error().stack)));
  context.on('console', message => {
    // Refused and failed requests are logged as errors too, and tests cause those on purpose.
    const isRequest = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isRequest) {
      faults.push(message.text());
    }
  });
  await context.route(
    url => url.hostname !== '127.0.0.1',
    route => {
      faults.push(`A request left loopback: ${route.request().url()}`);
      return route.abort();
    },
  );
  return faults;
}
