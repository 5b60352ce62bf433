import { DAY_MS, MINUTE_MS } from '@geofence/contract';
import { FAR, INSIDE, iso, setScene } from './test/scene';

describe('a phone whose clock is wrong', () => {
  test.each([
    ['ten minutes slow throughout', -10 * MINUTE_MS, -10 * MINUTE_MS],
    ['a year fast for one crossing', 365 * DAY_MS, 0],
  ])(
    '%s, still gives true times and alerts',
    async (_name, firstSkewMs, laterSkewMs) => {
      const { phone, now, walk, history, alerts } = await setScene();
      const start = now();
      phone.skewMs = firstSkewMs;
      await walk(INSIDE);
      phone.skewMs = laterSkewMs;
      await walk(FAR, INSIDE);

      expect((await history()).map(({ occurredAt }) => occurredAt)).toEqual(
        [0, 1, 2].map(minutes => iso(start + minutes * MINUTE_MS)),
      );
      expect(await alerts()).toEqual(['enter', 'exit', 'enter']);
    },
  );

  test('does not wait a year for a retry that it planned while a year fast', async () => {
    const { phone, walk, story } = await setScene();
    phone.update({ online: false });
    phone.skewMs = 365 * DAY_MS;
    await walk(INSIDE);
    phone.skewMs = 0;
    phone.update({ online: true });
    await phone.wake('periodic');

    expect(await story()).toEqual(['enter']);
  });
});
