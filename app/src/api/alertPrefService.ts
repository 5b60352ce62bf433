import type { AlertPref, AlertPrefInput } from '@geofence/contract';
import {
  itemsOf,
  listRequest,
  NEVER_REUSED,
  saveRequest,
  type Saving,
} from './endpointParts';
import { serverCache } from './serverCache';

export const {
  useAlertPrefsQuery,
  useAlertPrefQuery,
  useSaveAlertPrefMutation,
} = serverCache.injectEndpoints({
  endpoints: build => ({
    alertPrefs: build.query<AlertPref[], void>({
      query: () => listRequest('/alert-prefs'),
      transformResponse: itemsOf<AlertPref>,
      providesTags: ['AlertPref'],
    }),
    alertPref: build.query<AlertPref, string>({
      ...NEVER_REUSED,
      query: affiliationId => ({ url: `/alert-prefs/${affiliationId}` }),
    }),
    saveAlertPref: build.mutation<AlertPref, Saving<AlertPrefInput>>({
      query: saving => saveRequest('/alert-prefs', saving),
      invalidatesTags: ['AlertPref'],
    }),
  }),
});
