import { DAY_MS, HOUR_MS, MINUTE_MS } from '@geofence/contract';
import { hindrancesOf } from '../../app/src/screens/member/status/hindrances';
import { NO_ACCESS } from '../../app/src/simulator/phone/phoneState';
import { INSIDE, iso, setScene } from './test/scene';

const adviceOn = ({ appState: { phone, monitoring } }) =>
  hindrancesOf(phone.access, monitoring.status);

describe("the phone's settings", () => {
  test('location switched off is reported, and switched on again restores regions and presence', async () => {
    const { phone, pass, alerts, seenByAdmin } = await setScene({
      start: INSIDE,
    });
    await phone.setAccess({ locationOn: false });
    expect(phone.appState.monitoring.status).toBe('none');
    expect(await seenByAdmin()).toMatchObject({
      permissionState: 'none',
      inside: [],
    });

    pass(HOUR_MS);
    await phone.setAccess({ locationOn: true });
    expect(phone.state.regions).toHaveLength(1);
    expect(await seenByAdmin()).toMatchObject({
      permissionState: 'full',
      inside: [{ geofenceName: 'Depot' }],
    });
    expect(await alerts()).toEqual([]);
  });

  test('Always without Precise is Limited, on the phone and on the server', async () => {
    const { phone, seenByAdmin } = await setScene();
    await phone.setAccess({ precise: 'blocked' });

    expect(phone.appState.monitoring.status).toBe('limited');
    expect((await seenByAdmin()).permissionState).toBe('limited');
  });

  test('refused notifications give a warning and leave monitoring Active', async () => {
    const { phone, walk, story, seenByAdmin } = await setScene();
    await phone.setAccess({ notifications: 'blocked' });
    await walk(INSIDE);

    expect((await seenByAdmin()).permissionState).toBe('full');
    expect(adviceOn(phone)).toMatchObject([{ cause: 'noNotifications' }]);
    expect(await story()).toEqual(['enter']);
  });

  test('each location permission has a prompt of its own, and a blocked one leads to the settings', async () => {
    const { member, newHandset } = await setScene();
    const phone = newHandset();
    const prompts = [];
    phone.update({ access: NO_ACCESS });
    phone.options.prompt = async name => {
      prompts.push(name);
      return name === 'precise' ? 'allow' : 'deny';
    };
    phone.launch();
    await phone.signIn(member);
    expect(prompts).toEqual([]);

    await phone.runtime.requestPermission('precise');
    expect(prompts).toEqual(['precise']);
    await phone.runtime.requestPermission('background');
    await phone.idle();

    expect(prompts).toEqual(['precise', 'background']);
    expect(adviceOn(phone)[0]).toMatchObject({
      cause: 'noBackground',
      remedy: 'settings',
    });
  });

  test('a day silenced by a battery saver shows to the admin, and the member is told the cure', async () => {
    const { phone, now, pass, seenByAdmin } = await setScene({ start: INSIDE });
    await phone.wake('periodic');
    const lastSeenAt = iso(now());
    phone.update({
      access: { ...phone.state.access, batteryRestricted: true },
    });
    pass(DAY_MS + MINUTE_MS);
    expect(await seenByAdmin()).toMatchObject({ silent: true, lastSeenAt });

    phone.launch();
    await phone.wake('foreground');
    expect(adviceOn(phone)).toMatchObject([{ remedy: 'battery' }]);
    expect((await seenByAdmin()).silent).toBe(false);
  });
});
