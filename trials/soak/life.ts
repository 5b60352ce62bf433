import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@geofence/contract';
import type { TestServer } from '../../server/test/startTestServer';
import { someSpot } from './ground';
import type { Handset } from './handset';
import type { Office } from './office';
import { latest, type World } from './world';

/** No outage lasts longer. */
export const LONGEST_OUTAGE_MS = 10 * HOUR_MS;

/** Fills the days with moves, wakes, edits and mishaps, for as long as faults are on. */
export function scheduleLife(
  world: World,
  server: TestServer,
  office: Office,
  handset: Handset,
) {
  const { agenda, chance } = world;

  function repeat(name: string, gapMs: () => number, action: () => unknown) {
    agenda.after(Math.round(gapMs()), async () => {
      if (world.hasFaults) {
        world.count(name);
        await action();
        repeat(name, gapMs, action);
      }
    });
  }
  const about = (meanMs: number) => () => chance.between(0, 2 * meanMs);
  const afterOutage = (action: () => unknown) =>
    agenda.after(chance.span(MINUTE_MS, LONGEST_OUTAGE_MS), action);

  repeat(
    'moves',
    () => chance.span(MINUTE_MS, 8 * HOUR_MS),
    () => {
      const near = latest(chance.oneOf(world.sites).editions);
      world.stops.push({ ...someSpot(chance, near), at: agenda.now() });
      handset.testRegions();
    },
  );
  // Both systems put off the wake that the app asks for every 15 minutes.
  repeat(
    'periodic wakes',
    () => chance.span(15 * MINUTE_MS, 3 * HOUR_MS),
    () => handset.wake('periodic'),
  );
  repeat(
    'kills at a random moment',
    about((world.sabotage === 'durability' ? 0.5 : 8) * HOUR_MS),
    handset.kill,
  );
  repeat('reboots', about(2 * DAY_MS), handset.reboot);
  repeat(
    'admin edits',
    about(DAY_MS),
    () => world.link === 'serverDown' || office.editSomeFence(),
  );

  repeat('spells offline', about(12 * HOUR_MS), () => {
    handset.phone.update({ online: false });
    afterOutage(() => {
      handset.phone.update({ online: true });
      handset.wake('online');
    });
  });

  repeat('captive portals', about(DAY_MS), () => {
    if (world.link === 'up') {
      world.link = 'portal';
      afterOutage(() => (world.link = 'up'));
    }
  });

  repeat('server restarts', about(4 * DAY_MS), async () => {
    if (world.link === 'up') {
      world.link = 'serverDown';
      await server.halt();
      afterOutage(async () => {
        await server.restart();
        world.link = 'up';
      });
    }
  });

  repeat('clock jumps', about(1.5 * DAY_MS), () => {
    world.clockErrorMs =
      chance.oneOf([-1, 0, 1]) * chance.span(5 * SECOND_MS, 2 * DAY_MS);
    world.clockJumps.push(agenda.now());
  });
}
