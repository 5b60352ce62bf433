import type { Geofence, NewGeofence, Place } from '@geofence/contract';
import {
  itemsOf,
  listRequest,
  NEVER_REUSED,
  saveRequest,
  type Saving,
} from './endpointParts';
import { serverCache } from './serverCache';

export const {
  useGeofencesQuery,
  useGeofenceQuery,
  usePlacesQuery,
  useSaveGeofenceMutation,
  useDeleteGeofenceMutation,
} = serverCache.injectEndpoints({
  endpoints: build => ({
    geofences: build.query<Geofence[], { affiliationId?: string }>({
      query: params => listRequest('/geofences', params),
      transformResponse: itemsOf<Geofence>,
      providesTags: ['Geofence'],
    }),
    geofence: build.query<Geofence, string>({
      ...NEVER_REUSED,
      query: id => ({ url: `/geofences/${id}` }),
    }),
    places: build.query<Place[], string>({
      query: q => listRequest('/geocode', { q }),
      transformResponse: itemsOf<Place>,
    }),
    saveGeofence: build.mutation<Geofence, Saving<NewGeofence>>({
      query: saving => saveRequest('/geofences', saving),
      invalidatesTags: ['Geofence'],
    }),
    deleteGeofence: build.mutation<void, string>({
      query: id => ({ method: 'DELETE', url: `/geofences/${id}` }),
      invalidatesTags: ['Geofence'],
    }),
  }),
});
