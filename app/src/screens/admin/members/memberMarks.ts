import type { UserDetail } from '@geofence/contract';
import type { Tone } from '../../../theme';

export const MARK_TONES = {
  inactive: 'neutral',
  admin: 'info',
  neverSignedIn: 'neutral',
  off: 'error',
  limited: 'warning',
  silent: 'warning',
  inside: 'success',
} as const satisfies Record<string, Tone>;

type Mark = keyof typeof MARK_TONES;

/** The badges on a person's card, the most pressing first. */
export function memberMarks(user: UserDetail): Mark[] {
  const isMonitored =
    user.role === 'member' && user.active && user.lastSeenAt !== null;
  const applies: Record<Mark, boolean> = {
    inactive: !user.active,
    admin: user.role === 'admin',
    neverSignedIn: user.active && user.lastSeenAt === null,
    off: isMonitored && user.permissionState === 'none',
    limited: isMonitored && user.permissionState === 'limited',
    silent: isMonitored && user.silent,
    inside: user.inside.length > 0,
  };
  return (Object.keys(applies) as Mark[]).filter(mark => applies[mark]);
}
