import { HOUR_MS, MINUTE_MS } from '@geofence/contract';
import {
  answering,
  failing,
  FAR,
  INSIDE,
  losingRepliesTo,
  setScene,
} from './test/scene';

describe('once the access token has expired', () => {
  test.each([
    ['a locked keychain', 'secrets.read'],
    ['a keychain that cannot be written', 'secrets.write'],
  ])('%s only postpones the event', async (_name, call) => {
    const { phone, member, pass, walk, story } = await setScene();
    pass(2 * HOUR_MS);
    phone.faults[call] = failing('The keychain is locked');
    phone.launch();
    await walk(INSIDE);
    expect(phone.appState.session.user.id).toBe(member.id);
    expect(phone.storedEvents).toHaveLength(1);

    phone.faults = {};
    pass(15 * MINUTE_MS);
    await phone.wake('periodic');
    expect(await story()).toEqual(['delayed enter']);
  });

  test.each([
    ['whose reply is lost', losingRepliesTo('/auth/refresh')],
    ['that a portal refuses', answering(401, '<html/>', '/auth/refresh')],
  ])('a refresh %s is made good six hours later', async (_name, network) => {
    const { phone, pass, walk, story } = await setScene();
    pass(2 * HOUR_MS);
    phone.network = network;
    await walk(INSIDE);
    expect(phone.requestsTo('/auth/refresh')).toHaveLength(1);

    pass(6 * HOUR_MS);
    phone.network = (_request, forward) => forward();
    phone.launch();
    await phone.wake('periodic');
    expect(await story()).toEqual(['delayed enter']);
  });

  test('calls that are refused together share one refresh', async () => {
    const { phone, member, pass } = await setScene();
    pass(2 * HOUR_MS);
    const ask = () => phone.runtime.api.request({ url: '/me' });
    const replies = await Promise.all([ask(), ask(), ask()]);

    expect(replies.map(({ id }) => id)).toEqual(Array(3).fill(member.id));
    expect(phone.requestsTo('/auth/refresh')).toHaveLength(1);
  });
});

describe('a sign-in that the server has ended', () => {
  test.each([
    [
      'disabled',
      ({ admin, member }) =>
        admin('put', `/users/${member.id}`, { active: false }),
    ],
    ['expired', ({ server, member }) => server.signIn(member.phone)],
  ])(
    'stops monitoring as %s, and keeps the unsent events',
    async (reason, end) => {
      const scene = await setScene();
      const { phone, walk } = scene;
      await phone.setOnline(false);
      await walk(INSIDE, FAR);
      await end(scene);
      await phone.setOnline(true);

      expect(phone.appState.session).toMatchObject({
        user: null,
        ended: { reason, unsentCount: 2 },
      });
      expect(phone.state).toMatchObject({
        regions: [],
        secret: null,
        periodicWake: false,
      });
      expect(phone.storedEvents).toHaveLength(2);
    },
  );
});
