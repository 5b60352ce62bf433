import type { PushMessage } from '@geofence/contract';
import type { FastifyBaseLogger } from 'fastify';

/** Where a push goes. The event stream needs only the sign-in. */
export interface DeviceToken {
  signInId: string;
  pushToken: string | null;
}

export interface PushGateway {
  /** Called once the message is on disk. A failure is logged, and loses nothing. */
  send(token: DeviceToken, payload: PushMessage): Promise<void>;
}

export interface Push {
  token: DeviceToken;
  payload: PushMessage;
}

export type SendPush = (push: Push) => void;

export const pushSender =
  (gateway: PushGateway, log: FastifyBaseLogger): SendPush =>
  async ({ token, payload }) => {
    try {
      await gateway.send(token, payload);
    } catch (err) {
      log.error({ err, messageId: payload.id }, 'A push could not be sent');
    }
  };
