const MAX_BATCH = 256;

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Lets concurrent calls share one query or one commit. A batch starts after its
 * calls were made, so nothing stale is handed out. `run` answers each item in
 * order, with an Error for one that it refuses.
 */
export function batched<Item, Result>(
  run: (items: Item[]) => Promise<(Result | Error)[]>,
  isOutage: (error: unknown) => boolean,
) {
  const queue: Waiting<Item, Result>[] = [];
  let isRunning = false;

  async function settle(batch: Waiting<Item, Result>[]) {
    try {
      const results = await run(batch.map(({ item }) => item));
      // The next batch starts first, and runs while these callers go on.
      setImmediate(() =>
        results.forEach((result, index) =>
          result instanceof Error
            ? batch[index]?.reject(result)
            : batch[index]?.resolve(result),
        ),
      );
    } catch (error) {
      if (batch.length === 1 || isOutage(error)) {
        batch.forEach(({ reject }) => reject(error));
        return;
      }
      // One item may be to blame, and must not take the others with it.
      for (const waiting of batch) {
        await settle([waiting]);
      }
    }
  }

  async function runAll() {
    while (queue.length > 0) {
      await settle(queue.splice(0, MAX_BATCH));
    }
    isRunning = false;
  }

  return (item: Item) =>
    new Promise<Result>((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (!isRunning) {
        isRunning = true;
        setImmediate(runAll);
      }
    });
}
