import { runEpisode } from './episode';

// Fastify's `inject` imports this ES module, which Jest cannot load. The API has no cookies.
jest.mock('cookie', () => ({}));

const EPISODE = { seed: 3, days: 3 };

describe('a phone that lives for days under faults', () => {
  test('loses and invents nothing, and its seed repeats the run', async () => {
    const outcome = await runEpisode(EPISODE);

    expect(outcome.violations).toEqual([]);
    expect(outcome.tally['crossings checked']).toBeGreaterThan(10);
    expect(outcome.tally['alerts checked']).toBeGreaterThan(0);
    expect(outcome.tally['rows delayed']).toBeGreaterThan(0);
    expect(await runEpisode(EPISODE)).toEqual(outcome);
  });

  test.each([
    ['durability', 'history', /lacks an|repeats the row/],
    ['idempotency', 'history', /never made by the phone/],
    ['ordering', 'order', /out of order/],
  ] as const)(
    'is caught when %s is broken',
    async (sabotage, property, words) => {
      const { violations } = await runEpisode({ ...EPISODE, sabotage });

      expect(violations).toContainEqual({
        property,
        detail: expect.stringMatching(words),
      });
    },
  );
});
