import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@geofence/contract';
import { FAR, INSIDE, iso, north, setScene } from './test/scene';

describe('callbacks that are not crossings', () => {
  test('an entry announced again after a relaunch or a reboot adds nothing', async () => {
    const { phone, fence, walk, story } = await setScene();
    await walk(INSIDE);
    const registrations = phone.callCount('regions.add');

    phone.launch();
    await phone.wake('foreground');
    await phone.announce('enter', fence, phone.fix(INSIDE));
    phone.reboot();
    phone.launch();
    await phone.wake('boot');
    await phone.announce('enter', fence, phone.fix(INSIDE));

    expect(await story()).toEqual(['enter']);
    expect(phone.callCount('regions.add')).toBe(registrations);
  });

  test('exits announced for five fences as they are registered add nothing', async () => {
    const centres = [0, 1, 2, 3, 4].map(index => north(index * 1000));
    const { phone, member, fences, story } = await setScene({ centres });
    await phone.signOut();
    phone.measures(() => null);
    await phone.signIn(member);

    await phone.deliver(
      fences.map(({ id }) => ({
        regionId: id,
        type: 'exit',
        fix: phone.fix(FAR),
      })),
    );

    expect(phone.state.regions).toHaveLength(5);
    expect(await story()).toEqual([]);
  });

  test.each([
    ['a sharp fix near the centre', 11, 5, 2],
    ['a rough fix just past the edge', 220, 80, 20],
  ])(
    'an exit with %s, soon taken back, adds nothing',
    async (_name, metres, accuracyM, seconds) => {
      const { phone, fence, pass, story } = await setScene({ start: INSIDE });
      phone.carryTo(north(metres), accuracyM);
      await phone.announce('exit', fence, phone.currentFix());
      pass(seconds * SECOND_MS);
      phone.carryTo(INSIDE);
      await phone.announce('enter', fence, phone.currentFix());

      expect(await story()).toEqual(['initial enter']);
    },
  );

  test('someone at a desk stays inside while cell fixes jump in and out', async () => {
    const { phone, fence, pass, story, seenByAdmin } = await setScene({
      start: INSIDE,
    });
    for (let pair = 0; pair < 10; pair++) {
      phone.carryTo(north(400 + pair * 110), 1500);
      await phone.announce('exit', fence, phone.currentFix());
      pass(3 * MINUTE_MS);
      phone.carryTo(north(90), 1500);
      await phone.announce('enter', fence, phone.currentFix());
      pass(3 * MINUTE_MS);
    }

    expect(await story()).toEqual(['initial enter']);
    expect((await seenByAdmin()).inside).toHaveLength(1);
  });

  test.each([
    ['refutes', north(2000), []],
    ['confirms', INSIDE, ['enter']],
  ])(
    'an entry announced on the underground waits for a fix that %s it',
    async (_verb, surfacesAt, expected) => {
      const { phone, fence, pass, story } = await setScene();
      phone.carryTo(north(2000), 3000);
      await phone.announce('enter', fence, phone.currentFix());
      expect(await story()).toEqual([]);

      pass(15 * MINUTE_MS);
      phone.carryTo(surfacesAt);
      await phone.wake('periodic');
      expect(await story()).toEqual(expected);
    },
  );

  test("yesterday's fix, handed over at launch, moves nobody", async () => {
    const { phone, fence, pass, story } = await setScene();
    pass(HOUR_MS);
    const stale = phone.fix(INSIDE, 10, DAY_MS);
    phone.measures(() => stale);
    phone.launch();
    await phone.announce('enter', fence, stale);
    await phone.wake('periodic');

    expect(await story()).toEqual([]);
    expect(phone.appState.monitoring.tracks[fence.id].reported).toBeNull();
  });
});

describe('crossings that are hard to see', () => {
  test('an exit confirmed 20 minutes on keeps the time of its callback', async () => {
    const { phone, fence, now, pass, history } = await setScene({
      start: INSIDE,
    });
    const leftAt = now();
    phone.measures(() => null);
    await phone.announce('exit', fence, phone.fix(north(600), 1500));

    pass(20 * MINUTE_MS);
    phone.measures(() => phone.fix(FAR));
    phone.launch();
    await phone.wake('periodic');

    expect(await history()).toMatchObject([
      { type: 'enter' },
      { type: 'exit', occurredAt: iso(leftAt), delayed: true, initial: false },
    ]);
  });

  test.each(['in order', 'newest first'])(
    'a noon exit delivered with the evening entry, %s, keeps its place',
    async order => {
      const { phone, fence, pass, history } = await setScene();
      await phone.moveTo(INSIDE);
      pass(8 * HOUR_MS);
      const callbacks = [
        {
          regionId: fence.id,
          type: 'exit',
          fix: phone.fix(north(400), 10, 5 * HOUR_MS),
        },
        { regionId: fence.id, type: 'enter', fix: phone.fix(INSIDE) },
      ];
      phone.launch();
      await phone.deliver(
        order === 'in order' ? callbacks : callbacks.reverse(),
      );

      expect(
        (await history()).map(({ type, occurredAt, delayed }) => [
          type,
          occurredAt.slice(11, 16),
          delayed,
        ]),
      ).toEqual([
        ['enter', '09:00', false],
        ['exit', '12:00', true],
        ['enter', '17:00', false],
      ]);
    },
  );

  test('an exit is recorded although no fix ever showed the entry', async () => {
    const { phone, member, fence, pass, story } = await setScene();
    await phone.signOut();
    phone.measures(() => null);
    await phone.signIn(member);

    pass(2 * MINUTE_MS);
    await phone.announce('exit', fence, phone.fix(north(400)));

    expect(await story()).toEqual(['exit']);
  });

  test('sitting on the boundary makes one visit', async () => {
    const { walk, story } = await setScene();
    await walk(...[190, 215, 185, 230, 195, 240, 180].map(north), FAR);

    expect(await story()).toEqual(['enter', 'exit']);
  });
});
