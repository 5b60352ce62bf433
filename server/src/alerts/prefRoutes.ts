import { alertPrefFieldsSchema, fields } from '@geofence/contract';
import { object } from 'yup';
import { wholeList } from '../core/paging';
import { scopedRoute } from '../core/route';
import { namedOrManaged } from '../core/scope';
import { changePref, DEFAULT_PREF, listPrefs, readPref } from './prefs';

const affiliationId = fields.id.required('Choose an affiliation');

const onePref = {
  url: '/alert-prefs/:affiliationId',
  access: ['admin'] as const,
  params: object({ affiliationId }),
  scope: ({ params }: { params: { affiliationId: string } }) => [
    params.affiliationId,
  ],
};

export const prefRoutes = [
  scopedRoute({
    method: 'GET',
    url: '/alert-prefs',
    summary: 'This admin’s alert settings for each affiliation they manage',
    access: ['admin'],
    query: object({ affiliationId: fields.id }),
    scope: namedOrManaged,
    handle: async ({ db, caller, affiliationIds }) =>
      wholeList(await listPrefs(db, caller.id, affiliationIds)),
  }),

  scopedRoute({
    method: 'POST',
    url: '/alert-prefs',
    summary: 'Set alert settings, with defaults for what is left out',
    access: ['admin'],
    status: 201,
    body: alertPrefFieldsSchema.shape({ affiliationId }),
    scope: ({ body }) => [body.affiliationId],
    handle: ({ db, caller, body }) =>
      changePref(db, caller.id, body.affiliationId, {
        ...DEFAULT_PREF,
        ...body,
      }),
  }),

  scopedRoute({
    ...onePref,
    method: 'GET',
    summary: 'Read alert settings',
    handle: ({ db, caller, params }) =>
      readPref(db, caller.id, params.affiliationId),
  }),

  scopedRoute({
    ...onePref,
    method: 'PUT',
    summary: 'Change alert settings',
    body: alertPrefFieldsSchema,
    handle: ({ db, caller, params, body }) =>
      changePref(db, caller.id, params.affiliationId, body),
  }),

  scopedRoute({
    ...onePref,
    method: 'DELETE',
    summary: 'Restore the default alert settings',
    status: 204,
    async handle({ db, caller, params }) {
      await changePref(db, caller.id, params.affiliationId, DEFAULT_PREF);
    },
  }),
];
