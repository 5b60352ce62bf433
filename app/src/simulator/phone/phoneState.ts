import type {
  Access,
  AlertTarget,
  Notice,
  PermissionName,
  Point,
  Region,
} from '../../device/types';

/** All of a simulated phone that outlives the app's process. It is plain JSON. */
export interface PhoneState {
  position: Point & { accuracyM: number };
  online: boolean;
  access: Access;
  /** `inside` is the OS's last answer; null before it has tested a fix. */
  regions: (Region & { inside: boolean | null })[];
  /** Newest first. */
  notices: Notice[];
  /** A tap that no running app has taken yet. */
  unopenedTap: AlertTarget | null;
  periodicWake: boolean;
  keptAlive: boolean;
  bootCount: number;
  rows: Record<string, string>;
  secret: string | null;
}

export const NO_ACCESS: Access = {
  precise: 'denied',
  background: 'denied',
  notifications: 'denied',
  anyLocation: false,
  locationOn: true,
  batteryRestricted: false,
};

export const FULL_ACCESS: Access = {
  ...NO_ACCESS,
  precise: 'granted',
  background: 'granted',
  notifications: 'granted',
  anyLocation: true,
};

export const newPhoneState = (position: Point): PhoneState => ({
  position: { ...position, accuracyM: 10 },
  online: true,
  access: NO_ACCESS,
  regions: [],
  notices: [],
  unopenedTap: null,
  periodicWake: false,
  keptAlive: false,
  bootCount: 1,
  rows: {},
  secret: null,
});

/** `approximate` answers the location prompt with permission, but without precision. */
export type PromptAnswer = 'allow' | 'approximate' | 'deny';

/** As on a phone, a refusal is final until it is changed in the settings. */
export function accessAfter(
  access: Access,
  name: PermissionName,
  answer: PromptAnswer,
): Access {
  const status = answer === 'allow' ? 'granted' : 'blocked';
  if (name !== 'precise') {
    return {
      ...access,
      [name]: status,
      anyLocation:
        access.anyLocation || (name === 'background' && answer === 'allow'),
    };
  }
  return answer === 'deny'
    ? { ...access, precise: status, background: status, anyLocation: false }
    : { ...access, precise: status, anyLocation: true };
}
