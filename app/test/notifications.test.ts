import { createPhone, os } from './fakePhone';
import { launchAdapters, settle } from './helpers';

const target = { eventId: 'event', userId: 'member', date: '2027-01-06' };
const alert = { id: 'alert', title: 'Entered', body: 'Depot', target };

test('text that looks like markup is shown as typed', async () => {
  const phone = createPhone();
  await launchAdapters(phone).notifications.show({
    ...alert,
    title: '<b>R&D</b>',
    body: '1 < 2',
  });

  expect(phone.tray.shown()).toMatchObject([
    os === 'android'
      ? { title: '&#60;b&#62;R&#38;D&#60;/b&#62;', body: '1 &#60; 2' }
      : { title: '<b>R&D</b>', body: '1 < 2' },
  ]);
});

test('a notice replaces the one with its id, and clearing empties the tray', async () => {
  const phone = createPhone();
  const { notifications } = launchAdapters(phone);
  await notifications.show(alert);
  await notifications.show({ ...alert, body: 'Yard' });
  expect(phone.tray.shown()).toMatchObject([{ body: 'Yard' }]);

  await notifications.clear();
  expect(phone.tray.shown()).toEqual([]);
});

test('the newest alert is shown however many were left unread', async () => {
  const phone = createPhone();
  const { notifications } = launchAdapters(phone);
  for (let id = 1; id <= 60; id++) {
    await notifications.show({ ...alert, id: String(id) });
  }

  expect(phone.tray.shown().slice(-2)).toMatchObject([
    { id: '59' },
    { id: '60' },
  ]);
});

test.each(['active', 'background'] as const)(
  'a tap while %s opens its target once',
  async state => {
    const phone = createPhone();
    const { notifications } = launchAdapters(phone);
    const opened = jest.fn();
    notifications.onOpen(opened);
    await notifications.show(alert);

    phone.setAppState(state);
    await phone.tray.tap('alert');
    phone.setAppState('active');
    await settle();

    expect(opened.mock.calls).toEqual([[target]]);
  },
);

test.each([false, true])(
  'a tap that starts the app waits for the first handler (event lost: %s)',
  async losesEvent => {
    const phone = createPhone();
    await launchAdapters(phone).notifications.show(alert);

    const { notifications } = launchAdapters(phone, 'background');
    await phone.tray.tap('alert', { losesEvent });
    phone.setAppState('active');
    await settle();
    const opened = jest.fn();
    notifications.onOpen(opened)();
    notifications.onOpen(opened);

    expect(opened.mock.calls).toEqual([[target]]);
  },
);

test('each new summary can be tapped, and a notice with no target opens nothing', async () => {
  const phone = createPhone();
  const { notifications } = launchAdapters(phone);
  const opened = jest.fn();
  notifications.onOpen(opened);
  for (const each of [{}, {}, undefined]) {
    await notifications.show({ ...alert, id: 'summary', target: each });
    await phone.tray.tap('summary');
  }

  expect(opened.mock.calls).toEqual([[{}], [{}]]);
});
