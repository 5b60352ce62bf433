import {
  acknowledgeSchema,
  pollSchema,
  ROLES,
  SECOND_MS,
} from '@geofence/contract';
import { batched } from '../core/batched';
import { ownRoute } from '../core/route';
import type { Services } from '../core/services';
import type { EventStream } from './eventStream';
import { deleteMessages, readMessages } from './messages';

export function messageRoutes(
  { database, clock }: Services,
  stream: EventStream,
) {
  const acknowledge = batched(
    (receipts: { signInId: string; ids: string[] }[]) =>
      database.write(async db => {
        for (const { signInId, ids } of receipts) {
          await deleteMessages(db, signInId, ids);
        }
        return receipts;
      }),
    database.isOutage,
  );

  return [
    ownRoute({
      method: 'GET',
      url: '/me/messages',
      summary: 'This device’s messages, waiting up to `wait` seconds for one',
      access: ROLES,
      query: pollSchema,
      handle: ({ caller, query, reply }) =>
        stream.poll(caller.signInId, query.wait * SECOND_MS, reply.raw, () =>
          readMessages(database.db, clock.now(), caller),
        ),
    }),

    ownRoute({
      method: 'POST',
      url: '/me/messages/ack',
      summary: 'Remove messages that this device has handled',
      access: ROLES,
      status: 204,
      body: acknowledgeSchema,
      async handle({ caller, body }) {
        await acknowledge({ signInId: caller.signInId, ids: body.ids });
      },
    }),
  ];
}
