/**
 * Runs `work` one at a time. Calls made during a run share one further run, so each caller
 * waits for a run that began after its call.
 */
export function coalesced<Result>(work: () => Promise<Result>) {
  let running: Promise<Result> | undefined;
  let next: Promise<Result> | undefined;

  function start() {
    next = undefined;
    running = work().finally(() => (running = undefined));
    return running;
  }

  return () =>
    next ?? (running ? (next = running.then(start, start)) : start());
}
