import { randomUUID } from 'node:crypto';
import { apiHelpers } from '../apiHelpers';
import { startTestServer, type Session } from '../startTestServer';
import { createTestDatabase } from '../testDatabase';
import { afterTest, commandLine, tempDir, until } from './cliProcess';

/** The command line over an empty database of the engine under test. */
export async function emptySite() {
  const { dataDir, databaseUrl, remove } = await createTestDatabase();
  afterTest(remove);
  return siteAt({ dataDir, databaseUrl });
}

export const siteAt = (location: {
  dataDir: string;
  databaseUrl?: string;
}) => ({
  location,
  ...commandLine(tempDir(), {
    DATA_DIR: location.dataDir,
    DATABASE_URL: location.databaseUrl,
  }),
});

export const signIn = (url: string, phone: string, code?: string) =>
  apiHelpers(url, undefined).signIn(phone, code);

/** A server process with an admin and a member signed in, and eight fences assigned. */
export async function busySite(site: ReturnType<typeof siteAt>) {
  const setUp = await startTestServer(site.location);
  const admin = await setUp.createAdmin((await setUp.createAffiliation()).id);
  const geofenceIds: string[] = [];
  while (geofenceIds.length < 8) {
    geofenceIds.push((await setUp.createGeofence(admin)).id);
  }
  const { phone } = await setUp.createMember(admin, { geofenceIds });
  await setUp.stop();

  const server = await site.serve(['--local']);
  return {
    server,
    geofenceIds,
    admin: await signIn(server.url, admin.user.phone),
    member: await signIn(server.url, phone),
    restart: () => site.serve(['--local'], { PORT: new URL(server.url).port }),
  };
}

export const crossing = (geofenceId: string, seq = 0) => ({
  id: randomUUID(),
  geofenceId,
  type: seq % 2 ? 'exit' : 'enter',
  occurredAt: new Date().toISOString(),
  seq,
});

/** Crosses every fence back and forth at once, each until its first failure or `stop`. */
export function startLoad(member: Session, geofenceIds: string[]) {
  const acknowledged: string[] = [];
  let isStopped = false;
  const senders = geofenceIds.map(async geofenceId => {
    for (let seq = 0; seq < 2000 && !isStopped; seq++) {
      const event = crossing(geofenceId, seq);
      const reply = await member.send('POST', '/events', event).catch(() => {});
      if (reply?.status !== 200) {
        return { event, status: reply?.status };
      }
      acknowledged.push(event.id);
    }
  });
  const ended = Promise.all(senders);
  return {
    acknowledged,
    ended,
    reach: (count: number) => until(() => acknowledged.length >= count),
    stop() {
      isStopped = true;
      return ended;
    },
  };
}

/** The ids of all stored events, and of those whose alerts await the admin. */
export async function storedIds(admin: Session) {
  const day = (offset: number) =>
    new Date(Date.now() + offset * 86_400_000).toISOString().slice(0, 10);
  const events: string[] = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await admin.get(
      `/events?from=${day(-1)}&to=${day(1)}&cursor=${cursor}`,
    );
    events.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  const alerts: string[] = [];
  for (let items; (items = (await admin.get('/me/messages')).items).length;) {
    alerts.push(...items.map(({ payload }) => payload.eventId));
    await admin.post('/me/messages/ack', { ids: items.map(({ id }) => id) });
  }
  return { events: events.sort(), alerts: alerts.sort() };
}
