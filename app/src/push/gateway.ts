import type { PushMessage } from '@geofence/contract';
import type { AlertTarget, Unsubscribe } from '../device/types';

/** How messages from the server reach this phone. A push vendor would implement the same. */
export interface PushGateway {
  /** Starts delivery, and gives the token that names this device to the server. */
  register(): Promise<string>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  /** A tap on an alert, also one that started the app. */
  onOpen(handler: (target: AlertTarget) => void): Unsubscribe;
}
