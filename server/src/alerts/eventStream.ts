import { EventEmitter } from 'node:events';
import { batched } from '../core/batched';
import type { Database } from '../core/database';
import type { PushGateway } from '../core/pushGateway';

/** A note between processes holds under 8,000 bytes. */
const IDS_PER_NOTE = 200;
const EVERYONE = Symbol('everyone');

export type EventStream = Awaited<ReturnType<typeof openEventStream>>;

/** The push gateway that needs no vendor: a send wakes the device's long poll, in whichever process it waits. */
export async function openEventStream(database: Database) {
  const wakes = new EventEmitter().setMaxListeners(0);
  const channel = database.openChannel?.();
  let isClosed = false;

  await channel?.subscribe(
    note => note.split(' ').forEach(signInId => wakes.emit(signInId)),
    () => wakes.emit(EVERYONE),
  );
  const wakeElsewhere =
    channel &&
    batched(async (signInIds: string[]) => {
      const ids = [...new Set(signInIds)];
      while (ids.length > 0) {
        await channel.publish(ids.splice(0, IDS_PER_NOTE).join(' '));
      }
      return signInIds;
    }, database.isOutage);

  const gateway: PushGateway = {
    async send({ signInId }) {
      wakes.emit(signInId);
      await wakeElsewhere?.(signInId);
    },
  };

  /** Calls `read` now and after each wake, until it has items, the time is up or the client leaves. */
  async function poll<Reply extends { items: unknown[] }>(
    signInId: string,
    waitMs: number,
    client: EventEmitter,
    read: () => Promise<Reply>,
  ) {
    let isOver = waitMs === 0;
    let wake = () => {};
    const onWake = () => wake();
    const onOver = () => {
      isOver = true;
      wake();
    };
    const timer = setTimeout(onOver, waitMs);
    wakes.on(signInId, onWake).on(EVERYONE, onWake);
    client.once('close', onOver);
    try {
      while (true) {
        // Made before the read, so that a message which commits during it is not missed.
        const woken = new Promise<void>(resolve => (wake = resolve));
        const reply = await read();
        if (reply.items.length > 0 || isOver || isClosed) {
          return reply;
        }
        await woken;
      }
    } finally {
      clearTimeout(timer);
      wakes.off(signInId, onWake).off(EVERYONE, onWake);
    }
  }

  async function close() {
    isClosed = true;
    wakes.emit(EVERYONE);
    await channel?.close();
  }

  return { gateway, poll, close };
}
