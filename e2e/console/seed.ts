import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '@geofence/contract';

/** The server's time, which a test may have moved. */
export async function serverNow(server) {
  const { offsetMs } = await server.api.get('/demo/clock');
  return Date.now() + offsetMs;
}

/** A signed-in member of the admin's affiliation, who reports crossings of one fence through the API. */
export async function reportingMember(server, admin, displayName, fence) {
  const user = await server.createMember(admin, {
    displayName,
    geofenceIds: [fence.id],
  });
  const session = await server.signIn(user.phone);
  await session.put('/me/device', { permissionState: 'full' });
  let count = 0;

  /** Enters and exits in turn. */
  async function cross({ agoMs = 0, initial = false } = {}) {
    await session.post('/events', {
      id: randomUUID(),
      geofenceId: fence.id,
      type: count % 2 ? 'exit' : 'enter',
      occurredAt: new Date((await serverNow(server)) - agoMs).toISOString(),
      initial,
      seq: ++count,
    });
  }

  /** A second apart, ending `agoMs` ago. */
  async function crossOften(times: number, agoMs: number) {
    for (let left = times; left > 0; left--) {
      await cross({ agoMs: agoMs + left * SECOND_MS });
    }
  }

  return { ...user, session, cross, crossOften };
}
