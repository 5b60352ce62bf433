import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { ApiError } from '../core/errors';
import type { SmsSender } from '../core/smsSender';
import { CODE_LIFE_MINUTES } from './codes';

/**
 * Texts a code, or only seems to. A withheld text takes as long and ends as the
 * last real one did, so that the reply does not tell which numbers are registered.
 */
export function codeDelivery(sender: SmsSender, log: FastifyBaseLogger) {
  let last = { tookMs: 0, wasSent: true };

  async function send(phone: string, code: string) {
    const startedAt = performance.now();
    const text = `Your Geofence Entry Alert code is ${code}. It is valid for ${CODE_LIFE_MINUTES} minutes.`;
    const wasSent = await sender.send(phone, text).then(
      () => true,
      (error: Error) => {
        log.error(`A sign-in code could not be sent: ${error.message}`);
        return false;
      },
    );
    last = { tookMs: performance.now() - startedAt, wasSent };
    return wasSent;
  }

  return async (phone: string, code: string, isWithheld: boolean) => {
    const wasSent = isWithheld
      ? await sleep(last.tookMs, last.wasSent)
      : await send(phone, code);
    if (!wasSent) {
      throw new ApiError(
        'unavailable',
        'The code could not be sent. Try again shortly.',
      );
    }
  };
}
