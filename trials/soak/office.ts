import {
  DAY_MS,
  type CrossingEvent,
  type Page,
  type PushMessage,
} from '@geofence/contract';
import type { TestServer } from '../../server/test/startTestServer';
import { pointOf, someCircle, type Circle } from './ground';
import { latest, type Edition, type World } from './world';

export type Office = Awaited<ReturnType<typeof openOffice>>;

const shapeOf = (circle: Circle) => ({
  ...pointOf(circle),
  radiusM: circle.radiusM,
});

/** The admin's side: sets up the member and the fences, edits them, and reads the outcome. */
export async function openOffice(world: World, server: TestServer) {
  const { agenda, chance, sites } = world;
  const openedAt = agenda.now();
  const admin = await server.createAdmin((await server.createAffiliation()).id);

  // Now and then, more fences than the OS will watch.
  const count = chance.happens(0.05) ? 24 : chance.oneOf([3, 4, 5]);
  while (sites.length < count) {
    const circle = someCircle(chance);
    const name = `Site ${sites.length}`;
    const { id } = await server.createGeofence(admin, {
      name,
      ...shapeOf(circle),
    });
    sites.push({
      id,
      name,
      editions: [{ ...circle, at: openedAt, assigned: true, active: true }],
    });
  }
  const assignedIds = () =>
    sites.filter(site => latest(site.editions).assigned).map(({ id }) => id);
  const member = await server.createMember(admin, {
    geofenceIds: assignedIds(),
  });
  const alerted: string[] = [];

  return {
    member,

    async editSomeFence() {
      const { id, editions } = chance.oneOf(sites.slice(1));
      const old = latest(editions);
      const change = chance.oneOf<Partial<Edition>>(
        old.assigned && old.active
          ? [
              { x: old.x + chance.between(-400, 400) },
              { radiusM: someCircle(chance).radiusM },
              { assigned: false },
              { active: false },
            ]
          : [{ assigned: true, active: true }],
      );
      const edition = { ...old, ...change, at: agenda.now() };
      editions.push(edition);
      await admin.refresh();
      await admin.put(`/geofences/${id}`, {
        ...shapeOf(edition),
        active: edition.active,
      });
      await admin.put(`/users/${member.id}`, { geofenceIds: assignedIds() });
    },

    /** The event ids of all alerts so far. */
    async collectAlerts() {
      await admin.refresh();
      while (true) {
        const { items } = await admin.get<Page<PushMessage>>('/me/messages');
        if (items.length === 0) {
          return alerted;
        }
        alerted.push(
          ...items.flatMap(item =>
            item.kind === 'alert' ? item.payload.eventId : [],
          ),
        );
        await admin.post('/me/messages/ack', {
          ids: items.map(({ id }) => id),
        });
      }
    },

    /** Oldest first. The range leaves room for events that a clock jump has misdated. */
    async readHistory() {
      const from = new Date(openedAt - 30 * DAY_MS).toISOString().slice(0, 10);
      const rows: CrossingEvent[] = [];
      let cursor: string | null = '';
      while (cursor !== null) {
        const page: Page<CrossingEvent> = await admin.get(
          `/events?from=${from}${cursor && `&cursor=${encodeURIComponent(cursor)}`}`,
        );
        rows.push(...page.items);
        cursor = page.nextCursor;
      }
      return rows.reverse();
    },
  };
}
