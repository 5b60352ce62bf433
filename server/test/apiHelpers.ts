import type {
  Affiliation,
  Geofence,
  GeofenceInput,
  PersonInput,
  SignInReply,
  Tokens,
  User,
  UserDetail,
  UserInput,
} from '@geofence/contract';
import { LOCAL_CODE } from '../src/auth/routes';
import type { Database } from '../src/core/database';
import { addOperator } from '../src/users/operators';
import { apiClient, type Client } from './apiClient';

export type Session = Client &
  SignInReply & {
    /** Takes new tokens, as is needed once the clock has moved by an hour. */
    refresh(): Promise<void>;
  };

/** Fictional numbers, 555-0100 to 555-0199 in one area after another. None is a demo account's. */
export function testPhone(index: number) {
  const areas = Array.from({ length: 700 }, (_, at) => 203 + at).filter(
    area => area % 100 !== 11,
  );
  return `+1${areas[Math.floor(index / 100)]}55501${String(index % 100).padStart(2, '0')}`;
}

/** Sets things up through the API of a server in local mode. */
export function apiHelpers(url: string, database: () => Database) {
  const api = apiClient(url);
  let people = 0;
  let operatorPhone: string | undefined;
  const person = (role: string): PersonInput => ({
    phone: testPhone(people++),
    displayName: `${role} ${people}`,
  });

  async function signIn(phone: string, code = LOCAL_CODE): Promise<Session> {
    const session: Session = {
      ...(await api.post<SignInReply>('/auth/verify', { phone, code })),
      ...apiClient(url, () => session.accessToken),
      async refresh() {
        const { refreshToken } = session;
        Object.assign(
          session,
          await api.post<Tokens>('/auth/refresh', { refreshToken }),
        );
      },
    };
    return session;
  }

  /** A fresh sign-in of the one operator, who is created on first use. */
  async function operator() {
    const phone = (operatorPhone ??= person('Operator').phone);
    await addOperator(database(), { phone, displayName: 'Operator' });
    return signIn(phone);
  }

  return {
    api,
    signIn,
    operator,
    createAffiliation: async (name = 'Site A') =>
      (await operator()).post<Affiliation>('/affiliations', { name }),

    /** Invites an admin and signs them in. An existing admin's number adds the affiliation to theirs. */
    async createAdmin(affiliationId: string, given: Partial<PersonInput> = {}) {
      const { phone } = await (
        await operator()
      ).post<User>(`/affiliations/${affiliationId}/admins`, {
        ...person('Admin'),
        ...given,
      });
      return signIn(phone);
    },

    /** In the admin's own affiliation unless given. The member is not signed in. */
    createMember: (admin: Session, given: Partial<UserInput> = {}) =>
      admin.post<UserDetail>('/users', {
        ...person('Member'),
        affiliationId: admin.user.affiliationId,
        ...given,
      }),

    createGeofence: (admin: Session, given: Partial<GeofenceInput> = {}) =>
      admin.post<Geofence>('/geofences', {
        affiliationId: admin.user.affiliationId,
        name: 'Depot',
        latitude: 51.5,
        longitude: -0.12,
        ...given,
      }),

    /** Moves the clock that the server shares with simulated phones. */
    advanceClock: (advanceMs: number) => api.post('/demo/clock', { advanceMs }),
  };
}
