import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { withSite } from '../../test/site';

const site = withSite();

/** Reports in the order they arrive, some twice. `seq` is the order in which they happened. */
const arrivals = fc
  .array(
    fc.record({
      type: fc.constantFrom('enter', 'exit'),
      clockErrorMs: fc.integer({ min: -20, max: 0 }).map(s => s * 1000),
    }),
    { minLength: 2, maxLength: 7 },
  )
  .chain(happened => {
    const reports = happened.map((report, seq) => ({ ...report, seq }));
    return fc
      .subarray(reports, { maxLength: 2 })
      .map(repeats => [...reports, ...repeats])
      .chain(all => fc.shuffledSubarray(all, { minLength: all.length }));
  });

/** The rules, put plainly. */
function expected(reports) {
  const known = [];
  const shown = new Set();
  const outcomes = [];
  const alerts = [];
  for (const report of reports) {
    if (known[report.seq]) {
      outcomes.push('duplicate');
      continue;
    }
    const isRepeat =
      known.slice(0, report.seq).findLast(Boolean)?.type === report.type;
    const after = known.slice(report.seq).find(Boolean);
    known[report.seq] = report;
    outcomes.push(isRepeat ? 'debounced' : 'recorded');
    if (!isRepeat) {
      shown.add(report.seq);
    }
    if (!isRepeat && !after) {
      alerts.push(report.seq);
    }
    if (after && after.type !== report.type) {
      shown.add(after.seq);
    }
  }
  const history = [...shown].sort((a, b) => b - a);
  return { outcomes, alerts, history, happened: known };
}

test.each([
  ['their times', ({ seq }) => [(seq - 10) * 1000, {}]],
  [
    'seq, on a clock that jumps about',
    ({ seq, clockErrorMs }) => [clockErrorMs, { seq }],
  ],
])(
  'in any arrival order, reports ordered by %s lose no crossing and give the same presence',
  (_name, dated) =>
    fc.assert(
      fc.asyncProperty(arrivals, async reports => {
        const { server, admin, fence } = site;
        const { id, phone } = await server.createMember(admin, {
          geofenceIds: [fence.id],
        });
        site.member = await server.signIn(phone);
        const { outcomes, alerts, history, happened } = expected(reports);
        const ids = happened.map(() => randomUUID());

        for (const [index, report] of reports.entries()) {
          const [offsetMs, extra] = dated(report);
          expect(
            await site.outcome(report.type, offsetMs, {
              ...extra,
              id: ids[report.seq],
            }),
          ).toBe(outcomes[index]);
        }

        const shown = (await site.history(`userId=${id}`)).map(row =>
          ids.indexOf(row.id),
        );
        const crossings = happened.filter(
          ({ type, seq }) => type !== happened[seq - 1]?.type,
        );
        expect(shown).toEqual(history);
        expect(shown).toEqual(
          expect.arrayContaining(crossings.map(({ seq }) => seq)),
        );
        expect((await site.presence()).inside).toBe(
          happened.at(-1).type === 'enter',
        );
        const messages = await site.alerts();
        expect(
          messages.map(({ payload }) => ids.indexOf(payload.eventId)),
        ).toEqual(alerts);
        await admin.post('/me/messages/ack', {
          ids: messages.map(message => message.id),
        });
      }),
      { seed: 19, numRuns: 40 },
    ),
);
