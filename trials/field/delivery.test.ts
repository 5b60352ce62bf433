import { ERROR_STATUS, MINUTE_MS, SECOND_MS } from '@geofence/contract';
import {
  answering,
  failing,
  FAR,
  INSIDE,
  losingRepliesTo,
  setScene,
} from './test/scene';

const PORTAL = '<html><body>Welcome to the hotel Wi-Fi</body></html>';
const ownError = code => JSON.stringify({ error: { code, message: 'Later' } });

/** A member whose entry has just failed to go out. */
async function afterFailedSend(network = failing('No route')) {
  const scene = await setScene();
  scene.phone.network = network;
  await scene.phone.moveTo(INSIDE);
  return scene;
}

describe('sending events', () => {
  test.each([
    ["a portal's page as 200", 200, PORTAL],
    ["a portal's page as 302", 302, PORTAL],
    ["a portal's page as 403", 403, PORTAL],
    ["a proxy's 401", 401, PORTAL],
    ["a portal's JSON", 200, '{"ok":true}'],
    ["a gateway's own JSON error", 400, '{"error":{"code":"bad"}}'],
    ['an empty 204', 204, ''],
    ['a bad gateway', 502, PORTAL],
    ...['timeout', 'rate_limited', 'internal', 'unavailable'].map(code => [
      `the server's ${code}`,
      ERROR_STATUS[code],
      ownError(code),
    ]),
  ])('%s costs neither the event nor the sign-in', async (_, status, body) => {
    const { phone, member, pass, story } = await afterFailedSend(
      answering(status, body),
    );
    await phone.wake('foreground');
    expect(phone.storedEvents).toHaveLength(1);
    expect(phone.appState.session.user.id).toBe(member.id);
    expect(phone.state.regions).toHaveLength(1);

    phone.network = (_request, forward) => forward();
    pass(2 * MINUTE_MS);
    await phone.wake('periodic');
    expect(await story()).toEqual(['enter']);
  });

  test('an event whose receipt is lost makes one row and one alert', async () => {
    const { phone, story, alerts } = await afterFailedSend(
      losingRepliesTo('/events'),
    );
    expect(phone.queuedCount).toBe(1);
    phone.network = (_request, forward) => forward();
    await phone.wake('online');

    expect(phone.queuedCount).toBe(0);
    expect(await story()).toEqual(['enter']);
    expect(await alerts()).toEqual(['enter']);
  });

  test('retries wait 1, 2, 4, 8, 16 and then 30 minutes, across relaunches', async () => {
    const { phone, pass } = await afterFailedSend();
    const attemptsAfter = async ms => {
      pass(ms);
      phone.requests = [];
      phone.launch();
      await phone.wake('periodic');
      return phone.requestsTo('/events').length;
    };

    for (const minutes of [1, 2, 4, 8, 16, 30, 30, 30]) {
      expect(await attemptsAfter(minutes * MINUTE_MS - SECOND_MS)).toBe(0);
      expect(await attemptsAfter(SECOND_MS)).toBe(1);
    }
  });

  test('an app whose timers run retries without being woken', async () => {
    const { phone, pass, story } = await afterFailedSend();
    phone.network = (_request, forward) => forward();
    pass(MINUTE_MS);
    await phone.fireDueTimers();

    expect(await story()).toEqual(['enter']);
  });

  test.each([
    ['reconnecting', phone => phone.wake('online')],
    ['opening the app', phone => phone.wake('foreground')],
    ['Refresh', phone => phone.runtime.refresh()],
    ['a new event', phone => phone.moveTo(FAR)],
  ])('%s cuts the wait short', async (_name, act) => {
    const { phone, pass, story } = await afterFailedSend();
    phone.network = (_request, forward) => forward();
    pass(30 * SECOND_MS);
    await act(phone);

    expect((await story())[0]).toBe('enter');
    expect(phone.queuedCount).toBe(0);
  });

  test('events refused for good are dropped, and counted with the reason', async () => {
    const { phone, admin, member, pass, walk, story } = await setScene();
    await phone.setOnline(false);
    await walk(INSIDE);
    await admin('put', `/users/${member.id}`, { geofenceIds: [] });
    pass(MINUTE_MS);
    await walk(FAR, INSIDE);
    await phone.setOnline(true);
    phone.launch();
    await phone.idle();

    expect(await story()).toEqual(['enter']);
    expect(phone.storedEvents).toEqual([]);
    expect(phone.appState.delivery.refusals).toEqual([
      { count: 2, reason: expect.stringMatching(/not monitored for you/) },
    ]);
  });
});
