import {
  affiliationSchema,
  fields,
  newAffiliationSchema,
  personSchema,
} from '@geofence/contract';
import { wholeList } from '../core/paging';
import { idParams, scopedRoute } from '../core/route';
import { inviteAdmin, listAdmins, withdrawAdmin } from './admins';
import { withCounts } from './counts';
import {
  changeAffiliation,
  createAffiliation,
  listAffiliations,
  readAffiliation,
} from './records';

const named = ({ params }: { params: { id: string } }) => [params.id];

export const affiliationRoutes = [
  scopedRoute({
    method: 'GET',
    url: '/affiliations',
    summary: 'List affiliations: an admin’s own first, then A to Z',
    access: ['operator', 'admin'],
    scope: ({ caller }) => caller.managedAffiliationIds,
    async handle({ db, now, caller, affiliationIds }) {
      if (caller.role === 'operator') {
        return wholeList(await listAffiliations(db));
      }
      const isOwn = ({ id }: { id: string }) =>
        Number(id === caller.affiliationId);
      const managed = await listAffiliations(db, affiliationIds);
      managed.sort((a, b) => isOwn(b) - isOwn(a));
      return wholeList(await withCounts(db, now, managed));
    },
  }),

  scopedRoute({
    method: 'POST',
    url: '/affiliations',
    summary: 'Create an affiliation',
    access: ['operator'],
    status: 201,
    body: newAffiliationSchema,
    scope: () => [],
    handle: context =>
      createAffiliation(context, context.body, context.caller.id),
  }),

  scopedRoute({
    method: 'GET',
    url: '/affiliations/:id',
    summary: 'Read an affiliation',
    access: ['operator', 'admin'],
    params: idParams,
    scope: named,
    async handle({ db, now, caller, params }) {
      const affiliation = await readAffiliation(db, params.id);
      return caller.role === 'operator'
        ? affiliation
        : (await withCounts(db, now, [affiliation]))[0];
    },
  }),

  scopedRoute({
    method: 'PUT',
    url: '/affiliations/:id',
    summary: 'Rename, archive or restore an affiliation',
    access: ['operator'],
    params: idParams,
    body: affiliationSchema.partial(),
    scope: named,
    evenIfArchived: ({ body }) => body.status === 'active' || !body.name,
    handle: context =>
      changeAffiliation(context, context.params.id, context.body),
  }),

  scopedRoute({
    method: 'DELETE',
    url: '/affiliations/:id',
    summary: 'Archive an affiliation',
    access: ['operator'],
    status: 204,
    params: idParams,
    scope: named,
    evenIfArchived: () => true,
    async handle(context) {
      await changeAffiliation(context, context.params.id, {
        status: 'archived',
      });
    },
  }),

  scopedRoute({
    method: 'GET',
    url: '/affiliations/:id/admins',
    summary: 'List an affiliation’s admins',
    access: ['operator', 'admin'],
    params: idParams,
    scope: named,
    async handle({ db, params }) {
      const { id } = await readAffiliation(db, params.id);
      return wholeList(await listAdmins(db, id));
    },
  }),

  scopedRoute({
    method: 'POST',
    url: '/affiliations/:id/admins',
    summary: 'Invite an admin by phone number',
    access: ['operator'],
    status: 201,
    params: idParams,
    body: personSchema,
    scope: named,
    handle: context => inviteAdmin(context, context.params.id, context.body),
  }),

  scopedRoute({
    method: 'DELETE',
    url: '/affiliations/:id/admins/:userId',
    summary: 'Take an affiliation away from an admin',
    access: ['operator'],
    status: 204,
    params: idParams.shape({ userId: fields.id.required() }),
    scope: named,
    // An archived affiliation's history can still be read, so access must still be revocable.
    evenIfArchived: () => true,
    handle: context =>
      withdrawAdmin(context, context.params.id, context.params.userId),
  }),
];
