import { MINUTE_MS } from '@geofence/contract';
import { failing, FAR, INSIDE, losingRepliesTo, setScene } from './test/scene';

async function withAdminPhone() {
  const scene = await setScene();
  const adminPhone = scene.newHandset();
  await adminPhone.signIn(scene.adminUser);
  return { ...scene, adminPhone };
}

const visits = count => Array(count).fill([INSIDE, FAR]).flat();

describe('notifications', () => {
  test('a member is told of their own crossings, even offline, but not of where they started', async () => {
    const { phone, walk } = await setScene({ start: INSIDE });
    expect(phone.noticeTitles).toEqual([]);
    await phone.setOnline(false);
    await walk(FAR, INSIDE);

    expect(phone.noticeTitles).toEqual(['You left Depot', 'You entered Depot']);
  });

  test('an alert is shown once, though its acknowledgement fails and the app is killed', async () => {
    const { adminPhone, member, pass, walk } = await withAdminPhone();
    await walk(INSIDE);
    adminPhone.network = (request, forward) =>
      request.url === '/me/messages/ack' ? failing('No route')() : forward();
    await adminPhone.wake('periodic');

    pass(15 * MINUTE_MS);
    adminPhone.network = (_request, forward) => forward();
    adminPhone.launch();
    await adminPhone.wake('periodic');
    await adminPhone.wake('periodic');

    expect(adminPhone.callCount('notifications.show')).toBe(1);
    expect(adminPhone.noticeTitles).toEqual([
      `${member.displayName} entered Depot`,
    ]);
    expect(adminPhone.appState.alerts.unacknowledgedIds).toEqual([]);
  });

  test.each([3, 60])(
    'a backlog of %i visits becomes one summary, and the next alert stands alone',
    async count => {
      const { adminPhone, member, walk } = await withAdminPhone();
      await walk(...visits(count));
      await adminPhone.wake('periodic');
      await walk(INSIDE);
      await adminPhone.wake('periodic');

      expect(adminPhone.noticeTitles).toEqual([
        `${count * 2} new alerts`,
        `${member.displayName} entered Depot`,
      ]);
    },
  );

  test('an alert whose acknowledgement got no reply is not remembered for ever', async () => {
    const { adminPhone, walk } = await withAdminPhone();
    await walk(INSIDE);
    adminPhone.network = losingRepliesTo('/me/messages/ack');
    await adminPhone.wake('periodic');
    await adminPhone.wake('periodic');

    expect(adminPhone.callCount('notifications.show')).toBe(1);
    expect(adminPhone.appState.alerts.unacknowledgedIds).toEqual([]);
  });

  test('an alert that arrives as the admin signs out does not stay on the phone', async () => {
    const { adminPhone, walk } = await withAdminPhone();
    await walk(INSIDE);
    adminPhone.faults['notifications.show'] = async (show, notice) => {
      await adminPhone.runtime.account.signOut();
      await show(notice);
    };
    await adminPhone.wake('periodic');

    expect(adminPhone.appState.alerts.recent).toEqual([]);
    expect(adminPhone.noticeTitles).toEqual([]);
  });

  test('an admin with the app open is alerted through the open poll', async () => {
    const { adminPhone, walk } = await withAdminPhone();
    const shown = new Promise(resolve => {
      adminPhone.faults['notifications.show'] = async (_show, notice) => {
        adminPhone.onScreen = false;
        resolve(notice);
      };
    });
    adminPhone.onScreen = true;
    await adminPhone.runtime.refresh();
    await walk(INSIDE);

    expect(await shown).toMatchObject({ target: { date: '2027-03-01' } });
    await adminPhone.idle();
  });
});
