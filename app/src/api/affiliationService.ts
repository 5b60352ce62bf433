import type {
  Affiliation,
  CountedAffiliation,
  NewAffiliation,
  PersonInput,
  User,
} from '@geofence/contract';
import {
  itemsOf,
  listRequest,
  NEVER_REUSED,
  saveRequest,
  type Saving,
} from './endpointParts';
import { serverCache } from './serverCache';

const adminsUrl = (affiliationId: string) =>
  `/affiliations/${affiliationId}/admins`;

export const {
  useManagedAffiliationsQuery,
  useAllAffiliationsQuery,
  useAffiliationQuery,
  useSaveAffiliationMutation,
  useAdminsQuery,
  useInviteAdminMutation,
  useWithdrawAdminMutation,
} = serverCache.injectEndpoints({
  endpoints: build => {
    const list = <Item extends Affiliation>() =>
      build.query<Item[], void>({
        query: () => listRequest('/affiliations'),
        transformResponse: itemsOf<Item>,
        providesTags: ['Affiliation'],
      });
    return {
      /** An admin's: their own first, then A to Z. */
      managedAffiliations: list<CountedAffiliation>(),
      /** An operator's, which have no counts. */
      allAffiliations: list<Affiliation>(),
      affiliation: build.query<Affiliation, string>({
        ...NEVER_REUSED,
        query: id => ({ url: `/affiliations/${id}` }),
        providesTags: ['Affiliation'],
      }),
      saveAffiliation: build.mutation<Affiliation, Saving<NewAffiliation>>({
        query: saving => saveRequest('/affiliations', saving),
        invalidatesTags: ['Affiliation'],
      }),
      admins: build.query<User[], string>({
        query: affiliationId => listRequest(adminsUrl(affiliationId)),
        transformResponse: itemsOf<User>,
        providesTags: ['Admin'],
      }),
      inviteAdmin: build.mutation<
        User,
        { affiliationId: string; data: PersonInput }
      >({
        query: ({ affiliationId, data }) => ({
          method: 'POST',
          url: adminsUrl(affiliationId),
          data,
        }),
        invalidatesTags: ['Admin'],
      }),
      withdrawAdmin: build.mutation<
        void,
        { affiliationId: string; userId: string }
      >({
        query: ({ affiliationId, userId }) => ({
          method: 'DELETE',
          url: `${adminsUrl(affiliationId)}/${userId}`,
        }),
        invalidatesTags: ['Admin'],
      }),
    };
  },
});
