import type { UserDetail, UserInput } from '@geofence/contract';
import type { Control } from 'react-hook-form';

export const memberValues = (affiliationId: string, user?: UserDetail) => ({
  displayName: user?.displayName ?? '',
  phone: user?.phone ?? '',
  affiliationId: user?.affiliationId ?? affiliationId,
  role: user?.role ?? 'member',
  geofenceIds: user?.geofenceIds ?? [],
  active: user?.active ?? true,
});

export interface MemberFieldProps {
  control: Control<ReturnType<typeof memberValues>, unknown, UserInput>;
}
