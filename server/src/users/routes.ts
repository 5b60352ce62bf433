import {
  deviceSchema,
  ROLES,
  userSchema,
  userSearchSchema,
  type UserInput,
} from '@geofence/contract';
import type { Db } from '../core/database/tables';
import { outOfScope } from '../core/errors';
import { idParams, ownRoute, scopedRoute } from '../core/route';
import { namedOrManaged } from '../core/scope';
import type { Services } from '../core/services';
import { affiliationsOfGeofences } from '../geofences/records';
import { createUser, deleteUser, editUser } from './changes';
import { readUserDetail } from './details';
import { reportDevice } from './device';
import { findUser, readUser } from './records';
import { searchUsers } from './search';

/** An operator has no affiliation, and so is out of every admin's reach. */
async function homeOfUser({ db, params }: { db: Db; params: { id: string } }) {
  const { affiliationId } = await findUser(db, params.id);
  if (!affiliationId) {
    throw outOfScope();
  }
  return [affiliationId];
}

const namedInBody = async ({
  db,
  body,
}: {
  db: Db;
  body: Partial<UserInput>;
}) =>
  (await affiliationsOfGeofences(db, body.geofenceIds)).concat(
    body.affiliationId ?? [],
  );

export const userRoutes = ({ database, commit }: Services) => [
  ownRoute({
    method: 'GET',
    url: '/me',
    summary: 'The signed-in user',
    access: ROLES,
    handle: ({ caller }) => readUser(database.db, caller.id),
  }),

  ownRoute({
    method: 'PUT',
    url: '/me/device',
    summary: 'Report this device’s permission, push token or time zone',
    access: ROLES,
    body: deviceSchema,
    handle: ({ caller, body }) =>
      commit(change => reportDevice(change, caller, body)),
  }),

  scopedRoute({
    method: 'GET',
    url: '/users',
    summary: 'List users A to Z, or search them by name or number',
    access: ['admin'],
    query: userSearchSchema,
    scope: namedOrManaged,
    handle: ({ db, now, affiliationIds, query }) =>
      searchUsers(db, now, affiliationIds, query),
  }),

  scopedRoute({
    method: 'POST',
    url: '/users',
    summary: 'Create a member or an admin',
    access: ['admin'],
    status: 201,
    body: userSchema,
    scope: namedInBody,
    handle: async context =>
      readUserDetail(
        context.db,
        context.now,
        await createUser(context, context.body),
      ),
  }),

  scopedRoute({
    method: 'GET',
    url: '/users/:id',
    summary: 'Read a user. A member can read only their own record',
    access: ['admin', 'member'],
    params: idParams,
    scope: context =>
      context.params.id === context.caller.id ? [] : homeOfUser(context),
    handle: ({ db, now, params }) => readUserDetail(db, now, params.id),
  }),

  scopedRoute({
    method: 'PUT',
    url: '/users/:id',
    summary: 'Change a user',
    access: ['admin'],
    params: idParams,
    body: userSchema.partial(),
    scope: async context => [
      ...(await homeOfUser(context)),
      ...(await namedInBody(context)),
    ],
    async handle(context) {
      const { db, now, caller, params, body } = context;
      await editUser(context, caller, params.id, body);
      return readUserDetail(db, now, params.id);
    },
  }),

  scopedRoute({
    method: 'DELETE',
    url: '/users/:id',
    summary: 'Delete a user, keeping their history',
    access: ['admin'],
    status: 204,
    params: idParams,
    scope: homeOfUser,
    handle: context => deleteUser(context, context.caller, context.params.id),
  }),
];
