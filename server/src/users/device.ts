import type { DeviceReport } from '@geofence/contract';
import type { Change } from '../core/change';
import type { Caller } from '../core/scope';
import { knownZone } from '../core/zones';
import { clearPresence } from '../geofences/presence';
import { readUser } from './records';

export async function reportDevice(
  change: Change,
  caller: Caller,
  report: DeviceReport,
) {
  const { db, now } = change;
  const { permissionState, pushToken, timeZone } = report;
  if (permissionState === 'none') {
    await clearPresence(change, caller.id);
  }
  await db
    .updateTable('users')
    .set({
      permissionState,
      timeZone: timeZone && knownZone(timeZone),
      lastSeenAt: now,
    })
    .where('id', '=', caller.id)
    .execute();
  if (pushToken !== undefined) {
    await db
      .updateTable('signIns')
      .set({ pushToken })
      .where('id', '=', caller.signInId)
      .execute();
  }
  return readUser(db, caller.id);
}
