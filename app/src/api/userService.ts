import type {
  Page,
  UserDetail,
  UserInput,
  UserSearch,
} from '@geofence/contract';
import {
  NEVER_REUSED,
  pagedBy,
  saveRequest,
  type Saving,
} from './endpointParts';
import { serverCache } from './serverCache';

export const {
  useUsersInfiniteQuery,
  useUserQuery,
  useUserNameQuery,
  useSaveUserMutation,
  useDeleteUserMutation,
} = serverCache.injectEndpoints({
  endpoints: build => ({
    users: build.infiniteQuery<
      Page<UserDetail>,
      Omit<UserSearch, 'cursor'>,
      string
    >({
      ...pagedBy('/users'),
      providesTags: ['User'],
    }),
    user: build.query<UserDetail, string>({
      ...NEVER_REUSED,
      query: id => ({ url: `/users/${id}` }),
    }),
    userName: build.query<string, string>({
      query: id => ({ url: `/users/${id}` }),
      transformResponse: (user: UserDetail) => user.displayName,
      providesTags: ['User'],
    }),
    saveUser: build.mutation<UserDetail, Saving<UserInput>>({
      query: saving => saveRequest('/users', saving),
      invalidatesTags: ['User', 'Affiliation'],
    }),
    deleteUser: build.mutation<void, string>({
      query: id => ({ method: 'DELETE', url: `/users/${id}` }),
      invalidatesTags: ['User', 'Affiliation'],
    }),
  }),
});
