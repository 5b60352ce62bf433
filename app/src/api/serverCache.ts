import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ApiClient } from './client';
import { failureOf, type ApiFailure } from './failure';
import type { ApiRequest } from './transport';

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiFailure> = (
  request,
  { extra, signal },
) =>
  (extra as ApiClient).request({ ...request, signal }).then(
    data => ({ data }),
    error => ({ error: failureOf(error) }),
  );

/** What screens have read from the server. Each service file adds its endpoints. */
export const serverCache = createApi({
  reducerPath: 'serverCache',
  baseQuery,
  tagTypes: ['Admin', 'Affiliation', 'AlertPref', 'Geofence', 'User'],
  endpoints: () => ({}),
});
