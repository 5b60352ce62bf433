import { HOUR_MS, MINUTE_MS } from '@geofence/contract';
import { failing, FAR, INSIDE, north, setScene } from './test/scene';

const ROW_OF_25 = Array.from({ length: 25 }, (_, index) => north(index * 1000));
const watchedIds = phone => phone.state.regions.map(({ id }) => id);

describe('the regions that the OS watches', () => {
  test('a trip to the farthest of 25 fences gives one entry and its alert', async () => {
    const { phone, fences, pass, walk, history, alerts } = await setScene({
      centres: ROW_OF_25,
    });
    const farthest = fences[24];
    expect(watchedIds(phone)).toHaveLength(20);
    expect(watchedIds(phone)).not.toContain(farthest.id);

    for (const metres of [7500, 18_500]) {
      pass(15 * MINUTE_MS);
      await phone.moveTo(north(metres));
      await phone.wake('periodic');
    }
    await walk(ROW_OF_25[24]);

    expect(await history()).toMatchObject([
      { type: 'enter', geofenceId: farthest.id, initial: false },
    ]);
    expect(await alerts()).toEqual(['enter']);
  });

  test('an entry into a fence that is not among the 20 is found at the next wake', async () => {
    const { phone, fences, walk, story, alerts } = await setScene({
      centres: ROW_OF_25,
    });
    await walk(ROW_OF_25[24]);
    await phone.wake('periodic');

    expect(await story()).toEqual(['enter']);
    expect(await alerts()).toEqual(['enter']);
    expect(watchedIds(phone)).toContain(fences[24].id);
  });

  test('an OS that answers each registration with a callback starts no loop', async () => {
    const { phone, walk, story } = await setScene({ centres: ROW_OF_25 });
    phone.faults['regions.add'] = async (add, regions) => {
      await add(regions);
      void phone.deliver(
        regions.map(({ id }) => ({
          regionId: id,
          type: phone.state.regions.find(region => region.id === id).inside
            ? 'enter'
            : 'exit',
          fix: phone.currentFix(),
        })),
      );
    };
    phone.calls = [];
    await walk(ROW_OF_25[19]);
    await phone.wake('periodic');

    expect(phone.callCount('regions.add')).toBe(1);
    expect(await story()).toEqual(['enter']);
  });

  test('the status is Limited for as long as the OS refuses the regions', async () => {
    const { phone, seenByAdmin } = await setScene();
    phone.update({ regions: [] });
    phone.faults['regions.add'] = failing('Geofencing is unavailable');
    await phone.wake('periodic');
    expect((await seenByAdmin()).permissionState).toBe('limited');

    phone.faults = {};
    await phone.wake('periodic');
    expect((await seenByAdmin()).permissionState).toBe('full');
  });
});

describe('moves that nobody watched', () => {
  test('a phone that died inside and starts far away leaves quietly, and alerts on its return', async () => {
    const { phone, pass, walk, story, alerts } = await setScene({
      start: INSIDE,
    });
    phone.reboot();
    pass(6 * HOUR_MS);
    phone.carryTo(FAR);
    phone.launch();
    await phone.wake('boot');
    expect(await story()).toEqual(['initial enter', 'initial exit']);
    expect(await alerts()).toEqual([]);

    pass(HOUR_MS);
    await walk(INSIDE);
    expect(await alerts()).toEqual(['enter']);
  });

  test('moving the fence away from a member gives a quiet exit and leaves the past alone', async () => {
    const { phone, admin, fence, walk, history, alerts } = await setScene();
    await walk(INSIDE);
    const [entry] = await history();

    await admin('put', `/geofences/${fence.id}`, north(3000));
    await phone.wake('periodic');

    expect(await history()).toMatchObject([
      entry,
      { type: 'exit', initial: true },
    ]);
    expect(await alerts()).toEqual(['enter']);
  });

  test('an app that starts offline detects with its stored fences', async () => {
    const { phone, walk, story } = await setScene();
    await phone.setOnline(false);
    phone.launch();
    await phone.wake('foreground');
    await walk(INSIDE);
    await phone.setOnline(true);

    expect(await story()).toEqual(['enter']);
  });

  test('a member made admin is no longer monitored, and is again once demoted', async () => {
    const { phone, admin, member, fence, story } = await setScene();
    await admin('put', `/users/${member.id}`, { role: 'admin' });
    await phone.wake('periodic');
    expect(phone.state).toMatchObject({ regions: [], keptAlive: true });

    phone.carryTo(INSIDE);
    await admin('put', `/users/${member.id}`, {
      role: 'member',
      geofenceIds: [fence.id],
    });
    await phone.wake('periodic');
    expect(phone.state.keptAlive).toBe(false);
    expect(await story()).toEqual(['initial enter']);
  });
});
