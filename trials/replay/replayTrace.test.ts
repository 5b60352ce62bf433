import fc from 'fast-check';
import { replayTrace } from './replayTrace';

const SITE = { latitude: 48.85, longitude: 2.35, radiusM: 200 };
const START = Date.UTC(2026, 4, 4, 8);
const METRES_PER_DEGREE = 111_195;
const WALK_M_PER_S = 1.4;

const row = (second, northM, accuracyM, ageS = 0) => ({
  latitude: SITE.latitude + northM / METRES_PER_DEGREE,
  longitude: SITE.longitude,
  accuracyM,
  takenAt: START + (second - ageS) * 1000,
  loggedAt: START + second * 1000,
});

/** A walk in from 600 m, a stay with one fix a minute, and a walk back out. */
function visit(deskM, stay) {
  const legS = Math.round((600 - deskM) / WALK_M_PER_S);
  const leg = Array.from({ length: legS }, (_, second) => second);
  const leaveAt = legS + (stay.length + 1) * 60;
  return [
    ...leg.map(second => row(second, 600 - second * WALK_M_PER_S, 10)),
    ...stay.map(([northM, accuracyM, ageS], minute) =>
      row(legS + (minute + 1) * 60, northM, accuracyM, ageS),
    ),
    ...leg.map(second =>
      row(leaveAt + second, deskM + second * WALK_M_PER_S, 10),
    ),
  ];
}

const typesOf = async rows =>
  (await replayTrace(rows, SITE)).events.map(event => event.type);

test('a walk in and out is one visit, noticed at the edge and at the margin', async () => {
  const { events } = await replayTrace(visit(0, []), SITE);
  const secondOf = time => (Date.parse(time) - START) / 1000;

  expect(
    events.map(({ type, detectedAt }) => [type, secondOf(detectedAt)]),
  ).toEqual([
    ['enter', 286],
    ['exit', 489 + 179],
  ]);
});

test('a stay anywhere inside is one visit, however its fixes wander within their accuracy', () => {
  const noise = fc.record({
    accuracyM: fc.constantFrom(5, 20, 65, 165, 600, 1500),
    share: fc.double({ min: -1, max: 1, noNaN: true }),
  });
  return fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 0, max: 195 }),
      fc.array(noise, { minLength: 20, maxLength: 60 }),
      async (deskM, noises) => {
        const stay = noises.map(({ accuracyM, share }) => [
          deskM + share * accuracyM,
          accuracyM,
        ]);
        expect(await typesOf(visit(deskM, stay))).toEqual(['enter', 'exit']);
      },
    ),
    { seed: 1, numRuns: 40 },
  );
});

test('an accurate but day-old fix from far away ends no visit', async () => {
  const stay = [
    [0, 10],
    [9000, 5, 86_400],
    [0, 10],
  ];
  expect(await typesOf(visit(0, stay))).toEqual(['enter', 'exit']);
});

test('a visit seen only through Wi-Fi fixes is recorded', async () => {
  const rows = [row(0, 900, 65), row(300, 196, 65), row(9000, 400, 65)];
  expect(await typesOf(rows)).toEqual(['enter', 'exit']);
});

test('a coarse entry that the OS upholds until a departure by the edge is a visit', async () => {
  const rows = [
    row(0, 900, 10),
    row(60, 170, 98),
    row(9100, 220, 9),
    row(9130, 245, 9),
    row(9160, 320, 9),
  ];
  const { events } = await replayTrace(rows, SITE);

  expect(
    events.map(({ type, occurredAt }) => [type, Date.parse(occurredAt)]),
  ).toEqual([
    ['enter', rows[1].takenAt],
    ['exit', rows[4].takenAt],
  ]);
});

test('a coarse entry that the OS soon takes back is no visit', async () => {
  const rows = [
    row(0, 900, 10),
    row(60, 170, 98),
    row(300, 220, 9),
    row(360, 320, 9),
  ];
  expect(await typesOf(rows)).toEqual([]);
});

test('a passer-by whose coarse fix lands inside makes no visit', async () => {
  const rows = [row(0, 900, 10), row(60, 50, 1500), row(70, 800, 10)];
  expect(await typesOf(rows)).toEqual([]);
});

test('with nothing in doubt, the only position requests are the periodic ones', async () => {
  const { cost } = await replayTrace(visit(0, [[0, 10]]), SITE);
  expect(cost.periodicWakes).toBeGreaterThan(0);
  expect(cost.fixRequests).toBe(cost.periodicWakes);
});
