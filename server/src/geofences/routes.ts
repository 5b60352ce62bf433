import {
  geofenceListSchema,
  geofenceSchema,
  newGeofenceSchema,
  type AssignmentsReply,
} from '@geofence/contract';
import { readAffiliation } from '../affiliations/records';
import { among } from '../core/database/lists';
import { optionalBit, type Db } from '../core/database/tables';
import { invalidField } from '../core/errors';
import { byName, wholeList } from '../core/paging';
import { idParams, ownRoute, scopedRoute } from '../core/route';
import { namedOrManaged } from '../core/scope';
import type { Services } from '../core/services';
import { monitoredGeofences } from './assignments';
import { updateMonitoring } from './monitoring';
import {
  createGeofence,
  existingGeofences,
  readGeofence,
  toGeofence,
} from './records';

const ownerOfGeofence = async ({
  db,
  params,
}: {
  db: Db;
  params: { id: string };
}) => [(await readGeofence(db, params.id)).affiliationId];

export const geofenceRoutes = ({ database }: Services) => [
  ownRoute({
    method: 'GET',
    url: '/me/assignments',
    summary: 'The geofences that this member’s phone should watch',
    access: ['member'],
    handle: async ({ caller }): Promise<AssignmentsReply> => ({
      affiliation: await readAffiliation(
        database.db,
        caller.affiliationId ?? '',
      ),
      ...wholeList(await monitoredGeofences(database.db, caller.id)),
    }),
  }),

  scopedRoute({
    method: 'GET',
    url: '/geofences',
    summary: 'List geofences, A to Z',
    access: ['admin'],
    query: geofenceListSchema,
    scope: namedOrManaged,
    async handle({ db, affiliationIds }) {
      const rows = await existingGeofences(db)
        .where(among('affiliationId', affiliationIds))
        .execute();
      return wholeList(rows.sort(byName).map(toGeofence));
    },
  }),

  scopedRoute({
    method: 'POST',
    url: '/geofences',
    summary: 'Create a geofence',
    access: ['admin'],
    status: 201,
    body: newGeofenceSchema,
    scope: ({ body }) => [body.affiliationId],
    handle: context => createGeofence(context, context.body),
  }),

  scopedRoute({
    method: 'GET',
    url: '/geofences/:id',
    summary: 'Read a geofence',
    access: ['admin'],
    params: idParams,
    scope: ownerOfGeofence,
    handle: ({ db, params }) => readGeofence(db, params.id),
  }),

  scopedRoute({
    method: 'PUT',
    url: '/geofences/:id',
    summary: 'Change a geofence',
    access: ['admin'],
    params: idParams,
    body: geofenceSchema.partial(),
    scope: async context =>
      (await ownerOfGeofence(context)).concat(context.body.affiliationId ?? []),
    async handle(context) {
      const { db, now, params, body, affiliationIds } = context;
      if (new Set(affiliationIds).size > 1) {
        throw invalidField(
          'affiliationId',
          'A geofence cannot move to another affiliation',
        );
      }
      await db
        .updateTable('geofences')
        .set({ ...body, active: optionalBit(body.active), updatedAt: now })
        .where('id', '=', params.id)
        .execute();
      await updateMonitoring(context, { geofenceId: params.id });
      return readGeofence(db, params.id);
    },
  }),

  scopedRoute({
    method: 'DELETE',
    url: '/geofences/:id',
    summary: 'Delete a geofence, keeping its history',
    access: ['admin'],
    status: 204,
    params: idParams,
    scope: ownerOfGeofence,
    async handle(context) {
      const { db, now, params } = context;
      await db
        .updateTable('geofences')
        .set({ deleted: 1, updatedAt: now })
        .where('id', '=', params.id)
        .execute();
      await updateMonitoring(context, { geofenceId: params.id });
    },
  }),
];
