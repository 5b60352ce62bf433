import { SECOND_MS } from '@geofence/contract';
import type { SmsSender } from '../core/smsSender';

interface Webhook {
  url: string;
  secret?: string;
  timeoutMs?: number;
}

/** Hands each message to the organisation's own gateway. */
export const webhookSmsSender = ({
  url,
  secret,
  timeoutMs = 5 * SECOND_MS,
}: Webhook): SmsSender => ({
  async send(to, text) {
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(secret && { authorization: `Bearer ${secret}` }),
      },
      body: JSON.stringify({ to, text }),
      // Following one would carry the code to an address that nobody chose.
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    }).catch(({ cause, name }) => {
      throw new Error(
        `SMS_WEBHOOK_URL gave no answer: ${cause?.code ?? cause?.message ?? name}`,
      );
    });
    // Unread, since a gateway's reply may repeat the number and the code.
    await response.body?.cancel();
    if (!response.ok) {
      throw new Error(`SMS_WEBHOOK_URL answered ${response.status}`);
    }
  },
});
