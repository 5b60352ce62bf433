import { MINUTE_MS } from '@geofence/contract';
import { startTestServer } from '../../../server/test/startTestServer';
import { Handset } from './handset';

const METRES_PER_DEGREE = 111_195;

/** A point north of the centre of the Depot, whose radius is 200 m. */
export const north = metres => ({
  latitude: 51.5 + metres / METRES_PER_DEGREE,
  longitude: -0.127654,
});
export const INSIDE = north(0);
export const FAR = north(-5000);

export const iso = time => new Date(time).toISOString();

/** A stand-in for a call to the OS, or for the network, that fails. */
export const failing = message => () => Promise.reject(new Error(message));

/** Answers requests for `url`, or all of them, in the server's place. */
export const answering = (status, data, url?) => (request, forward) =>
  url && request.url !== url
    ? forward()
    : { status, data, headers: {}, config: request };

/** Lets requests for `url` reach the server, and loses their replies. */
export const losingRepliesTo = url => async (request, forward) => {
  const reply = await forward();
  return request.url === url ? failing('Connection reset')() : reply;
};

const servers = [];
afterEach(() => Promise.all(servers.splice(0).map(server => server.stop())));

/** A real server, an admin, and a member who signed in at `start` five minutes ago. */
export async function setScene({ start = FAR, centres = [INSIDE] } = {}) {
  let time = Date.parse('2027-03-01T08:55:00Z');
  const clock = { now: () => time };
  const pass = ms => void (time += ms);
  const server = await startTestServer({ clock });
  servers.push(server);

  const session = await server.createAdmin(
    (await server.createAffiliation()).id,
  );
  const admin = async (method, path, body?) => {
    await session.refresh();
    return session[method](path, body);
  };
  const fences = [];
  for (const [index, centre] of centres.entries()) {
    const name = index === 0 ? 'Depot' : `Yard ${index}`;
    fences.push(
      await server.createGeofence(session, { ...centre, name, radiusM: 200 }),
    );
  }
  const addMember = () =>
    server.createMember(session, { geofenceIds: fences.map(({ id }) => id) });
  const newHandset = (at = FAR) => new Handset(server.url, clock, at);

  const member = await addMember();
  const phone = newHandset(start);
  await phone.signIn(member);
  pass(5 * MINUTE_MS);

  /** Oldest first. */
  const history = async () =>
    (
      await admin('get', '/events?from=2027-02-20&to=2027-03-20')
    ).items.reverse();

  return {
    server,
    admin,
    adminUser: session.user,
    member,
    phone,
    fences,
    fence: fences[0],
    addMember,
    newHandset,
    now: clock.now,
    pass,
    history,
    /** History in words, such as `initial enter` or `delayed exit`. */
    story: async () =>
      (await history()).map(({ delayed, initial, type }) =>
        [delayed && 'delayed', initial && 'initial', type]
          .filter(Boolean)
          .join(' '),
      ),
    alerts: async () =>
      (await admin('get', '/me/messages')).items
        .filter(({ kind }) => kind === 'alert')
        .map(({ type }) => type),
    seenByAdmin: () => admin('get', `/users/${member.id}`),
    /** Reaches each point in turn, and stays there for a minute. */
    async walk(...points) {
      for (const point of points) {
        await phone.moveTo(point);
        pass(MINUTE_MS);
      }
    },
  };
}
