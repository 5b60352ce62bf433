import { MINUTE_MS, SECOND_MS } from '@geofence/contract';
import { failing, FAR, INSIDE, setScene } from './test/scene';

const storedTypes = phone => phone.storedEvents.map(({ type }) => type);

/** A member who is inside, offline, with an exit and an entry waiting. */
async function withTwoQueued() {
  const scene = await setScene({ start: INSIDE });
  await scene.phone.setOnline(false);
  await scene.walk(FAR, INSIDE);
  return scene;
}

describe('the queue on disk', () => {
  test('an exit that starts the app while storage is slow joins the two waiting events', async () => {
    const { phone, pass } = await withTwoQueued();
    let finishReading;
    const slowRead = new Promise(resolve => (finishReading = resolve));
    phone.faults['storage.readAll'] = read => slowRead.then(read);
    phone.launch();

    const handled = phone.moveTo(FAR);
    await phone.idle();
    pass(8 * SECOND_MS);
    finishReading();
    await handled;

    expect(storedTypes(phone)).toEqual(['exit', 'enter', 'exit']);
  });

  test('an entry survives frozen timers and a kill as its callback returns', async () => {
    const { phone, fence, pass, story } = await setScene();
    phone.update({ online: false });
    phone.carryTo(INSIDE);
    await phone.app.onCallback({
      regionId: fence.id,
      type: 'enter',
      fix: phone.currentFix(),
    });
    phone.launch();
    expect(storedTypes(phone)).toEqual(['enter']);

    pass(15 * MINUTE_MS);
    phone.update({ online: true });
    await phone.wake('periodic');
    expect(await story()).toEqual(['delayed enter']);
  });

  test('an event is stored before it is sent', async () => {
    const { phone, walk } = await setScene();
    const storedWhenSent = [];
    phone.network = (request, forward) => {
      if (request.url === '/events') {
        storedWhenSent.push(storedTypes(phone));
      }
      return forward();
    };
    await walk(INSIDE, FAR);

    expect(storedWhenSent).toEqual([['enter'], ['exit']]);
    expect(phone.storedEvents).toEqual([]);
  });

  test.each([
    ['cannot be read', 'storage.readAll', 'unreadable'],
    ['is full', 'storage.write', 'unwritable'],
  ])(
    'storage that %s keeps what it held, and takes the new event once it works',
    async (_name, call, shown) => {
      const { phone, walk, member } = await withTwoQueued();
      const { rows } = phone.state;
      phone.faults[call] = failing('Storage failed');
      phone.launch();
      await walk(FAR);
      expect(phone.state.rows).toEqual(rows);
      expect(phone.appState.phone.storage).toBe(shown);

      phone.faults = {};
      await phone.wake('periodic');
      expect(storedTypes(phone)).toEqual(['exit', 'enter', 'exit']);
      expect(phone.appState.session.user.id).toBe(member.id);
    },
  );

  test('a long backlog comes back from disk and goes out in order', async () => {
    const { phone, walk, story } = await setScene();
    await phone.setOnline(false);
    await walk(...Array(110).fill([INSIDE, FAR]).flat());
    phone.launch();
    await phone.setOnline(true);

    expect(phone.sentSeqs).toEqual(
      Array.from({ length: 220 }, (_, index) => index + 1),
    );
    expect((await story()).at(-1)).toBe('exit');
    expect(phone.storedEvents).toEqual([]);
  });

  test("the member's position is never stored or sent", async () => {
    const { phone, walk, story } = await setScene();
    const written = [];
    phone.faults['storage.write'] = (write, changes) => {
      written.push(changes);
      return write(changes);
    };
    const longitude = -0.128765;
    await walk({ ...INSIDE, longitude });
    await phone.moveTo({ latitude: 51.51, longitude }, 1500);
    await phone.wake('periodic');
    await walk({ ...FAR, longitude });
    await phone.wake('periodic');

    const sent = phone.requests.map(({ url, params, data }) => [
      url,
      params,
      data,
    ]);
    expect(await story()).toEqual(['enter', 'exit']);
    expect(JSON.stringify(written)).not.toContain('0.128');
    expect(JSON.stringify(sent)).not.toMatch(/0\.128|51\.[45]|latitude/);
  });

  test('one failed read at start-up does not hold up the crossing', async () => {
    const { phone, walk } = await withTwoQueued();
    phone.faults['storage.readAll'] = () => {
      phone.faults = {};
      return failing('Storage is busy')();
    };
    phone.launch();
    await walk(FAR);

    expect(storedTypes(phone)).toEqual(['exit', 'enter', 'exit']);
  });
});
