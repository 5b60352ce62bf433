export type Agenda = ReturnType<typeof createAgenda>;

/** True time. One action runs at a time, so a seed always gives the same order of events. */
export function createAgenda(start: number) {
  let now = start;
  const entries: { at: number; action(): unknown }[] = [];

  function after(delayMs: number, action: () => unknown) {
    const at = now + delayMs;
    entries.splice(entries.findLastIndex(entry => entry.at <= at) + 1, 0, {
      at,
      action,
    });
  }

  return {
    now: () => now,
    after,
    sleep: (delayMs: number) =>
      new Promise<void>(resolve => after(delayMs, resolve)),

    async run(durationMs: number) {
      const end = now + durationMs;
      while (true) {
        // Lets the app run on until it waits for the device again.
        await new Promise(setImmediate);
        const [next] = entries;
        if (!next || next.at > end) {
          break;
        }
        entries.shift();
        now = next.at;
        await next.action();
      }
      now = end;
    },
  };
}
