import { HOUR_MS, MINUTE_MS } from '@geofence/contract';
import { failing, FAR, INSIDE, losingRepliesTo, setScene } from './test/scene';

describe('signing out', () => {
  test('sends what is waiting, ends presence and leaves nothing of the member behind', async () => {
    const { phone, member, walk, story, seenByAdmin } = await setScene();
    phone.update({ online: false });
    await walk(INSIDE);
    phone.update({ online: true });
    await phone.signOut();

    expect(await story()).toEqual(['enter']);
    expect((await seenByAdmin()).inside).toEqual([]);
    expect(phone.state).toMatchObject({
      regions: [],
      notices: [],
      secret: null,
      periodicWake: false,
    });
    expect(JSON.stringify(phone.state.rows)).not.toMatch(
      new RegExp(`Depot|Site A|${member.id}`),
    );
  });

  test('stops monitoring before it waits for the network, whatever wakes the app meanwhile', async () => {
    const { phone, walk, story } = await setScene();
    phone.update({ online: false });
    await walk(INSIDE);
    phone.update({ online: true });
    let regionsWhileSending;
    phone.network = async (request, forward) => {
      if (request.url === '/events' && !regionsWhileSending) {
        phone.carryTo(FAR);
        void phone.wake('periodic');
        const reply = await forward();
        regionsWhileSending = phone.state.regions;
        return reply;
      }
      return forward();
    };
    await phone.signOut();

    expect(regionsWhileSending).toEqual([]);
    expect(await story()).toEqual(['enter']);
    expect(phone.storedEvents).toEqual([]);
  });

  test('offline, reaches the server at a later wake', async () => {
    const { phone, pass, seenByAdmin } = await setScene({ start: INSIDE });
    await phone.setOnline(false);
    await phone.signOut();
    expect(phone.appState.session.user).toBeNull();
    expect(phone.state.regions).toEqual([]);

    pass(3 * HOUR_MS);
    phone.update({ online: true });
    phone.launch();
    await phone.wake('periodic');

    expect(await seenByAdmin()).toMatchObject({
      inside: [],
      permissionState: 'none',
    });
    expect(phone.state).toMatchObject({ secret: null, periodicWake: false });
  });

  test.each([
    [
      'a lost reply',
      phone => (phone.network = losingRepliesTo('/auth/logout')),
    ],
    [
      'a locked keychain',
      phone => (phone.faults['secrets.clear'] = failing('Locked')),
    ],
  ])('drops the tokens in the end despite %s', async (_name, hinder) => {
    const { phone } = await setScene();
    hinder(phone);
    await phone.signOut();
    phone.faults = {};
    phone.network = (_request, forward) => forward();
    await phone.wake('periodic');

    expect(phone.state).toMatchObject({ secret: null, periodicWake: false });
    expect(phone.appState.session.ended.reason).toBe('chosen');
  });

  test('with unsent events keeps them from the next member, and sends them when their owner is back', async () => {
    const { phone, member, addMember, pass, walk, history, seenByAdmin } =
      await setScene({ start: INSIDE });
    const colleague = await addMember();
    await phone.setOnline(false);
    await walk(FAR, INSIDE);
    await phone.signOut();
    expect(phone.appState.session.ended.unsentCount).toBe(2);

    phone.carryTo(FAR);
    phone.update({ online: true });
    await phone.signIn(colleague);
    expect(phone.queuedCount).toBe(0);
    expect(phone.noticeTitles).toEqual([]);
    expect(await history()).toHaveLength(1);
    expect((await seenByAdmin()).inside).toEqual([]);

    await phone.signOut();
    pass(HOUR_MS);
    await phone.signIn(member);
    expect(await history()).toMatchObject(
      ['enter', 'exit', 'enter'].map(type => ({ type, userId: member.id })),
    );
    expect((await seenByAdmin()).inside).toEqual([]);
  });

  test('and in again while inside carries on the numbering and counts as inside', async () => {
    const { phone, member, pass, walk, seenByAdmin } = await setScene();
    await phone.setOnline(false);
    await walk(INSIDE);
    await phone.signOut();
    pass(MINUTE_MS);
    phone.update({ online: true });
    phone.launch();
    await phone.signIn(member);

    expect(phone.sentSeqs).toEqual([1, 2]);
    expect((await seenByAdmin()).inside).toHaveLength(1);
  });

  test("on a full disk never lets one member's events go out as another's", async () => {
    const { phone, addMember, walk, history } = await setScene();
    const colleague = await addMember();
    await phone.setOnline(false);
    await walk(INSIDE, FAR);
    phone.faults['storage.write'] = failing('The disk is full');
    await phone.signOut();
    phone.update({ online: true });
    await expect(phone.signIn(colleague)).rejects.toThrow('The disk is full');
    await phone.idle();

    phone.faults = {};
    phone.launch();
    await phone.wake('foreground');
    expect(await history()).toEqual([]);
    expect(phone.storedEvents).toHaveLength(2);
  });
});
