import type { PushMessage } from '@geofence/contract';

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
